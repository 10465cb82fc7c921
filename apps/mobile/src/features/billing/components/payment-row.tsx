import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import KeyRound from "lucide-react-native/icons/key-round";
import Repeat from "lucide-react-native/icons/repeat";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PaymentRead } from "@/shared/api/generated";
import { Badge, ListRow } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useAppDispatch } from "@/shared/store/hooks";

import { cachePayment } from "../lib/billing-api";
import { describePaymentSource } from "../lib/card-text";

const KIND_ICONS = { balance: Check, unlock_code: KeyRound, autopay: Repeat };

const STATUS_APPEARANCES = {
  pending: { icon: Clock, tone: "warning" },
  failed: { icon: X, tone: "danger" },
  refunded: { icon: Undo2, tone: "neutral" },
} as const;

interface PaymentRowProps {
  payment: PaymentRead;
  isAccountShown: boolean;
}

export function PaymentRow({ payment, isAccountShown }: PaymentRowProps): ReactElement {
  const { t } = useTranslation("billing");
  const { formatInstant } = useFormatters();
  const dispatch = useAppDispatch();
  const { status, kind, cardBrand, cardLast4 } = payment;
  const details = [
    formatInstant(payment.createdAt, "short"),
    cardLast4 ? `${cardBrand} ${cardLast4}` : describePaymentSource(payment, t),
    isAccountShown && payment.accountNumber,
  ];

  return (
    <ListRow
      icon={status === "succeeded" ? KIND_ICONS[kind] : STATUS_APPEARANCES[status].icon}
      title={t(`kinds.${kind}`)}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatMoney(payment.amountCents)}
      trailing={
        status !== "succeeded" && (
          <Badge tone={STATUS_APPEARANCES[status].tone} label={t(`statuses.${status}`)} />
        )
      }
      onPress={() => {
        dispatch(cachePayment({ ...payment, unlockCode: null }));
        router.navigate({ pathname: "/receipts/[paymentId]", params: { paymentId: payment.id } });
      }}
    />
  );
}
