import { type Href, router } from "expo-router";

import { api } from "@/shared/api/generated";
import { accountSelected } from "@/shared/store/selected-account-slice";
import type { AppThunk } from "@/shared/store/types";

/** Rejects URLs, "//host" included, which the router would open outside the app. */
function isAppRoute(link: string | null): link is Extract<Href, string> {
  return link !== null && /^\/[a-z]/.test(link);
}

/**
 * Opens a notification's link. Its `accountId` becomes the account that every tab shows, and its
 * `notificationId`, which only a push has, is marked as read.
 */
export const openLink =
  (link: string | null): AppThunk<void> =>
  (dispatch) => {
    if (!isAppRoute(link)) return router.navigate("/inbox");

    const params = new URLSearchParams(link.split("?")[1]);
    const accountId = params.get("accountId");
    const notificationId = params.get("notificationId");
    if (accountId) dispatch(accountSelected(accountId));
    if (notificationId) {
      void dispatch(api.endpoints.markNotificationRead.initiate({ notificationId }));
    }
    router.navigate(link);
  };
