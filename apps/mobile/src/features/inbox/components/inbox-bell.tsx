import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetInboxSummaryQuery } from "@/shared/api/generated";
import { IconButton } from "@/shared/components";

export function InboxBell(): ReactElement {
  const { t } = useTranslation("inbox");
  const unreadCount = useGetInboxSummaryQuery().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t("unreadLabel", { unreadCount }) : t("title")}
      hasDot={unreadCount > 0}
      onPress={() => router.navigate("/inbox")}
    />
  );
}
