import { getNetworkStateAsync } from "expo-network";

import { deviceNetwork } from "./network";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])("the network state %j is online: %p", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceNetwork.getIsOnline()).toBe(expected);
});
