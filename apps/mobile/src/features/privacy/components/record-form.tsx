import FileBadge from "lucide-react-native/icons/file-badge";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShareFile } from "@/shared/api/file-transfer";
import type { AccountRead } from "@/shared/api/generated";
import {
  Button,
  Card,
  ChipGroup,
  IconTile,
  OfflineLine,
  RadioGroup,
  RadioRow,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
  Text,
  useIsLargeText,
} from "@/shared/components";
import { DateField, FormError, useRequestForm } from "@/shared/forms";
import { LANGUAGES } from "@/shared/i18n/language";
import { getDateInZone } from "@/shared/lib/date-format";
import { formatTypedDate } from "@/shared/lib/plain-date";
import { PROGRAM_ICONS } from "@/shared/lib/program-icons";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { buildRecordSchema, PERIODS } from "../lib/record-options";

interface RecordFormProps {
  accounts: AccountRead[];
  initialAccount: AccountRead;
}

export function RecordForm({ accounts, initialAccount }: RecordFormProps): ReactElement {
  const { t, i18n } = useTranslation(["privacy", "account", "common"]);
  const { t: commonT } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const shareFile = useShareFile();
  const [account, setAccount] = useState(initialAccount);
  const today = getDateInZone(useCurrentMinute(), account.timeZone);

  const { form, submit } = useRequestForm({
    schema: buildRecordSchema(commonT, today),
    defaultValues: {
      period: "all",
      startsOn: "",
      endsOn: formatTypedDate(today),
      includeNotes: false,
      language: i18n.language === "es" ? "es" : "en",
    },
    onSubmit: (options) =>
      shareFile({
        path: "/program-record",
        params: { ...options, accountId: account.id },
        fileName: `milepost-record-${account.accountNumber}-${today}.pdf`,
        mimeType: "application/pdf",
      }),
  });
  const { control } = form;
  const [period, language, includeNotes] = useWatch({
    control,
    name: ["period", "language", "includeNotes"],
  });

  return (
    <Screen
      title={t("record.title")}
      footer={
        <>
          <OfflineLine message={t("needsConnection")} />
          <FormError control={control} />
          <Button icon={Share} label={t("record.share")} isDisabled={!isOnline} onPress={submit} />
        </>
      }
    >
      <Card className="flex-row gap-3.5">
        <IconTile icon={FileBadge} tone="primary" />
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong">{t("record.heading")}</Text>
          <Text variant="label" tone="secondary">
            {t("record.description")}
          </Text>
        </View>
      </Card>
      {accounts.length > 1 && (
        <Section title={t("common:tabs.account")}>
          <RadioGroup label={t("common:tabs.account")}>
            {accounts.map((option) => (
              <RadioRow
                key={option.id}
                icon={PROGRAM_ICONS[option.programType]}
                title={t(`common:programTypes.${option.programType}`)}
                subtitle={t("account:menu.accountNumber", { number: option.accountNumber })}
                isSelected={option.id === account.id}
                onPress={() => setAccount(option)}
              />
            ))}
          </RadioGroup>
        </Section>
      )}
      <Section title={t("record.period")}>
        <View className="mt-2">
          <ChipGroup
            label={t("record.period")}
            options={PERIODS.map((value) => ({ value, label: t(`record.periods.${value}`) }))}
            value={period}
            onChange={(value) => form.setValue("period", value)}
          />
        </View>
      </Section>
      {period === "custom" && (
        <View className={isLargeText ? "gap-3" : "flex-row flex-wrap gap-3"}>
          {(["startsOn", "endsOn"] as const).map((name) => (
            <View key={name} className={isLargeText ? "" : "grow basis-36"}>
              <DateField control={control} name={name} label={t(`record.${name}`)} />
            </View>
          ))}
        </View>
      )}
      <Section title={t("record.language")}>
        <View className="mt-2">
          <SegmentedControl
            label={t("record.language")}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`account:settings.languages.${value}`),
            }))}
            value={language}
            onChange={(value) => form.setValue("language", value)}
          />
        </View>
      </Section>
      <SwitchRow
        icon={MessageSquareText}
        title={t("record.includeNotes")}
        subtitle={t("record.includeNotesHint")}
        value={includeNotes}
        onChange={(value) => form.setValue("includeNotes", value)}
      />
      <Text variant="label" tone="secondary">
        {t("record.disclaimer")}
      </Text>
    </Screen>
  );
}
