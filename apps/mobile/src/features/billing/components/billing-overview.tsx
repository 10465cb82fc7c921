import { router } from "expo-router";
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
import { Badge, ListRow, Skeleton, SkeletonGroup } from "@/shared/components";

import { formatCardName } from "../lib/card-text";
import { CardFace } from "./card-face";

function openPaymentMethods(): void {
  router.navigate("/payment-methods");
}

/** The default card, and the rows that lead to Autopay and the saved cards. */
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
      {account && account.status !== "closed" && <AutopayRow account={account} cards={cards} />}
      <ListRow
        icon={WalletCards}
        title={t("methods.title")}
        subtitle={cards && t("methods.count", { count: cards.length })}
        onPress={openPaymentMethods}
      />
    </View>
  );
}

interface AutopayRowProps {
  account: AccountRead;
  cards: PaymentMethodRead[] | undefined;
}

function AutopayRow({ account, cards }: AutopayRowProps): ReactElement {
  const { t } = useTranslation("billing");
  const params = { accountId: account.id };
  const { currentData: autopay } = useGetAutopayQuery(params);
  const card = cards?.find(({ id }) => id === autopay?.methodId);
  const schedule =
    autopay &&
    card &&
    t("autopay.summary", { day: autopay.dayOfMonth, card: formatCardName(card, t) });

  return (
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
  );
}
