import { setItemAsync } from "expo-secure-store";

import { deviceSecureStore } from "./secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  setItemAsync: jest.fn(),
}));

test("a secret is kept out of backups", async () => {
  await deviceSecureStore.setItem("sessionToken", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("sessionToken", "secret", {
    keychainAccessible: "this-device-only",
  });
});
