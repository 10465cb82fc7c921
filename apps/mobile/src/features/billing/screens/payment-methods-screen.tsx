import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useListPaymentMethodsQuery } from "@/shared/api/generated";
import {
  ActionSheet,
  Button,
  EmptyState,
  OfflineLine,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { CardFace } from "../components/card-face";
import { formatCardName } from "../lib/card-text";
import { useAddCard } from "../lib/use-add-card";
import { useCardActions } from "../lib/use-card-actions";

export function PaymentMethodsScreen(): ReactElement {
  const { t } = useTranslation("billing");
  const query = useListPaymentMethodsQuery();
  const isOnline = useIsOnline();
  const addCard = useAddCard();
  const getCardActions = useCardActions();
  const [openCardId, setOpenCardId] = useState<string>();
  const openCard = query.data?.items.find(({ id }) => id === openCardId);

  return (
    <Screen
      title={t("methods.title")}
      onRefresh={query.refetch}
      footer={
        <Button icon={Plus} label={t("methods.add")} isDisabled={!isOnline} onPress={addCard} />
      }
    >
      <OfflineLine updatedAt={query.fulfilledTimeStamp} />
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup className="gap-4">
            <Skeleton className="h-[150px]" />
            <Skeleton className="h-[150px]" />
          </SkeletonGroup>
        }
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CreditCard}
              title={t("methods.emptyTitle")}
              message={t("methods.emptyMessage")}
            />
          ) : (
            <>
              <Text tone="secondary">{t("methods.hint")}</Text>
              {items.map((card) => (
                <CardFace
                  key={card.id}
                  card={card}
                  onPress={() => {
                    setOpenCardId(card.id);
                  }}
                />
              ))}
            </>
          )
        }
      </QueryState>
      <Text variant="label" tone="secondary" className="text-center">
        {t("methods.security")}
      </Text>
      {openCard && (
        <ActionSheet
          isOpen
          title={formatCardName(openCard, t)}
          actions={getCardActions(openCard)}
          onClose={() => {
            setOpenCardId(undefined);
          }}
        />
      )}
    </Screen>
  );
}
