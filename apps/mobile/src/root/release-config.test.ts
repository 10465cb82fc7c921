import { parseReleaseConfig } from "./release-config";

const settings = { apiUrl: "https://api.example.com/", helpPhone: "(800) 555-0100" };

test("valid settings are normalized", () => {
  expect(parseReleaseConfig(settings)).toEqual({
    apiUrl: "https://api.example.com",
    helpPhone: "+18005550100",
  });
});

test.each(["http://api.example.com", "api.example.com", undefined])(
  "the API address %p is refused",
  (apiUrl) => {
    expect(() => parseReleaseConfig({ ...settings, apiUrl })).toThrow("EXPO_PUBLIC_API_URL");
  },
);

test("a missing help phone is refused", () => {
  expect(() => parseReleaseConfig({ apiUrl: settings.apiUrl })).toThrow("EXPO_PUBLIC_HELP_PHONE");
});
