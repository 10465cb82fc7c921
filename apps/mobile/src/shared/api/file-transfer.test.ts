import { HttpResponse } from "msw";

import { launchStore } from "../../../test/launch-store";
import { API_URL, buildRefusal, mockApi } from "../../../test/server";
import { shareFile, uploadFile } from "./file-transfer";

const upload = {
  path: "/documents",
  fileUri: "file:///order.pdf",
  mimeType: "application/pdf",
  fields: { docType: "other" },
  idempotencyKey: "key-1",
};
const download = { path: "/receipt", fileName: "receipt.pdf", mimeType: "application/pdf" };

afterEach(() => jest.useRealTimers());

test("an upload carries the token and the key, and returns the parsed response", async () => {
  const { store, adapters } = await launchStore();
  adapters.fileUploader.upload.mockResolvedValue({ status: 201, body: '{"id":"document-1"}' });

  const result = await store.dispatch(uploadFile(upload));

  const { url, headers } = adapters.fileUploader.upload.mock.calls[0]![0];
  expect(result).toEqual({ data: { id: "document-1" } });
  expect(url).toBe(`${API_URL}/documents`);
  expect(headers).toMatchObject({ Authorization: "Bearer token-1", "Idempotency-Key": "key-1" });
  expect(headers).not.toHaveProperty("Content-Type");
});

test("an upload times out 15 seconds after its last progress", async () => {
  const { store, adapters } = await launchStore();
  adapters.fileUploader.upload.mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  jest.useFakeTimers();

  const result = store.dispatch(uploadFile(upload));
  await jest.advanceTimersByTimeAsync(14_000);
  const { onProgress, signal } = adapters.fileUploader.upload.mock.calls[0]![0];
  onProgress(0.5);
  await jest.advanceTimersByTimeAsync(14_000);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await result).toEqual({ error: { kind: "timeout" } });
});

test("a downloaded file is handed to the share sheet", async () => {
  mockApi("GET /receipt", () => new HttpResponse(new Uint8Array([37, 80])));
  const { store, adapters } = await launchStore();

  await store.dispatch(shareFile(download));

  expect([...adapters.fileSharing.share.mock.calls[0]![0].content]).toEqual([37, 80]);
});

test("a refused download returns the server's message and shares nothing", async () => {
  mockApi("GET /receipt", buildRefusal(404, "not_found", "We could not find that."));
  const { store, adapters } = await launchStore();

  const { error } = await store.dispatch(shareFile(download));

  expect(error).toMatchObject({ message: "We could not find that." });
  expect(adapters.fileSharing.share).not.toHaveBeenCalled();
});
