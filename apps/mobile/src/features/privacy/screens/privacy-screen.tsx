import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileText from "lucide-react-native/icons/file-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShareFile } from "@/shared/api/file-transfer";
import { Badge, ListRow, Screen, Section, useToast } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { AppLockRow } from "../components/app-lock-row";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation("privacy");
  const isOnline = useIsOnline();
  const toast = useToast();
  const shareFile = useShareFile();

  async function downloadData(): Promise<void> {
    const { error } = await shareFile({
      path: "/me/export",
      fileName: "milepost-data.zip",
      mimeType: "application/zip",
    });
    if (error) toast.showRequestError(error);
  }

  return (
    <Screen title={t("title")}>
      <Section title={t("security")}>
        <AppLockRow />
        <ListRow
          icon={EyeOff}
          title={t("switcher.title")}
          subtitle={t("switcher.subtitle")}
          trailing={<Badge label={t("switcher.status")} tone="success" />}
        />
        <ListRow
          icon={Smartphone}
          title={t("devices.title")}
          subtitle={t("devices.subtitle")}
          onPress={() => router.navigate("/devices")}
        />
      </Section>
      <Section title={t("yourData")}>
        <ListRow
          icon={Download}
          title={t("export.title")}
          subtitle={t(isOnline ? "export.subtitle" : "needsConnection")}
          isDisabled={!isOnline}
          onPress={downloadData}
        />
        <ListRow
          icon={FileText}
          title={t("notice.title")}
          onPress={() => router.navigate("/privacy-notice")}
        />
        <ListRow
          icon={Trash}
          title={t("deletion.title")}
          isDestructive
          onPress={() => router.navigate("/delete-account")}
        />
      </Section>
    </Screen>
  );
}
