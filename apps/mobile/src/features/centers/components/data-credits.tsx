import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section, Text } from "@/shared/components";

const CREDIT_KEYS = ["openStreetMap", "geoNames", "publicDomain"] as const;

/** The attribution that the licenses of the map and ZIP code data require. */
export function DataCredits(): ReactElement {
  const { t } = useTranslation("centers");
  return (
    <Section title={t("credits.title")}>
      <View className="gap-2">
        {CREDIT_KEYS.map((key) => (
          <Text key={key} variant="label" tone="secondary">
            {t(`credits.${key}`)}
          </Text>
        ))}
      </View>
    </Section>
  );
}
