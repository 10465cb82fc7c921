import { api, type InboxItem, type ListNotificationsApiResponse } from "@/shared/api/generated";
import { buildKeysetQuery, type Cursor, getKeysetItems } from "@/shared/api/keyset";
import { useHomeQuery } from "@/shared/api/use-home-query";

const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    inboxPages: build.infiniteQuery<ListNotificationsApiResponse, undefined, Cursor>({
      ...buildKeysetQuery("/notifications"),
      providesTags: ["notifications"],
    }),
  }),
});

function clearCachedUnreadFlags(isMatch: (item: InboxItem) => boolean) {
  return inboxApi.util.updateQueryData("inboxPages", undefined, (data) => {
    for (const item of getKeysetItems(data).filter(isMatch)) item.isUnread = false;
  });
}

export const {
  useInboxPagesInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} = inboxApi.enhanceEndpoints({
  endpoints: {
    markNotificationRead: {
      async onQueryStarted({ notificationId }, { dispatch, queryFulfilled }) {
        const patch = dispatch(clearCachedUnreadFlags(({ id }) => id === notificationId));
        await queryFulfilled.catch(patch.undo);
      },
    },
    markAllNotificationsRead: {
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const patch = dispatch(clearCachedUnreadFlags(() => true));
        await queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export function useUnreadCount(): number {
  return useHomeQuery().data?.inbox.unreadCount ?? 0;
}

/** The copy of an item that the inbox or the alert banner already holds, for reading offline. */
export function useCachedInboxItem(itemId: string): InboxItem | undefined {
  const { data: pages } = inboxApi.endpoints.inboxPages.useInfiniteQueryState(undefined);
  const { data: home } = inboxApi.endpoints.getHome.useQueryState(undefined);
  return [...getKeysetItems(pages), ...(home?.inbox.alerts ?? [])].find(({ id }) => id === itemId);
}
