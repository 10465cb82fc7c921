import { act, waitFor } from "@testing-library/react-native";

import { api } from "@/shared/api/generated";

import { renderAppHook } from "../../../test/render-app";
import { buildNetworkFailure, buildRefusal, mockApi } from "../../../test/server";
import { useOutbox } from "./use-outbox";

async function renderOutbox() {
  const app = await renderAppHook(() => useOutbox(api.endpoints.createNote));
  const enqueueNote = (body: string, replaceKey?: string) =>
    act(async () => {
      const args = { "Idempotency-Key": `key-${body}`, noteCreate: { accountId: "1", body } };
      app.result.current.enqueue(args, { replaceKey });
    });
  const waitUntilEmpty = () =>
    waitFor(() => expect(app.result.current.items).toEqual([]), { timeout: 10_000 });
  return { ...app, enqueueNote, waitUntilEmpty };
}

function getKeys(requests: { headers: Headers }[]) {
  return requests.map(({ headers }) => headers.get("Idempotency-Key"));
}

test("items queued offline are sent in order on reconnect", async () => {
  const requests = mockApi("POST /notes");
  const { adapters, enqueueNote, waitUntilEmpty } = await renderOutbox();
  adapters.network.setOnline(false);
  await enqueueNote("first");
  await enqueueNote("second");

  adapters.network.setOnline(true);

  await waitUntilEmpty();
  expect(getKeys(requests)).toEqual(["key-first", "key-second"]);
});

test("a queued item is sent after a restart", async () => {
  const requests = mockApi("POST /notes");
  const firstRun = await renderOutbox();
  firstRun.adapters.network.setOnline(false);
  await firstRun.enqueueNote("first");
  await firstRun.flushStorage();
  const laterRequests = mockApi("POST /notes");

  await (await renderOutbox()).waitUntilEmpty();

  expect(getKeys([...requests, ...laterRequests])).toEqual(["key-first"]);
});

test("an item whose response is lost is resent with the same key, ahead of later items", async () => {
  const requests = mockApi("POST /notes", () => (requests.length > 1 ? {} : buildNetworkFailure()));
  const { enqueueNote, waitUntilEmpty } = await renderOutbox();

  await enqueueNote("first");
  await enqueueNote("second");

  await waitUntilEmpty();
  expect(getKeys(requests)).toEqual(["key-first", "key-first", "key-second"]);
});

test("a refused item stays with its reason and does not hold up the next", async () => {
  const requests = mockApi("POST /notes", () =>
    requests.length > 1 ? {} : buildRefusal(422, "too_long", "Too long."),
  );
  const { result, enqueueNote } = await renderOutbox();

  await enqueueNote("first");
  await enqueueNote("second");

  await waitFor(() =>
    expect(result.current.items).toMatchObject([{ refusal: { message: "Too long." } }]),
  );
  expect(getKeys(requests)).toEqual(["key-first", "key-second"]);
});

test("an item supersedes the unsent one with the same replaceKey", async () => {
  const { result, adapters, enqueueNote } = await renderOutbox();
  adapters.network.setOnline(false);

  await enqueueNote("first", "form");
  await enqueueNote("second", "form");

  expect(result.current.items).toMatchObject([{ args: { noteCreate: { body: "second" } } }]);
});
