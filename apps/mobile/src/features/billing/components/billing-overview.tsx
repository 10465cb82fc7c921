import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Repeat from "lucide-react-native/icons/repeat";
import WalletCards from "lucide-react-native/icons/wallet-cards";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccountLabel } from "@/shared/accounts/use-account-label";
import {
  type AccountRead,
  type PaymentMethodRead,
  useGetAutopayQuery,
  useListPaymentMethodsQuery,
} from "@/shared/api/generated";
import { Badge, ListRow, Skeleton, SkeletonGroup } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import { formatCardName } from "../lib/card-text";
import { CardFace } from "./card-face";

function openPaymentMethods(): void {
  router.navigate("/payment-methods");
}

/** The default card, and the rows that lead to the balance, Autopay and the saved cards. */
export function BillingOverview({ account }: { account: AccountRead | undefined }): ReactElement {
  const { t } = useTranslation("billing");
  const { data, isLoading } = useListPaymentMethodsQuery();
  const cards = data?.items;
  const defaultCard = cards?.find((card) => card.isDefault);

  return (
    <View>
      {isLoading && (
        <SkeletonGroup>
          <Skeleton className="h-[150px]" />
        </SkeletonGroup>
      )}
      {defaultCard && <CardFace card={defaultCard} onPress={openPaymentMethods} />}
      {account && <AccountRows account={account} cards={cards} />}
      <ListRow
        icon={WalletCards}
        title={t("methods.title")}
        subtitle={cards && t("methods.count", { count: cards.length })}
        onPress={openPaymentMethods}
      />
    </View>
  );
}

interface AccountRowsProps {
  account: AccountRead;
  cards: PaymentMethodRead[] | undefined;
}

function AccountRows({ account, cards }: AccountRowsProps): ReactElement {
  const { t } = useTranslation("billing");
  const params = { accountId: account.id };
  const { currentData: autopay } = useGetAutopayQuery(params);
  const accountLabel = useAccountLabel(account.id);
  const card = cards?.find(({ id }) => id === autopay?.methodId);
  const schedule =
    autopay &&
    card &&
    t("autopay.summary", { day: autopay.dayOfMonth, card: formatCardName(card, t) });

  return (
    <>
      <ListRow
        icon={ReceiptText}
        title={t(account.balanceCents < 0 ? "balance.credit" : "balance.due")}
        subtitle={accountLabel ?? t("balance.hint")}
        value={formatMoney(Math.abs(account.balanceCents))}
        onPress={() => {
          router.navigate({ pathname: "/balance", params });
        }}
      />
      {account.status !== "closed" && (
        <ListRow
          icon={Repeat}
          title={t("autopay.title")}
          subtitle={schedule ?? t("autopay.hint")}
          trailing={
            autopay && (
              <Badge
                tone={autopay.enabled ? "success" : "neutral"}
                label={t(autopay.enabled ? "autopay.on" : "autopay.off")}
              />
            )
          }
          onPress={() => {
            router.navigate({ pathname: "/autopay", params });
          }}
        />
      )}
    </>
  );
}
