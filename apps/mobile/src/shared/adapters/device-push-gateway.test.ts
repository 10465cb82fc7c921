import * as Notifications from "expo-notifications";

import { createDevicePushGateway } from "./device-push-gateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: "ios", data: "native-token" }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const gateway = createDevicePushGateway((channelId) => `Name of ${channelId}`);

beforeEach(() => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false } as never);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("permission %j is %s", async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await gateway.getPermission()).toBe(expectedPermission);
});

test.each([
  [true, "native-token"],
  [false, null],
])("registering with granted=%s resolves to %s", async (granted, expectedToken) => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted } as never);

  expect(await gateway.register()).toBe(expectedToken);
});

test("emergencies have their own Android channel of high importance", async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);

  await gateway.register();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith("emergency", {
    name: "Name of emergency",
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test("the push that launched the app is reported and cleared", () => {
  const content = { title: "Title", body: "Body", data: { link: "/visits" } };
  const response = { notification: { request: { content } } };
  notifications.getLastNotificationResponse.mockReturnValue(response as never);
  const listener = jest.fn();

  gateway.onOpen(listener);

  expect(listener.mock.calls).toEqual([[{ title: "Title", body: "Body", link: "/visits" }]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
