import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Repeat from "lucide-react-native/icons/repeat";
import WalletCards from "lucide-react-native/icons/wallet-cards";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type AccountRead,
  type PaymentMethodRead,
  useGetAutopayQuery,
  useListPaymentMethodsQuery,
} from "@/shared/api/generated";
import { Badge, Button, ListRow, Skeleton, SkeletonGroup } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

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
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const hasBalanceDue = account.balanceCents > 0;
  const card = cards?.find(({ id }) => id === autopay?.methodId);
  const schedule =
    autopay &&
    card &&
    t("autopay.summary", { day: autopay.dayOfMonth, card: formatCardName(card, t) });

  return (
    <>
      {hasBalanceDue && (
        <View className="mb-1 mt-3">
          <Button
            label={t("balance.pay")}
            isDisabled={!isOnline}
            onPress={() => router.navigate({ pathname: "/pay", params })}
          />
        </View>
      )}
      <ListRow
        icon={ReceiptText}
        title={t(account.balanceCents < 0 ? "balance.credit" : "balance.due")}
        subtitle={
          hasBalanceDue && account.nextDueDate
            ? t("balance.dueOn", { date: formatDate(account.nextDueDate, "short") })
            : t("balance.hint")
        }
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
