import Constants from "expo-constants";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import LogOut from "lucide-react-native/icons/log-out";
import Phone from "lucide-react-native/icons/phone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSignOut } from "@/features/auth";
import { DataCredits } from "@/features/centers";
import { ListRow, Screen, Section, SegmentedControl, Text } from "@/shared/components";
import { useHelpPhone } from "@/shared/lib/config";
import { callPhone, formatPhone } from "@/shared/lib/phone";
import { useDevicePreferences } from "@/shared/store/use-device-preferences";

const THEMES = ["system", "light", "dark"] as const;
const LANGUAGES = ["system", "en", "es"] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["account", "common", "privacy"]);
  const { theme, language, setPreferences } = useDevicePreferences();
  const helpPhone = useHelpPhone();
  const signOut = useSignOut();

  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.theme")}>
        <View className="mt-2">
          <SegmentedControl
            label={t("settings.theme")}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => setPreferences({ theme: value })}
          />
        </View>
      </Section>
      <Section title={t("settings.language")}>
        <View className="mt-2">
          <SegmentedControl
            label={t("settings.language")}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={language}
            onChange={(value) => setPreferences({ language: value })}
          />
        </View>
        <Text variant="label" tone="secondary" className="mt-2">
          {t("settings.languageHint")}
        </Text>
      </Section>
      <Section title={t("settings.help")}>
        <ListRow
          icon={Phone}
          title={t("settings.call")}
          subtitle={formatPhone(helpPhone)}
          onPress={() => callPhone(helpPhone)}
        />
        <ListRow
          icon={FileText}
          title={t("privacy:notice.title")}
          onPress={() => router.navigate("/privacy-notice")}
        />
      </Section>
      <Section title={t("common:tabs.account")}>
        <ListRow icon={LogOut} title={t("common:signOut.confirm")} onPress={signOut} />
        <ListRow
          icon={Trash}
          title={t("privacy:deletion.title")}
          isDestructive
          onPress={() => router.navigate("/delete-account")}
        />
      </Section>
      <DataCredits />
      <Text variant="meta" tone="secondary" className="text-center">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
