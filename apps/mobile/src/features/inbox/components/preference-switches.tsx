import Bell from "lucide-react-native/icons/bell";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PreferencesRead } from "@/shared/api/generated";
import { Section, SwitchRow, Text } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useChannelToggle } from "../lib/use-channel-toggle";

export function PreferenceSwitches({ preferences }: { preferences: PreferencesRead }): ReactNode {
  const { t } = useTranslation("inbox");
  const isOnline = useIsOnline();
  const toggleChannel = useChannelToggle(preferences);

  const rows = [
    { channel: "push", icon: Bell, isAvailable: true },
    { channel: "email", icon: Mail, isAvailable: preferences.email !== null },
    { channel: "sms", icon: MessageSquare, isAvailable: preferences.phone !== null },
    { channel: "voice", icon: Phone, isAvailable: preferences.phone !== null },
  ] as const;

  return preferences.items.map((preference) => {
    const categoryKey = `preferences.categories.${preference.category}` as const;
    return (
      <Section key={preference.category} title={t(`${categoryKey}.title`)}>
        <Text variant="label" tone="secondary">
          {t(`${categoryKey}.description`)}
        </Text>
        {rows.map(({ channel, icon, isAvailable }) => (
          <SwitchRow
            key={channel}
            icon={icon}
            title={t(`preferences.channels.${channel}`)}
            accessibilityLabel={t("preferences.switchLabel", {
              category: t(`${categoryKey}.title`),
              channel: t(`preferences.channels.${channel}`),
            })}
            value={isAvailable && preference.channels.includes(channel)}
            isDisabled={!isAvailable || !isOnline}
            onChange={() => toggleChannel(preference, channel)}
          />
        ))}
      </Section>
    );
  });
}
