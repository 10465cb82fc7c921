import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListFeesQuery } from "@/shared/api/generated";
import { ListRow } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import type { VisitType } from "../lib/visit-kinds";

const FEE_FIELD_BY_KIND = {
  install: "installationCents",
  calibration: "calibrationCents",
  removal: "removalCents",
} as const;

/** Renders nothing for a free visit, or while the price is unknown. */
export function VisitFeeRow({ kind, programType }: VisitType): ReactElement | null {
  const { t } = useTranslation("visits");
  const fee = useListFeesQuery().data?.items.find((item) => item.programType === programType);
  const feeCents = fee?.[FEE_FIELD_BY_KIND[kind]];
  if (!feeCents) return null;

  return (
    <ListRow
      icon={ReceiptText}
      title={t("booking.fee")}
      subtitle={t("booking.feeHint")}
      value={formatMoney(feeCents)}
    />
  );
}
