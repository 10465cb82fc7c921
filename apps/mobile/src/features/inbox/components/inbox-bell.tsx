import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/shared/components";

import { useUnreadCount } from "../lib/inbox-api";

export function InboxBell(): ReactElement {
  const { t } = useTranslation("inbox");
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t("unreadLabel", { unreadCount }) : t("title")}
      hasDot={unreadCount > 0}
      onPress={() => router.navigate("/inbox")}
    />
  );
}
