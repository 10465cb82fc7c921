import AsyncStorage from "@react-native-async-storage/async-storage";

import { fakeEncryption } from "../../../test/fakes/encryption";
import { createFakeAdapters } from "../../../test/fakes/fake-adapters";
import { launchStore } from "../../../test/launch-store";
import { sendIdempotently } from "./idempotency";

const TIMEOUT = { error: { kind: "timeout" } };

function buildRefusalResult(status: number) {
  return { error: { kind: "refusal", status, code: "refused", message: "Refused." } };
}

/** Launches the app, sends one payment that ends in `result`, and returns the key it used. */
async function launchAndSend(result: object): Promise<string> {
  const { store, flushStorage } = await launchStore();
  const request = jest.fn(async (_key: string) => result);
  await store.dispatch(sendIdempotently("payment", request));
  await flushStorage();
  return request.mock.calls[0]![0];
}

afterEach(() => jest.useRealTimers());

test.each([
  ["a timeout", TIMEOUT],
  ["a server error", buildRefusalResult(500)],
  ["a rate limit", buildRefusalResult(429)],
])("the key is reused after %s and a restart", async (_name, result) => {
  expect(await launchAndSend(result)).toBe(await launchAndSend(result));
});

test.each([
  ["a success", { data: {} }],
  ["a refusal", buildRefusalResult(422)],
])("the key is replaced after %s", async (_name, result) => {
  expect(await launchAndSend(result)).not.toBe(await launchAndSend(result));
});

test("a key from the day before is not reused", async () => {
  const firstKey = await launchAndSend(TIMEOUT);

  jest.useFakeTimers({ now: Date.now() + 25 * 60 * 60 * 1000, advanceTimers: true });

  expect(await launchAndSend(TIMEOUT)).not.toBe(firstKey);
});

test("the key is in storage before the request leaves", async () => {
  const { store } = await launchStore();

  const { data: storageKeys } = await store.dispatch(
    sendIdempotently("payment", async () => ({ data: await AsyncStorage.getAllKeys() })),
  );

  expect(storageKeys).toContain("user.user-1.idempotencyKeys");
});

test("nothing is sent if the key cannot be stored", async () => {
  const encryption = { ...fakeEncryption, encrypt: () => Promise.reject(new Error("Locked.")) };
  const { store } = await launchStore({ adapters: { ...createFakeAdapters(), encryption } });
  const request = jest.fn();

  const { error } = await store.dispatch(sendIdempotently("payment", request));

  expect(error).toEqual({ kind: "unexpected" });
  expect(request).not.toHaveBeenCalled();
});
