import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { NoteCreate, NoteRead } from "@/shared/api/generated";

import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, buildRefusal, mockApi } from "../../../../test/server";
import * as thread from "../lib/thread";
import { NotesScreen } from "./notes-screen";

/** Stores one note per idempotency key, as the server does. */
function mockNotesApi({ lostResponseCount = 0 } = {}) {
  const notes: NoteRead[] = [];
  mockApi("GET /notes", () => buildPage([...notes].reverse()));
  const requests = mockApi("POST /notes", ({ body, headers }) => {
    const key = headers.get("Idempotency-Key") ?? "";
    const note = notes.find(({ id }) => id === key) ?? {
      ...(body as NoteCreate),
      id: key,
      idempotencyKey: key,
      author: "client",
      createdAt: "2027-01-04T15:12:00Z",
    };
    if (!notes.includes(note)) notes.push(note);
    return requests.length <= lostResponseCount ? buildNetworkFailure() : note;
  });
  return { notes, requests };
}

async function renderNotes() {
  const app = await renderApp(<NotesScreen />);
  await screen.findByText("No notes yet");
  return app;
}

function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText("Write a note"), text);
}

async function sendNote(text: string) {
  typeNote(text);
  await userEvent.press(screen.getByRole("button", { name: "Send" }));
}

test("notes written offline are queued, then sent in order", async () => {
  const { notes } = mockNotesApi();
  const { adapters } = await renderNotes();
  act(() => adapters.network.setOnline(false));
  await sendNote(" First ");
  await sendNote("Second");
  expect(screen.getAllByText("Queued")).toHaveLength(2);

  act(() => adapters.network.setOnline(true));

  await waitFor(() => expect(notes.map(({ body }) => body)).toEqual(["First", "Second"]));
  await waitFor(() => expect(screen.queryByText(/Queued|Sending/)).toBeNull());
});

test("a note whose response is lost ends as one note and an empty queue", async () => {
  const { notes, requests } = mockNotesApi({ lostResponseCount: 1 });
  const { store } = await renderNotes();

  await sendNote("Repair is done.");

  await waitFor(() => expect(store.getState().outbox).toEqual([]), { timeout: 10_000 });
  expect([requests.length, notes.length]).toEqual([2, 1]);
  expect(screen.getAllByText("Repair is done.")).toHaveLength(1);
});

test("a refused note shows the reason and moves to the composer to edit", async () => {
  mockNotesApi();
  mockApi("POST /notes", buildRefusal(422, "invalid_input", "Check what you entered."));
  await renderNotes();
  await sendNote("Refused text");
  expect(await screen.findByText("Check what you entered.")).toBeOnTheScreen();
  typeNote("Later text");

  await userEvent.press(screen.getByRole("button", { name: "Edit" }));

  expect(screen.getByLabelText("Write a note")).toHaveDisplayValue("Refused text Later text");
  expect(screen.queryByText("Not sent")).toBeNull();
});

test.each([
  ["only spaces", " \n ", true],
  ["1,000 emoji", "🚗".repeat(1000), false],
  ["1,001 letters", "a".repeat(1001), true],
])("with %s, Send has the expected disabled state", async (_name, text, disabled) => {
  mockNotesApi();
  await renderNotes();

  typeNote(text);

  expect(screen.getByRole("button", { name: "Send", disabled })).toBeOnTheScreen();
});

test("text over the limit is kept, with the count to remove", async () => {
  mockNotesApi();
  await renderNotes();

  typeNote("a".repeat(1003));

  expect(screen.getByText("Remove 3 characters to send.")).toBeOnTheScreen();
});

test("typing does not render the thread", async () => {
  mockNotesApi();
  await renderNotes();
  const buildThread = jest.spyOn(thread, "buildThread");

  typeNote("Repair");

  expect(buildThread).not.toHaveBeenCalled();
});

test("a link to an account that is not the client's offers no composer", async () => {
  await renderApp(<NotesScreen />, { params: { accountId: "unlinked-account" } });

  expect(await screen.findByText("This account isn't in your app")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a note")).toBeNull();
});
