import CalendarClock from "lucide-react-native/icons/calendar-clock";
import KeyRound from "lucide-react-native/icons/key-round";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountCaption } from "@/shared/accounts/account-caption";
import { useAdapters } from "@/shared/adapters/adapters";
import { IconTile, ListRow, Screen, Section, Text, useConfirm } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useAppDispatch } from "@/shared/store/hooks";

import { formatCardName } from "../lib/card-text";
import type { CardChoice } from "../lib/use-card-choice";
import type { Charge } from "../lib/use-charge";
import { CardPicker } from "./card-picker";
import { ChargeFooter } from "./charge-footer";

interface UnlockOfferProps {
  accountId: string;
  feeCents: number;
  /** Lets the server refuse the purchase if it has issued a code that the app has not received. */
  knownCodeIds: string[];
  charge: Charge;
  cardChoice: CardChoice;
}

export function UnlockOffer({
  accountId,
  feeCents,
  knownCodeIds,
  charge,
  cardChoice,
}: UnlockOfferProps): ReactElement {
  const { t } = useTranslation("billing");
  const { billing } = useAdapters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const amount = formatMoney(feeCents);
  const isFree = feeCents === 0;

  function requestCode(methodId?: string): Promise<void> {
    const purchase = { accountId, methodId, expectedFeeCents: feeCents, knownCodeIds };
    return charge.submit((idempotencyKey) =>
      billing.purchaseUnlockCode(purchase, { idempotencyKey, dispatch }),
    );
  }

  async function buyCode(): Promise<void> {
    const { card } = cardChoice;
    if (!card) return;
    const isConfirmed = await confirm({
      title: t("unlock.confirmTitle", { amount }),
      message: t("pay.confirmMessage", { card: formatCardName(card, t) }),
      confirmLabel: t("pay.confirm"),
    });
    if (isConfirmed) await requestCode(card.id);
  }

  return (
    <Screen
      title={t("unlock.title")}
      footer={
        isFree ? (
          <ChargeFooter label={t("unlock.get")} charge={charge} onSubmit={() => requestCode()} />
        ) : (
          <ChargeFooter
            label={t("unlock.buy", { amount })}
            charge={charge}
            cardChoice={cardChoice}
            onSubmit={buyCode}
          />
        )
      }
    >
      <AccountCaption accountId={accountId} />
      <View className="items-center gap-1">
        <IconTile icon={KeyRound} tone="primary" shape="circle" size="lg" />
        <Text variant="amount" className="mt-2">
          {isFree ? t("unlock.free") : amount}
        </Text>
        <Text tone="secondary" className="text-center">
          {t(isFree ? "unlock.freeExplanation" : "unlock.feeExplanation")}
        </Text>
      </View>
      <Section>
        <ListRow icon={Wind} title={t("unlock.testTitle")} subtitle={t("unlock.testHint")} />
        <ListRow
          icon={CalendarClock}
          title={t("unlock.validityTitle")}
          subtitle={isFree ? undefined : t("unlock.validityHint")}
        />
      </Section>
      {!isFree && (
        <Section title={t("pay.payWith")}>
          <CardPicker choice={cardChoice} />
        </Section>
      )}
    </Screen>
  );
}
