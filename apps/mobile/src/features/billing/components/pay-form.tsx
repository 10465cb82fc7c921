import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { AccountCaption } from "@/shared/accounts/account-caption";
import { type BalanceRead, useCreatePaymentMutation } from "@/shared/api/generated";
import { AmountInput, ChipGroup, haptics, Screen, Section, useConfirm } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import { formatAmountText, parseAmount } from "../lib/amount";
import { formatCardName } from "../lib/card-text";
import type { CardChoice } from "../lib/use-card-choice";
import type { Charge } from "../lib/use-charge";
import { CardPicker } from "./card-picker";
import { ChargeFooter } from "./charge-footer";
import { PaymentCoverage } from "./payment-coverage";
import { UpcomingAutopayNote } from "./upcoming-autopay-note";

/** A preset follows the balance if it changes; typed text stays as typed. */
export type AmountEntry = { choice: "full" | "half" } | { choice: "other"; text: string };

interface PayFormProps {
  balance: BalanceRead;
  entry: AmountEntry;
  onChangeEntry: (entry: AmountEntry) => void;
  charge: Charge;
  cardChoice: CardChoice;
}

const AMOUNT_CHOICES = ["full", "half", "other"] as const;

function getAmountText(entry: AmountEntry, balance: BalanceRead): string {
  if (entry.choice === "other") return entry.text;
  const cents =
    entry.choice === "full" ? balance.balanceCents : Math.ceil(balance.balanceCents / 2);
  return formatAmountText(
    Math.min(Math.max(cents, balance.minPaymentCents), balance.maxPaymentCents),
  );
}

export function PayForm({
  balance,
  entry,
  onChangeEntry,
  charge,
  cardChoice,
}: PayFormProps): ReactElement {
  const { t } = useTranslation("billing");
  const confirm = useConfirm();
  const [createPayment] = useCreatePaymentMutation();
  const inputRef = useRef<TextInput>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);

  const { accountId, balanceCents, minPaymentCents: minCents, maxPaymentCents: maxCents } = balance;
  const text = getAmountText(entry, balance);
  const { cents, error } = parseAmount(text, { minCents, maxCents }, t);

  async function pay(): Promise<void> {
    const { card } = cardChoice;
    if (!card) return;
    if (cents === undefined) {
      setIsErrorShown(true);
      haptics.playError();
      inputRef.current?.focus();
      return;
    }
    const isConfirmed = await confirm({
      title: t("pay.confirmTitle", { amount: formatMoney(cents) }),
      message: t(cents > balanceCents ? "pay.confirmCreditMessage" : "pay.confirmMessage", {
        card: formatCardName(card, t),
        credit: formatMoney(cents - balanceCents),
      }),
      confirmLabel: t("pay.confirm"),
    });
    if (!isConfirmed) return;
    const paymentCreate = {
      accountId,
      methodId: card.id,
      amountCents: cents,
      expectedBalanceCents: balanceCents,
    };
    await charge.submit((key) => createPayment({ "Idempotency-Key": key, paymentCreate }));
  }

  return (
    <Screen
      title={t("pay.title")}
      footer={
        <ChargeFooter
          label={
            cents === undefined ? t("pay.title") : t("pay.submit", { amount: formatMoney(cents) })
          }
          charge={charge}
          cardChoice={cardChoice}
          onSubmit={pay}
        />
      }
    >
      <AccountCaption accountId={accountId} />
      <AmountInput
        ref={inputRef}
        label={t("pay.amount")}
        value={text}
        error={isErrorShown ? error : undefined}
        onChangeText={(typedText) => {
          setIsErrorShown(false);
          onChangeEntry({ choice: "other", text: typedText });
        }}
      />
      <ChipGroup
        isCentered
        label={t("pay.amountChoice")}
        options={AMOUNT_CHOICES.map((value) => ({ value, label: t(`pay.choices.${value}`) }))}
        value={entry.choice}
        onChange={(choice) => {
          onChangeEntry(choice === "other" ? { choice, text } : { choice });
          if (choice === "other") inputRef.current?.focus();
        }}
      />
      <Section title={t("pay.payWith")}>
        <CardPicker choice={cardChoice} />
      </Section>
      {cents !== undefined && <PaymentCoverage balance={balance} amountCents={cents} />}
      <UpcomingAutopayNote accountId={accountId} />
    </Screen>
  );
}
