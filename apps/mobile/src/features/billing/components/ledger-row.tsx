import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Scale from "lucide-react-native/icons/scale";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LedgerEntryRead } from "@/shared/api/generated";
import { ListRow, Text } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";

const KIND_ICONS = { charge: ReceiptText, payment: Check, refund: Undo2, adjustment: Scale };

interface LedgerRowProps {
  entry: LedgerEntryRead;
  isRunningTotalShown?: boolean;
}

/** One charge, payment or credit. An entry that has a payment opens its receipt. */
export function LedgerRow({ entry, isRunningTotalShown = false }: LedgerRowProps): ReactElement {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { paymentId, balanceAfterCents } = entry;

  return (
    <ListRow
      icon={KIND_ICONS[entry.kind]}
      tone={entry.amountCents < 0 ? "success" : "neutral"}
      title={entry.description}
      subtitle={formatDate(entry.postedOn, "short")}
      value={formatMoney(entry.amountCents)}
      trailing={
        isRunningTotalShown && (
          <Text variant="label" tone="secondary" className="text-right">
            {t(balanceAfterCents < 0 ? "balance.runningCredit" : "balance.runningTotal", {
              amount: formatMoney(Math.abs(balanceAfterCents)),
            })}
          </Text>
        )
      }
      onPress={
        paymentId
          ? () => {
              router.navigate({ pathname: "/receipts/[paymentId]", params: { paymentId } });
            }
          : undefined
      }
    />
  );
}
