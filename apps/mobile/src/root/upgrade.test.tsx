import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { fakeEncryption } from "../../test/fakes/encryption";
import { launchStore, TEST_SESSION } from "../../test/launch-store";
import { renderApp } from "../../test/render-app";
import { mockApi, server } from "../../test/server";
import storedRecords from "../../test/stored-data/1.0.0.json";

// `storedRecords` is what release 1.0.0 wrote at this time. It must never be edited.
const STORED_AT = new Date("2027-01-11T02:07:00Z");

beforeEach(async () => {
  jest.spyOn(Date, "now").mockReturnValue(STORED_AT.getTime());
  server.use(http.all("*", () => HttpResponse.error()));
  for (const [name, record] of Object.entries(storedRecords)) {
    const ciphertext = await fakeEncryption.encrypt(JSON.stringify(record));
    await AsyncStorage.setItem(`user.${TEST_SESSION.userId}.${name}`, ciphertext);
  }
});

test.each([
  ["/home", "$120.00"],
  ["/unlock-code", "4827 1093"],
  ["/payments", /4242/],
  ["/balance", "Calibration visit"],
  ["/autopay", /4242/],
  ["/documents", /The policy dates are cut off/],
  ["/profile", "Jordan Sample"],
  ["/notes", "Repair is done."],
])("%s draws what release 1.0.0 stored, with no connection", async (route, expectedText) => {
  await renderApp(route);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test("a note typed in release 1.0.0 is still in the composer", async () => {
  await renderApp("/notes");

  expect(await screen.findByDisplayValue("Still typing")).toBeOnTheScreen();
});

test("a note queued by release 1.0.0 is sent with its original key", async () => {
  const requests = mockApi("POST /notes", {});

  await launchStore();

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.headers.get("Idempotency-Key")).toBe("a8f42d05-1120-4884-b0b2-e122be832585");
});
