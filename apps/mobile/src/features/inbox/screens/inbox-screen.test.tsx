import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { api, type InboxItem } from "@/shared/api/generated";

import { buildHome } from "../../../../test/home-factories";
import { buildAlert, buildNotification } from "../../../../test/inbox-factories";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, mockApi } from "../../../../test/server";
import { InboxItemScreen } from "./inbox-item-screen";
import { InboxScreen } from "./inbox-screen";

function mockInbox(items: InboxItem[]) {
  mockApi("GET /notifications", buildPage(items));
  mockApi("GET /home", { ...buildHome(), inbox: { unreadCount: items.length, alerts: [] } });
}

test("a notification opens its screen and is marked read", async () => {
  mockInbox([buildNotification()]);
  const requests = mockApi("POST /notifications/:id/read");
  await renderApp(<InboxScreen />);

  await userEvent.press(await screen.findByText("Payment received"));

  expect(screen).toHavePathname("/payments");
  await waitFor(() => expect(requests[0]?.params.id).toBe("notification-1"));
});

test("opening an unread notification refetches what mounted screens show", async () => {
  mockInbox([buildNotification({ link: "/inbox" })]);
  mockApi("POST /notifications/:id/read");
  const accountRequests = mockApi("GET /accounts", buildPage([]));
  const { store } = await renderApp(<InboxScreen />);
  await store.dispatch(api.endpoints.listAccounts.initiate());

  await userEvent.press(await screen.findByText("Payment received"));

  await waitFor(() => expect(accountRequests).toHaveLength(2));
});

test("a notification of several paragraphs lists the first and opens its detail", async () => {
  mockInbox([buildNotification({ body: "We received $120.00.\n\nConfirmation: A1" })]);
  await renderApp(<InboxScreen />);

  await userEvent.press(await screen.findByText("We received $120.00."));

  expect(screen).toHavePathname("/inbox/notification-1");
});

test("a notification's detail leads to its link", async () => {
  mockApi("GET /notifications/:id", buildNotification({ isUnread: false }));
  await renderApp(<InboxItemScreen />, { params: { itemId: "notification-1" } });

  await userEvent.press(await screen.findByRole("button", { name: "View details" }));

  expect(screen).toHavePathname("/payments");
});

test("an alert opens its detail", async () => {
  mockInbox([buildAlert()]);
  await renderApp(<InboxScreen />);

  await userEvent.press(await screen.findByText("Centers closed today"));

  expect(screen).toHavePathname("/inbox/alert-1");
});

test("marking all read clears the dots before the server answers", async () => {
  mockInbox([buildNotification(), buildAlert()]);
  let sendResponse: (body: object) => void = () => undefined;
  const response = new Promise<object>((resolve) => (sendResponse = resolve));
  mockApi("POST /notifications/read", () => response);
  await renderApp(<InboxScreen />);
  expect(await screen.findAllByLabelText("Unread")).toHaveLength(2);

  await userEvent.press(await screen.findByText("Mark all read"));

  expect(screen.queryByLabelText("Unread")).toBeNull();
  mockInbox([]);
  sendResponse({});
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test("a failure to mark all read is shown and undone", async () => {
  mockInbox([buildNotification()]);
  mockApi("POST /notifications/read", buildNetworkFailure());
  await renderApp(<InboxScreen />);

  await userEvent.press(await screen.findByText("Mark all read"));

  expect(await screen.findByText(/can't reach Milepost/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Unread")).toBeOnTheScreen();
});

test("the detail shows an alert and marks it read", async () => {
  mockApi("GET /notifications/:id", buildAlert());
  const requests = mockApi("POST /notifications/:id/read");

  await renderApp(<InboxItemScreen />, { params: { itemId: "alert-1" } });

  expect(await screen.findByText("Ice storm. Visits move at no charge.")).toBeOnTheScreen();
  await waitFor(() => expect(requests).toHaveLength(1));
});
