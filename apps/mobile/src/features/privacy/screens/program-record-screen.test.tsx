import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAccount } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { ProgramRecordScreen } from "./program-record-screen";

const SHARE = "Share or save PDF";

async function renderRecordScreen() {
  const requests = mockApi("GET /program-record", () => new Response("%PDF"));
  const { adapters } = await renderApp(<ProgramRecordScreen />);

  async function shareRecord() {
    await press(SHARE);
    await waitFor(() => expect(adapters.fileSharing.share).toHaveBeenCalled());
    return Object.fromEntries(requests[0]!.url.searchParams);
  }
  return { adapters, requests, shareRecord };
}

test("by default the record covers the whole program without notes", async () => {
  const { shareRecord } = await renderRecordScreen();

  expect(await shareRecord()).toEqual({
    accountId: "account-1",
    includeNotes: "false",
    language: "en",
  });
});

test("the chosen account, dates and language are requested", async () => {
  mockApi(
    "GET /accounts",
    buildPage([buildAccount(), buildAccount({ id: "account-2", programType: "mobile" })]),
  );
  const { shareRecord } = await renderRecordScreen();

  await press(/Mobile breath test/, "radio");
  await press("Choose dates", "radio");
  await userEvent.paste(screen.getByLabelText("From"), "03012026");
  await userEvent.paste(screen.getByLabelText("To"), "03312026");
  await press("Español", "radio");

  expect(await shareRecord()).toMatchObject({
    accountId: "account-2",
    startsOn: "2026-03-01",
    endsOn: "2026-03-31",
    language: "es",
  });
});

test("a missing start date is refused before any request", async () => {
  const { requests } = await renderRecordScreen();

  await press("Choose dates", "radio");
  await press(SHARE);

  expect(await screen.findByText("Enter a date as MM/DD/YYYY.")).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

test("sharing is disabled offline, with the reason", async () => {
  const { adapters } = await renderRecordScreen();
  const button = await screen.findByRole("button", { name: SHARE });

  await act(async () => adapters.network.setOnline(false));

  expect(button).toBeDisabled();
  expect(screen.getByText("You're offline. Connect to do this.")).toBeOnTheScreen();
});
