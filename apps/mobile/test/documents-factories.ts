import type { ChecklistItem, DocumentRead } from "@/shared/api/generated";

import { createFakeAdapters, type FakeAdapters } from "./fakes/fake-adapters";
import type { FakeFile } from "./fakes/files";

export const MEGABYTE = 1024 * 1024;
export const PICKED_URI = "file:///cache/picked";
export const PDF_FILE: FakeFile = { sizeBytes: MEGABYTE, header: "%PDF-1.7" };

export function buildDocument(overrides: Partial<DocumentRead> = {}): DocumentRead {
  return {
    id: "document-1",
    accountId: "account-1",
    docType: "court_order",
    title: "Court order",
    reference: "7K3M-9QXA",
    mime: "application/pdf",
    sizeBytes: MEGABYTE,
    status: "uploaded",
    rejectReason: null,
    isReplaced: false,
    uploadedAt: "2027-01-10T18:00:00Z",
    reviewedAt: null,
    ...overrides,
  };
}

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    docType: "court_order",
    title: "Court order",
    hint: null,
    isRequired: true,
    isProvided: false,
    document: null,
    ...overrides,
  };
}

/** Adapters whose picker returns `file` and whose uploads succeed. */
export function createAdaptersWithPick(file: FakeFile = PDF_FILE): FakeAdapters {
  const adapters = createFakeAdapters();
  adapters.uploadFiles.disk.set(PICKED_URI, file);
  adapters.filePicker.pick.mockResolvedValue({ status: "picked", uri: PICKED_URI });
  adapters.fileUploader.upload.mockResolvedValue({
    status: 201,
    body: JSON.stringify(buildDocument()),
  });
  return adapters;
}
