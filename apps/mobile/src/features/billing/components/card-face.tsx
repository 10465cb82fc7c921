import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PaymentMethodRead } from "@/shared/api/generated";
import { Badge, GradientCard, Text, Touchable } from "@/shared/components";

import { describeCard, formatCardExpiry, formatCardName } from "../lib/card-text";

interface CardFaceProps {
  card: PaymentMethodRead;
  onPress: () => void;
}

export function CardFace({ card, onPress }: CardFaceProps): ReactElement {
  const { t } = useTranslation("billing");
  const usableGradient = card.isDefault ? "blue" : "teal";
  const isAutopayCard = card.autopayAccountIds.length > 0;
  const labels = [
    formatCardName(card, t),
    describeCard(card, t),
    isAutopayCard && t("autopay.title"),
  ];

  return (
    <Touchable aria-label={labels.filter(Boolean).join(", ")} onPress={onPress}>
      <GradientCard
        gradient={card.status === "usable" ? usableGradient : "slate"}
        className="min-h-[150px] justify-between gap-3"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone="inverse">{t(card.isDefault ? "card.default" : "card.saved")}</Text>
          <Text variant="section" tone="inverse" role={undefined}>
            {card.brand}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {card.status !== "usable" && (
            <Badge tone="danger" label={t(`card.statuses.${card.status}`)} />
          )}
          {isAutopayCard && <Badge tone="success" label={t("autopay.title")} />}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="section" tone="inverse" role={undefined} className="tracking-[2px]">
            {t("card.maskedNumber", { last4: card.last4 })}
          </Text>
          <Text tone="inverse">{formatCardExpiry(card)}</Text>
        </View>
      </GradientCard>
    </Touchable>
  );
}
