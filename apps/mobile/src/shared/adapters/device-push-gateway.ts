import * as Notifications from "expo-notifications";

import { showSystemScreen } from "@/shared/lib/system-screens";

import type { PushGateway, PushMessage } from "./push-gateway";

/** The ids of the Android channels. The message gateway names one in each push. */
type ChannelId = "default" | "emergency";

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  const link = content.data?.link;
  return {
    title: content.title ?? "",
    body: content.body ?? "",
    link: typeof link === "string" ? link : null,
  };
}

/** Registration runs on each return to the foreground, so it suspends the app lock only to ask. */
async function requestPermission(): Promise<boolean> {
  if ((await Notifications.getPermissionsAsync()).granted) return true;
  return (await showSystemScreen(() => Notifications.requestPermissionsAsync())).granted;
}

export function createDevicePushGateway(getChannelName: (id: ChannelId) => string): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },

    async register() {
      // Android shows its prompt only once a channel exists. On iOS these calls do nothing.
      await Notifications.setNotificationChannelAsync("default", {
        name: getChannelName("default"),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.setNotificationChannelAsync("emergency", {
        name: getChannelName("emergency"),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const isGranted = await requestPermission();
      return isGranted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        listener(toPushMessage(notification));
      });
      return () => subscription.remove();
    },

    onOpen(listener) {
      function reportResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(toPushMessage(response.notification));
      }

      reportResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      return () => subscription.remove();
    },
  };
}
