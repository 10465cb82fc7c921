import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { deviceBiometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [SecurityLevel.SECRET, { success: true }, "confirmed"],
  [SecurityLevel.SECRET, { success: false, error: "lockout" }, "refused"],
  [SecurityLevel.NONE, { success: false, error: "not_enrolled" }, "unavailable"],
] as const)("security level %d with result %j is %s", async (level, result, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await deviceBiometrics.authenticate("Open")).toBe(expected);
});
