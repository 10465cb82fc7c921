import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type ReminderChannel, type ReminderSettings, useGetMeQuery } from "@/shared/api/generated";
import { Checkbox, Section, SwitchRow, Text, useIsLargeText } from "@/shared/components";
import { formatPhone } from "@/shared/lib/phone";

import { REMINDER_CHANNELS, REMINDER_LEADS, toggleOption } from "../lib/reminders";

const CHANNEL_ICONS = { email: Mail, sms: MessageSquare, voice: Phone };

interface ReminderFieldsProps {
  value: ReminderSettings;
  onChange: (value: ReminderSettings) => void;
}

export function ReminderFields({ value, onChange }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation("visits");
  const isLargeText = useIsLargeText();
  const { reminderChannels, reminderLeads } = value;

  return (
    <View className="gap-4">
      <View>
        {REMINDER_CHANNELS.map((channel) => (
          <ChannelSwitch
            key={channel}
            channel={channel}
            isOn={reminderChannels.includes(channel)}
            onToggle={() => {
              onChange({
                reminderChannels: toggleOption(REMINDER_CHANNELS, reminderChannels, channel),
                reminderLeads,
              });
            }}
          />
        ))}
        <Text variant="label" tone="secondary" className="mt-3">
          {t("reminders.consent")}
        </Text>
      </View>
      <Section title={t("reminders.leadsTitle")}>
        <View className="mt-1 flex-row flex-wrap">
          {REMINDER_LEADS.map((hours) => (
            <View key={hours} className={isLargeText ? "w-full" : "min-w-40 flex-1"}>
              <Checkbox
                label={t("reminders.lead", { hours })}
                isChecked={reminderLeads.includes(hours)}
                onChange={() => {
                  onChange({
                    reminderChannels,
                    reminderLeads: toggleOption(REMINDER_LEADS, reminderLeads, hours),
                  });
                }}
              />
            </View>
          ))}
        </View>
      </Section>
      {(reminderChannels.length === 0 || reminderLeads.length === 0) && (
        <Text role="status" variant="label" tone="warning">
          {t("reminders.noneSent")}
        </Text>
      )}
    </View>
  );
}

interface ChannelSwitchProps {
  channel: ReminderChannel;
  isOn: boolean;
  onToggle: () => void;
}

function ChannelSwitch({ channel, isOn, onToggle }: ChannelSwitchProps): ReactElement {
  const { t } = useTranslation("visits");
  const { data: user } = useGetMeQuery();
  const address = channel === "email" ? user?.email : user?.phone && formatPhone(user.phone);
  const missingText = t(channel === "email" ? "reminders.emailMissing" : "reminders.phoneMissing");

  return (
    <SwitchRow
      icon={CHANNEL_ICONS[channel]}
      title={t(`reminders.channels.${channel}`)}
      subtitle={address === null ? missingText : address}
      value={isOn}
      isDisabled={address === null && !isOn}
      onChange={onToggle}
    />
  );
}
