import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HelpLine, Screen, Section, Text } from "@/shared/components";

const TOPICS = ["collection", "use", "sharing", "phone", "retention", "choices"] as const;

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation("privacy");

  return (
    <Screen title={t("notice.title")}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`notice.${topic}.title`)}>
          <Text tone="secondary">{t(`notice.${topic}.body`)}</Text>
        </Section>
      ))}
      <HelpLine />
    </Screen>
  );
}
