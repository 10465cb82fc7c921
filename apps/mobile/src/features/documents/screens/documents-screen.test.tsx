import { screen } from "@testing-library/react-native";

import {
  buildChecklistItem,
  buildDocument,
  createAdaptersWithPick,
} from "../../../../test/documents-factories";
import { buildHome } from "../../../../test/home-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { DocumentsScreen } from "./documents-screen";

const rejectedDocument = buildDocument({
  id: "rejected-1",
  status: "rejected",
  rejectReason: "Page 2 is missing.",
});

beforeEach(() => {
  mockApi("GET /home", { ...buildHome(), inbox: { unreadCount: 0, alerts: [] } });
  mockApi("GET /documents/checklist", buildPage([buildChecklistItem()]));
  mockApi("GET /documents", buildPage([]));
});

test("a replacement names the rejected document", async () => {
  mockApi("GET /documents", buildPage([rejectedDocument]));
  const { adapters } = await renderApp(<DocumentsScreen />, { adapters: createAdaptersWithPick() });
  expect(await screen.findByText("Page 2 is missing.")).toBeOnTheScreen();

  await press("Replace");
  await press("Choose a file");
  await press("Upload");

  await screen.findByText(/Uploaded. Reference/);
  expect(adapters.fileUploader.upload.mock.calls[0]?.[0].fields.replacesId).toBe("rejected-1");
});

test("a rejection that is older than the loaded page still shows", async () => {
  mockApi(
    "GET /documents/checklist",
    buildPage([buildChecklistItem({ document: rejectedDocument })]),
  );

  await renderApp(<DocumentsScreen />);

  expect(await screen.findByText("Court order was not accepted")).toBeOnTheScreen();
});

test("a document of no published type is sent as other", async () => {
  const { adapters } = await renderApp(<DocumentsScreen />, { adapters: createAdaptersWithPick() });

  await press("Add a document");
  await press("Other document");
  await press("Choose a file");
  await press("Upload");

  await screen.findByText(/Uploaded. Reference/);
  expect(adapters.fileUploader.upload.mock.calls[0]?.[0].fields.docType).toBe("other");
});

test("a user without an account is led to enrollment", async () => {
  mockApi("GET /accounts", buildPage([]));
  await renderApp(<DocumentsScreen />);

  await press("Become a client");

  expect(screen).toHavePathname("/enroll");
});
