import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type InboxItem, useGetNotificationQuery } from "@/shared/api/generated";
import { Badge, Button, HelpLine, IconTile, QueryState, Screen, Text } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useAppDispatch } from "@/shared/store/hooks";

import { useCachedInboxItem, useMarkNotificationReadMutation } from "../lib/inbox-api";
import { getAppearance, hasEnded } from "../lib/inbox-items";
import { openLink } from "../lib/open-link";

function ItemContent({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation("inbox");
  const { formatInstant } = useFormatters();
  const appearance = getAppearance(item);

  return (
    <>
      <View className="items-start gap-2 border-b border-divider pb-5 pt-2">
        <IconTile {...appearance} />
        <Text variant="title" className="mt-2">
          {item.title}
        </Text>
        <Text variant="label" tone="secondary">
          {formatInstant(item.createdAt, "dateTimeWithZone")}
        </Text>
        {item.expiresAt && (
          <Badge
            tone={appearance.tone}
            label={
              hasEnded(item)
                ? t("alert.ended")
                : t("alert.activeUntil", { time: formatInstant(item.expiresAt, "dateTime") })
            }
          />
        )}
      </View>
      <Text selectable>{item.body}</Text>
    </>
  );
}

function ItemFooter({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation("inbox");
  const dispatch = useAppDispatch();

  return (
    <>
      {item.link ? (
        <Button
          label={t(`openLink.${item.category ?? "account"}`)}
          onPress={() => dispatch(openLink(item.link))}
        />
      ) : null}
      <HelpLine />
    </>
  );
}

export function InboxItemScreen(): ReactElement {
  const { t } = useTranslation("inbox");
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const query = useGetNotificationQuery({ notificationId: itemId });
  const cachedItem = useCachedInboxItem(itemId);
  const [markRead] = useMarkNotificationReadMutation();

  const item = query.currentData ?? cachedItem;
  const isUnread = query.currentData?.isUnread ?? false;
  useEffect(() => {
    if (isUnread) void markRead({ notificationId: itemId });
  }, [isUnread, itemId, markRead]);

  return (
    <Screen title={item && t(`kinds.${item.kind}`)} footer={item && <ItemFooter item={item} />}>
      <QueryState query={{ ...query, currentData: item }}>
        {(loadedItem) => <ItemContent item={loadedItem} />}
      </QueryState>
    </Screen>
  );
}
