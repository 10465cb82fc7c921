import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { InboxItem } from "@/shared/api/generated";
import { buildPagingProps, getKeysetItems } from "@/shared/api/keyset";
import {
  EmptyState,
  IconButton,
  ListScreen,
  OfflineLine,
  QueryState,
  Section,
  useToast,
} from "@/shared/components";
import { useAppDispatch } from "@/shared/store/hooks";

import { InboxRow } from "../components/inbox-row";
import { PushPrompt } from "../components/push-prompt";
import {
  useInboxPagesInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useUnreadCount,
} from "../lib/inbox-api";
import { hasDirectLink, openItemDetail } from "../lib/inbox-items";
import { invalidateClientData } from "../lib/invalidate-client-data";
import { openLink } from "../lib/open-link";

function openPreferences(): void {
  router.navigate("/preferences");
}

function UnreadHeader(): ReactElement | null {
  const { t } = useTranslation("inbox");
  const toast = useToast();
  const count = useUnreadCount();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  async function handleMarkAllRead(): Promise<void> {
    const { error } = await markAllRead();
    if (error) toast.showRequestError(error);
  }

  if (count === 0) return null;
  return (
    <Section
      title={t("unreadCount", { count })}
      action={{ label: t("markAllRead"), onPress: handleMarkAllRead }}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation("inbox");
  const dispatch = useAppDispatch();
  const query = useInboxPagesInfiniteQuery(undefined);
  const [markRead] = useMarkNotificationReadMutation();

  function openItem(item: InboxItem): void {
    if (item.link && item.isUnread) dispatch(invalidateClientData());
    if (!hasDirectLink(item)) return openItemDetail(item);
    if (item.isUnread) void markRead({ notificationId: item.id });
    dispatch(openLink(item.link));
  }

  return (
    <ListScreen
      title={t("title")}
      headerRight={
        <IconButton
          icon={SlidersHorizontal}
          label={t("preferences.title")}
          onPress={openPreferences}
        />
      }
      items={getKeysetItems(query.currentData)}
      getKey={({ id }) => id}
      renderItem={(item) => <InboxRow item={item} onOpen={openItem} />}
      listHeader={
        <>
          <OfflineLine updatedAt={query.fulfilledTimeStamp} />
          <PushPrompt />
          <UnreadHeader />
        </>
      }
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={Inbox}
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("empty.action"), onPress: openPreferences }}
            />
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
      {...buildPagingProps(query)}
    />
  );
}
