import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { PushPermission } from "@/shared/adapters/push-gateway";

import { createFakeAdapters } from "../../../../test/fakes/fake-adapters";
import { buildHome } from "../../../../test/home-factories";
import { renderApp } from "../../../../test/render-app";
import { mockApi } from "../../../../test/server";
import { InboxBell } from "../components/inbox-bell";
import { PushPrompt } from "../components/push-prompt";
import { usePushNotifications } from "./use-push-notifications";

function PushHost() {
  usePushNotifications();
  return (
    <>
      <InboxBell />
      <PushPrompt isShownWhenDenied />
    </>
  );
}

async function renderHost(permission: PushPermission) {
  const adapters = createFakeAdapters();
  adapters.pushGateway.state.permission = permission;
  const homeRequests = mockApi("GET /home", {
    ...buildHome(),
    inbox: { unreadCount: 0, alerts: [] },
  });
  const registrations = mockApi("PUT /push-device");
  const { store } = await renderApp(<PushHost />, { adapters });
  await waitFor(() => expect(homeRequests).toHaveLength(1));
  return { gateway: adapters.pushGateway, registrations, store };
}

test("a launch with permission registers the device", async () => {
  const { registrations } = await renderHost("granted");

  await waitFor(() => expect(registrations[0]?.body).toMatchObject({ token: "push-token-1" }));
});

test("permission is requested only after the client taps the prompt", async () => {
  const { gateway, registrations } = await renderHost("undetermined");
  const button = await screen.findByText("Turn on notifications");
  expect(gateway.register).not.toHaveBeenCalled();

  await userEvent.press(button);

  await waitFor(() => expect(registrations).toHaveLength(1));
  expect(screen.queryByText("Turn on notifications")).toBeNull();
});

test("a denial registers nothing and points to the phone's settings", async () => {
  const { gateway, registrations } = await renderHost("undetermined");
  gateway.state.isPromptAccepted = false;

  await userEvent.press(await screen.findByText("Turn on notifications"));

  expect(await screen.findByText("Open phone settings")).toBeOnTheScreen();
  expect(registrations).toHaveLength(0);
});

test("a push refreshes the unread count", async () => {
  const { gateway } = await renderHost("granted");
  mockApi("GET /home", { ...buildHome(), inbox: { unreadCount: 2, alerts: [] } });

  gateway.deliverMessage("/payments");

  expect(await screen.findByLabelText("Inbox, 2 unread")).toBeOnTheScreen();
});

test.each([
  ["/receipts/payment-1", "/receipts/payment-1"],
  [null, "/inbox"],
  ["https://example.com", "/inbox"],
  ["//example.com", "/inbox"],
])("tapping a push with link %s opens %s", async (link, expectedPathname) => {
  const { gateway } = await renderHost("denied");

  gateway.openMessage(link);

  expect(screen).toHavePathname(expectedPathname);
});

test("tapping a push marks its inbox item as read", async () => {
  const requests = mockApi("POST /notifications/item-1/read", {});
  const { gateway } = await renderHost("denied");

  gateway.openMessage("/profile?notificationId=item-1");

  await waitFor(() => expect(requests).toHaveLength(1));
});

test("tapping a push selects the account that it is about", async () => {
  const { gateway, store } = await renderHost("denied");

  gateway.openMessage("/documents?accountId=account-2");

  expect(store.getState().selectedAccountId).toBe("account-2");
});
