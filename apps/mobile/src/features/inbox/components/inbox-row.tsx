import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InboxItem } from "@/shared/api/generated";
import { ListRow, Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

import { getAppearance, getFirstParagraph, hasDirectLink, hasEnded } from "../lib/inbox-items";

interface InboxRowProps {
  item: InboxItem;
  onOpen: (item: InboxItem) => void;
}

export function InboxRow({ item, onOpen }: InboxRowProps): ReactElement {
  const { t } = useTranslation("inbox");
  const { formatInstant } = useFormatters();
  const { createdAt, kind } = item;

  const { icon, tone } = getAppearance(item);
  const isReadNotification = kind === "account" && !item.isUnread;
  const details = [
    kind !== "account" && t(`kinds.${kind}`),
    hasEnded(item) && t("alert.ended"),
    isToday(createdAt)
      ? t("today", { time: formatInstant(createdAt, "time") })
      : formatInstant(createdAt, isThisYear(createdAt) ? "short" : "medium"),
  ];

  return (
    <ListRow
      icon={icon}
      tone={isReadNotification ? "neutral" : tone}
      title={item.title}
      isUnread={item.isUnread}
      onPress={() => onOpen(item)}
    >
      <View className="-mt-1 gap-1">
        <Text variant="label" tone="secondary" numberOfLines={hasDirectLink(item) ? undefined : 2}>
          {getFirstParagraph(item)}
        </Text>
        <Text variant="meta" tone="secondary">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </ListRow>
  );
}
