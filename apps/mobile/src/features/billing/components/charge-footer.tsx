import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListPaymentMethodsQuery } from "@/shared/api/generated";
import { Banner, Button, HelpLine, OfflineLine } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import type { CardChoice } from "../lib/use-card-choice";
import type { Charge } from "../lib/use-charge";

interface ChargeFooterProps {
  label: string;
  charge: Charge;
  /** Omitted when there is nothing to charge. */
  cardChoice?: CardChoice;
  onSubmit: () => Promise<void>;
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
  const refusal = charge.state.step === "editing" ? charge.state.refusal : undefined;
  const isCardMissing = cardChoice && !cardChoice.card && cardsQuery.data !== undefined;
  const isCardUsable = !cardChoice || cardChoice.card?.status === "usable";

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
          icon={cardChoice && Lock}
          label={label}
          isDisabled={!isOnline || !isCardUsable}
          onPress={onSubmit}
        />
      )}
      {(refusal ?? !isOnline) && <HelpLine />}
    </>
  );
}
