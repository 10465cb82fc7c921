import "react-native-gesture-handler/jestSetup";
import "expo-router/testing-library";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildAccount, buildUser } from "./factories";
import { buildPage, mockApi, server } from "./server";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-video", () => jest.requireActual("./fakes/expo-video"));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));

beforeEach(async () => {
  await AsyncStorage.clear();
  server.resetHandlers();
  mockApi("GET /accounts", buildPage([buildAccount()]));
  mockApi("GET /me", buildUser());
});

afterAll(() => server.close());
