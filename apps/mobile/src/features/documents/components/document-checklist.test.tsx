import { act, screen, waitFor } from "@testing-library/react-native";

import { signOut } from "@/shared/store/session-thunks";

import {
  buildChecklistItem,
  buildDocument,
  createAdaptersWithPick,
  MEGABYTE,
  PDF_FILE,
  PICKED_URI,
} from "../../../../test/documents-factories";
import type { FakeAdapters } from "../../../../test/fakes/fake-adapters";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { useUploadResumption } from "../lib/use-upload-resumption";
import { DocumentChecklist } from "./document-checklist";

const SUCCESS_MESSAGE = "Uploaded. Reference 7K3M-9QXA";

function ClientApp() {
  useUploadResumption();
  return <DocumentChecklist accountId="account-1" />;
}

function renderChecklist(adapters: FakeAdapters) {
  return renderApp(<ClientApp />, { adapters });
}

async function chooseSource(source = "Choose a file") {
  await press(/Court order/);
  await press(source);
}

async function startUpload(adapters: FakeAdapters) {
  const app = await renderChecklist(adapters);
  await chooseSource();
  await press("Upload");
  await waitFor(() => expect(adapters.fileUploader.upload).toHaveBeenCalled());
  return app;
}

function listSentKeys({ fileUploader }: FakeAdapters) {
  return fileUploader.upload.mock.calls.map(([{ headers }]) => headers["Idempotency-Key"]);
}

beforeEach(() => {
  mockApi("GET /documents/checklist", buildPage([buildChecklistItem()]));
});

afterEach(() => jest.useRealTimers());

test("a confirmed upload shows its reference", async () => {
  await startUpload(createAdaptersWithPick());

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test("an upload names its account and document type", async () => {
  const adapters = createAdaptersWithPick();

  await startUpload(adapters);

  await screen.findByText(SUCCESS_MESSAGE);
  expect(adapters.fileUploader.upload.mock.calls[0]?.[0].fields).toEqual({
    accountId: "account-1",
    docType: "court_order",
  });
});

test.each([
  ["PDF", PDF_FILE],
  ["photo", { sizeBytes: MEGABYTE, header: "\xff\xd8\xff" }],
])("a confirmed upload of a %s leaves no file on the phone", async (_kind, file) => {
  const adapters = createAdaptersWithPick(file);

  await startUpload(adapters);

  await screen.findByText(SUCCESS_MESSAGE);
  expect(adapters.uploadFiles.disk.size).toBe(0);
});

test("the preview of a PDF shows its file name", async () => {
  const adapters = createAdaptersWithPick();
  adapters.filePicker.pick.mockResolvedValue({ status: "picked", uri: PICKED_URI, name: "a.pdf" });
  await renderChecklist(adapters);

  await chooseSource();

  expect(await screen.findByText("a.pdf")).toBeOnTheScreen();
});

test("a HEIC photo that the phone cannot decode is previewed by its type and size", async () => {
  const adapters = createAdaptersWithPick({ sizeBytes: MEGABYTE, header: "\0\0\0\x18ftypheic" });
  adapters.filePicker.resizePhoto.mockRejectedValue(new Error("Cannot decode"));
  await renderChecklist(adapters);

  await chooseSource("Choose a photo");

  expect(await screen.findByText("Photo · 1.0 MB")).toBeOnTheScreen();
});

test("an upload shows its progress", async () => {
  const adapters = createAdaptersWithPick();
  let finishUpload: () => void = () => undefined;
  adapters.fileUploader.upload.mockImplementation(({ onProgress }) => {
    onProgress(0.64);
    return new Promise((resolve) => {
      finishUpload = () => resolve({ status: 201, body: JSON.stringify(buildDocument()) });
    });
  });

  await startUpload(adapters);

  expect(await screen.findByText("64%")).toBeOnTheScreen();
  finishUpload();
  await screen.findByText(SUCCESS_MESSAGE);
});

test("a 12 MB PDF gets the size message, measured from the file itself", async () => {
  const adapters = createAdaptersWithPick({ ...PDF_FILE, sizeBytes: 12 * MEGABYTE });
  await renderChecklist(adapters);

  await chooseSource();

  expect(await screen.findByText(/That file is over 10 MB/)).toBeOnTheScreen();
  expect(adapters.fileUploader.upload).not.toHaveBeenCalled();
});

test("a denied camera offers the file picker instead", async () => {
  const adapters = createAdaptersWithPick();
  adapters.filePicker.pick.mockResolvedValueOnce({ status: "denied" });
  await renderChecklist(adapters);

  await chooseSource("Take a photo");

  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
});

test("a retry repeats the idempotency key of the failed attempt", async () => {
  const adapters = createAdaptersWithPick();
  adapters.fileUploader.upload.mockRejectedValueOnce(new Error("Connection reset"));
  await startUpload(adapters);

  await press("Retry");

  await screen.findByText(SUCCESS_MESSAGE);
  const [firstKey] = listSentKeys(adapters);
  expect(listSentKeys(adapters)).toEqual([expect.any(String), firstKey]);
});

test("a failed upload is announced, since its row may be on another screen", async () => {
  const adapters = createAdaptersWithPick();
  adapters.fileUploader.upload.mockRejectedValue(new Error("Connection reset"));

  await startUpload(adapters);

  expect(await screen.findByText(/Court order wasn't sent/)).toBeOnTheScreen();
});

test("a failed upload is retried without a tap", async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
  });
  const adapters = createAdaptersWithPick();
  adapters.fileUploader.upload.mockRejectedValueOnce(new Error("Connection reset"));
  await startUpload(adapters);
  await screen.findByText("The connection dropped");

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  await waitFor(() => expect(adapters.fileUploader.upload).toHaveBeenCalledTimes(2));
});

test("a saved file that cannot be opened can be retried", async () => {
  const adapters = createAdaptersWithPick();
  jest.spyOn(adapters.uploadFiles, "open").mockRejectedValueOnce(new Error("No space left"));
  await renderChecklist(adapters);
  await chooseSource();
  await press("Upload");

  await press("Retry");

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test("an unconfirmed upload resumes after a restart with the same key", async () => {
  const adapters = createAdaptersWithPick();
  adapters.fileUploader.upload.mockRejectedValueOnce(new Error("Connection reset"));
  await startUpload(adapters);
  await screen.findByText("The connection dropped");
  screen.unmount();

  await renderChecklist(adapters);

  await screen.findByText(SUCCESS_MESSAGE);
  const [firstKey] = listSentKeys(adapters);
  expect(listSentKeys(adapters)).toEqual([expect.any(String), firstKey]);
});

test("a photo taken while Android ended the app is offered after the restart", async () => {
  const adapters = createAdaptersWithPick({ sizeBytes: MEGABYTE, header: "\xff\xd8\xff" });
  adapters.filePicker.pick.mockReturnValue(new Promise(() => undefined));
  await renderChecklist(adapters);
  await chooseSource("Take a photo");
  await waitFor(() => expect(adapters.filePicker.pick).toHaveBeenCalled());
  screen.unmount();
  adapters.filePicker.recoverPick.mockResolvedValue({ status: "picked", uri: PICKED_URI });

  await renderChecklist(adapters);
  await press("Upload");

  await screen.findByText(SUCCESS_MESSAGE);
  expect(adapters.fileUploader.upload.mock.calls[0]?.[0].fields.docType).toBe("court_order");
});

test("a file that the server refuses shows the reason and is not retried", async () => {
  const adapters = createAdaptersWithPick();
  const refusal = { code: "password_protected", message: "That PDF needs a password." };
  adapters.fileUploader.upload.mockResolvedValue({ status: 422, body: JSON.stringify(refusal) });

  await startUpload(adapters);

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Choose another" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

describe("after a 404", () => {
  async function uploadWithNotFound() {
    const adapters = createAdaptersWithPick();
    const body = JSON.stringify({ code: "not_found", message: "We could not find that." });
    adapters.fileUploader.upload.mockResolvedValue({ status: 404, body });
    await startUpload(adapters);
    await screen.findByText(/Court order wasn't sent/);
    return adapters;
  }

  test("an upload to an account that no longer exists is dropped", async () => {
    mockApi("GET /accounts", buildPage([]));

    const adapters = await uploadWithNotFound();

    expect(adapters.uploadFiles.disk.size).toBe(0);
  });

  test("an upload to an existing account stays listed with the reason", async () => {
    await uploadWithNotFound();

    expect(screen.getByText("We could not find that.")).toBeOnTheScreen();
  });
});

test("offline, uploading is disabled with the reason", async () => {
  const { adapters } = await renderChecklist(createAdaptersWithPick());
  await screen.findByText("Court order");

  act(() => adapters.network.setOnline(false));

  expect(await screen.findByText("Offline · uploads need a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Court order/ })).toBeDisabled();
});

test("signing out deletes unsent files", async () => {
  mockApi("POST /auth/sign-out");
  const adapters = createAdaptersWithPick();
  adapters.fileUploader.upload.mockRejectedValue(new Error("Connection reset"));
  const { store } = await startUpload(adapters);

  await act(() => store.dispatch(signOut()));

  expect(adapters.uploadFiles.disk.size).toBe(0);
});
