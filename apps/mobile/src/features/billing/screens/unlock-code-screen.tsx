import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetUnlockOfferQuery } from "@/shared/api/generated";
import { EmptyState, HelpLine, QueryState, Screen } from "@/shared/components";

import { AccountGate } from "../components/account-gate";
import { AmountSkeleton } from "../components/amount-skeleton";
import { ChargeProgress } from "../components/charge-progress";
import { IssuedUnlockCode } from "../components/issued-unlock-code";
import { UnlockOffer } from "../components/unlock-offer";
import { useCardChoice } from "../lib/use-card-choice";
import { useCharge } from "../lib/use-charge";
import { useValidCode } from "../lib/use-valid-code";

export function UnlockCodeScreen(): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <AccountGate title={t("unlock.title")}>
      {(accountId) => <UnlockFlow accountId={accountId} />}
    </AccountGate>
  );
}

function UnlockFlow({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("billing");
  const query = useGetUnlockOfferQuery({ accountId });
  const charge = useCharge(`unlock-code:${accountId}`, query);
  const cardChoice = useCardChoice();
  const validCode = useValidCode(accountId);
  const [isBuyingAnother, setIsBuyingAnother] = useState(false);
  const offer = query.currentData;
  const feeCents = offer?.unavailableReason === null ? offer.feeCents : null;

  function renderOffer(): ReactElement {
    if (!isBuyingAnother && validCode) {
      const buyAnother = (): void => {
        setIsBuyingAnother(true);
      };
      return (
        <IssuedUnlockCode
          unlockCode={validCode}
          onBuyAnother={feeCents === null ? undefined : buyAnother}
        />
      );
    }
    if (feeCents !== null) {
      return (
        <UnlockOffer
          accountId={accountId}
          feeCents={feeCents}
          knownCodeIds={[offer?.validCode, validCode].flatMap((code) => code?.id ?? [])}
          charge={charge}
          cardChoice={cardChoice}
        />
      );
    }
    return (
      <Screen title={t("unlock.title")}>
        <QueryState query={query} skeleton={<AmountSkeleton />}>
          {({ unavailableMessage }) => (
            <EmptyState
              icon={KeyRound}
              title={t("unlock.unavailable")}
              message={unavailableMessage ?? undefined}
            >
              <HelpLine />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }

  return (
    <ChargeProgress title={t("unlock.title")} charge={charge} cardChoice={cardChoice}>
      {renderOffer()}
    </ChargeProgress>
  );
}
