import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type PaymentMethodRead, useListPaymentMethodsQuery } from "@/shared/api/generated";
import { Banner, Button, HelpLine, OfflineLine } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import type { CardChoice } from "../lib/use-card-choice";
import type { Charge } from "../lib/use-charge";

interface ChargeFooterProps {
  label: string;
  charge: Charge;
  cardChoice: CardChoice;
  onSubmit: (card: PaymentMethodRead) => Promise<void>;
}

/** The money button, with the reason above it when it cannot be used or was refused. */
export function ChargeFooter({
  label,
  charge,
  cardChoice,
  onSubmit,
}: ChargeFooterProps): ReactElement {
  const { t } = useTranslation("billing");
  const isOnline = useIsOnline();
  const cardsQuery = useListPaymentMethodsQuery();
  const { card } = cardChoice;
  const refusal = charge.state.step === "editing" ? charge.state.refusal : undefined;
  const isCardMissing = !card && cardsQuery.data !== undefined;

  return (
    <>
      {refusal && <Banner tone="danger" message={refusal.message} />}
      <OfflineLine message={t("offline")} />
      {isCardMissing ? (
        <Button
          icon={Plus}
          label={t("pay.addCardFirst")}
          isDisabled={!isOnline}
          onPress={cardChoice.addCard}
        />
      ) : (
        <Button
          icon={Lock}
          label={label}
          isDisabled={!isOnline || card?.status !== "usable"}
          onPress={() => card && onSubmit(card)}
        />
      )}
      {(refusal ?? !isOnline) && <HelpLine />}
    </>
  );
}
