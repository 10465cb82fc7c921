import "react-native-gesture-handler/jestSetup";
import "expo-router/testing-library";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { buildAccount, buildUser } from "./factories";
import { buildPage, mockApi, server } from "./server";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("./fakes/bottom-sheet").fakeBottomSheet,
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// gluestack reads React Native's deprecated SafeAreaView when it loads.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const { default: warnOnce } = jest.requireActual("react-native/Libraries/Utilities/warnOnce");
  return {
    __esModule: true,
    default: (key: string, message: string) =>
      key !== "safe-area-view-deprecated" && warnOnce(key, message),
  };
});
jest.mock("expo-video", () => jest.requireActual("./fakes/expo-video"));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

// The preset ends a native animation on a timer, outside `act`; gluestack's toast sets state then.
NativeModules.NativeAnimatedModule.startAnimatingNode = (
  _animationId: number,
  _nodeTag: number,
  _config: unknown,
  onEnd: (result: { finished: boolean }) => void,
) => onEnd({ finished: true });

// The default of one second expires on a busy machine before a screen's first render.
configure({ asyncUtilTimeout: 5000 });

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));

beforeEach(async () => {
  await AsyncStorage.clear();
  server.resetHandlers();
  mockApi("GET /accounts", buildPage([buildAccount()]));
  mockApi("GET /me", buildUser());
});

afterAll(() => server.close());
