import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { FinderScreen } from "@/features/centers";
import { startSession } from "@/shared/store/session-thunks";

import { buildCenter } from "../../test/centers-factories";
import { buildHome } from "../../test/home-factories";
import { TEST_SESSION } from "../../test/launch-store";
import { renderApp } from "../../test/render-app";
import { buildNetworkFailure, buildPage, mockApi } from "../../test/server";

const Linking = jest.requireMock<typeof import("expo-linking")>("expo-linking");

async function launchSignedOut(route: string) {
  jest.spyOn(Linking, "getLinkingURL").mockReturnValue(`milepost:/${route}`);
  const { store } = await renderApp(route, { session: null });
  return { signIn: () => act(() => store.dispatch(startSession(TEST_SESSION))) };
}

beforeEach(() => {
  mockApi("GET /home", buildHome());
  mockApi("GET /notes", buildPage([]));
  mockApi("GET /centers", buildPage([buildCenter({ name: "Uptown" })]));
});

afterEach(() => jest.spyOn(Linking, "getLinkingURL").mockReturnValue(null));

test("a launch with no cache requests Home once", async () => {
  const requests = mockApi("GET /home", buildHome());

  await renderApp("/");

  await screen.findByRole("button", { name: "Pay" });
  expect(requests).toHaveLength(1);
});

test("a warm launch draws Home while its request is still unanswered", async () => {
  const { adapters } = await renderApp("/");
  await screen.findByRole("button", { name: "Pay" });
  await waitFor(
    async () => expect(await AsyncStorage.getItem("user.user-1.queryCache")).not.toBeNull(),
    { timeout: 10_000 },
  );
  screen.unmount();
  let releaseResponse = () => {};
  const response = new Promise<object>((resolve) => (releaseResponse = () => resolve(buildHome())));
  mockApi("GET /home", () => response);

  await renderApp("/", { adapters });

  expect(await screen.findByRole("button", { name: "Pay" })).toBeOnTheScreen();
  screen.unmount();
  releaseResponse();
});

test("a link that launched a signed-out app opens after sign-in", async () => {
  const { signIn } = await launchSignedOut("/notes?accountId=account-1");
  expect(screen).toHavePathname("/welcome");

  await signIn();

  await waitFor(() => expect(screen).toHavePathname("/notes"));
  expect(screen).toHaveSearchParams({ accountId: "account-1" });
});

test("a link that arrived on Welcome opens after sign-in", async () => {
  const addEventListener = jest.spyOn(Linking, "addEventListener");
  const { signIn } = await launchSignedOut("/welcome");
  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls) listener({ url: "milepost://notes" });
  });

  await signIn();

  await waitFor(() => expect(screen).toHavePathname("/notes"));
});

test("a link to a guest screen is not opened again after sign-in", async () => {
  const { signIn } = await launchSignedOut("/sign-in");

  await signIn();

  await waitFor(() => expect(screen).toHavePathname("/home"));
});

test("a guest who restarts with no connection sees the stored centers", async () => {
  const { adapters, flushStorage } = await renderApp(<FinderScreen />, { session: null });
  await screen.findByText(/Uptown/);
  await flushStorage();
  screen.unmount();
  mockApi("GET /centers", buildNetworkFailure);

  await renderApp(<FinderScreen />, { adapters, session: null });

  expect(await screen.findByText(/Uptown/)).toBeOnTheScreen();
});
