import { router } from "expo-router";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetPreferencesQuery } from "@/shared/api/generated";
import { Badge, Banner, ListRow, OfflineLine, QueryState, Screen, Text } from "@/shared/components";

import { PreferenceSwitches } from "../components/preference-switches";
import { PushPrompt } from "../components/push-prompt";

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation("inbox");
  const query = useGetPreferencesQuery();

  return (
    <Screen title={t("preferences.title")} onRefresh={query.refetch}>
      <OfflineLine message={t("preferences.offline")} />
      <QueryState query={query}>
        {(preferences) => (
          <>
            <Text tone="secondary">{t("preferences.intro")}</Text>
            <PushPrompt isShownWhenDenied />
            {(!preferences.phone || !preferences.email) && (
              <Banner
                tone="neutral"
                message={t(`preferences.${preferences.phone ? "missingEmail" : "missingPhone"}`)}
                action={{
                  label: t("preferences.openProfile"),
                  onPress: () => router.navigate("/profile"),
                }}
              />
            )}
            <ListRow
              icon={Siren}
              tone="danger"
              title={t("preferences.emergency.title")}
              subtitle={t("preferences.emergency.subtitle")}
              trailing={<Badge tone="success" label={t("preferences.emergency.alwaysOn")} />}
            />
            <PreferenceSwitches preferences={preferences} />
            <Text variant="label" tone="secondary">
              {t("preferences.footnote")}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
