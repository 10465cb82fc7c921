import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { DraftRead } from "@/shared/api/generated";
import { draftSaved } from "@/shared/store/drafts-slice";

import { buildCenter } from "../../../../test/centers-factories";
import { buildAccount } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, buildRefusal, mockApi } from "../../../../test/server";
import { buildSlot, buildVisit } from "../../../../test/visit-factories";
import { EnrollmentScreen } from "./enrollment-screen";

const DETAILS = {
  legalName: "Jordan Sample",
  dob: "1990-01-01",
  addressLine: "100 Example St",
  city: "Dallas",
  region: "TX",
  postcode: "75201",
  licenceNumber: "40910263",
  caseNumber: null,
};

function mockEnrollment(overrides: Partial<DraftRead>) {
  const draft = {
    accountId: "draft-1",
    programType: "interlock",
    centerId: "center-1",
    center: buildCenter(),
    slotId: "slot-1",
    reminders: { reminderChannels: ["sms"], reminderLeads: [24] },
    missingItems: [],
    ...overrides,
  };
  mockApi("GET /enrollment", { draft, details: DETAILS, isIdentityLocked: false });
}

beforeEach(() => {
  mockApi("GET /me", { id: "user-1", email: null, phone: "+12145550110" });
  mockApi("GET /centers/:centerId/slots", buildPage([buildSlot()]));
  mockApi("PUT /enrollment/progress");
  for (const path of ["/fees", "/forms", "/documents/checklist", "/training"] as const) {
    mockApi(`GET ${path}`, buildPage([]));
  }
});

test("the date of birth is sent as typed, with no time zone", async () => {
  mockEnrollment({ step: "details" });
  mockApi("GET /centers", buildPage([]));
  const requests = mockApi("PUT /enrollment/details");
  await renderApp(<EnrollmentScreen />);

  await press("Continue");

  await screen.findByText("Nearest to Dallas, TX");
  expect(requests[0]?.body).toMatchObject({ dob: "1990-01-01" });
});

test("the ZIP code fills the city and state", async () => {
  mockEnrollment({ step: "details" });
  await renderApp(<EnrollmentScreen />);
  const zipCodeField = await screen.findByLabelText("ZIP code");

  await userEvent.paste(zipCodeField, "07837");

  await waitFor(() => expect(screen.getByLabelText("State")).toHaveDisplayValue("NJ"));
});

test("typed details survive a restart", async () => {
  mockEnrollment({ step: "details" });
  const { adapters } = await renderApp(<EnrollmentScreen />);
  await userEvent.paste(await screen.findByLabelText("Case number (optional)"), "CR-27-104");

  await renderApp(<EnrollmentScreen />, { adapters });

  expect(await screen.findByDisplayValue("CR-27-104")).toBeVisible();
});

test("a step that never reached the server is resumed after a restart", async () => {
  mockEnrollment({ step: "forms" });
  mockApi("PUT /enrollment/progress", buildNetworkFailure());
  const { adapters } = await renderApp(<EnrollmentScreen />);
  await press("Continue");
  await screen.findByText("Add your documents");

  await renderApp(<EnrollmentScreen />, { adapters });

  expect(await screen.findByText("Add your documents")).toBeVisible();
});

test("Review names a missing document and blocks the submission", async () => {
  mockEnrollment({ step: "review", missingItems: [{ step: "documents", label: "Court order" }] });

  await renderApp(<EnrollmentScreen />);

  expect(await screen.findByText("Missing: Court order")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Submit/ })).toBeDisabled();
});

test("Review opens the first step that lacks something", async () => {
  mockEnrollment({ step: "review", missingItems: [{ step: "documents", label: "Court order" }] });
  await renderApp(<EnrollmentScreen />);
  await screen.findByText("Missing: Court order");
  await waitFor(() => expect(screen.queryByText("Choose an open time")).toBeNull());

  await press("Add what's missing");

  expect(await screen.findByText("Add your documents")).toBeVisible();
});

test("a step opened from Review returns to Review", async () => {
  mockEnrollment({ step: "review" });
  await renderApp(<EnrollmentScreen />);

  await press(/^Reminders/);
  await press("Save and review");

  expect(await screen.findByText("Review and submit")).toBeVisible();
});

test("a slot lost at submission returns to the slot step with the reason", async () => {
  mockEnrollment({ step: "review" });
  mockApi("POST /enrollment", () => {
    mockApi("GET /centers/:centerId/slots", buildPage([buildSlot({ isAvailable: false })]));
    return buildRefusal(409, "slot_just_taken", "That time was just taken.");
  });
  await renderApp(<EnrollmentScreen />);

  await press(/^Submit/);

  expect(await screen.findByText("That time was just taken.")).toBeVisible();
  expect(screen.getByText("Step 4 of 9")).toBeVisible();
});

describe("with a form draft, typed details and a refused step on the phone", () => {
  async function renderReviewWithLocalInput() {
    mockEnrollment({ step: "training" });
    mockApi("PUT /enrollment/progress", buildRefusal(422, "invalid_input", "Check it."));
    const { store } = await renderApp(<EnrollmentScreen />);
    act(() => {
      store.dispatch(draftSaved({ key: "form:draft-1:form-1", value: { employer: "Sample" } }));
      store.dispatch(draftSaved({ key: "enrollment-details", value: {} }));
    });
    await press("Continue");
    await waitFor(() => expect(store.getState().outbox[0]?.refusal).toBeDefined());
    return store;
  }

  test("discarding leaves nothing unsent", async () => {
    mockApi("DELETE /enrollment");
    const store = await renderReviewWithLocalInput();

    await press("Leave enrollment");
    await press("Discard this enrollment");
    await press("Discard");

    await screen.findByText("Enrollment discarded");
    expect([store.getState().drafts, store.getState().outbox]).toEqual([{}, []]);
  });

  test("submitting leaves nothing unsent", async () => {
    const account = buildAccount({ id: "draft-1" });
    mockApi("POST /enrollment", { account, appointment: buildVisit() });
    const store = await renderReviewWithLocalInput();

    await press(/^Submit/);

    await screen.findByText("You're enrolled");
    expect([store.getState().drafts, store.getState().outbox]).toEqual([{}, []]);
  });
});

test("proving a phone long after sign-in asks for the password, then moves on", async () => {
  mockEnrollment({ step: "details" });
  mockApi("GET /me", { id: "user-1", email: "jordan@example.com", phone: null, hasPassword: true });
  mockApi("GET /centers", buildPage([]));
  mockApi("PUT /enrollment/details");
  mockApi("POST /auth/code/request");
  const proofs = mockApi("POST /auth/reauthenticate");
  mockApi("PUT /me/contact", () =>
    proofs.length > 0 ? {} : buildRefusal(403, "reauthentication_required", "Confirm it is you."),
  );
  await renderApp(<EnrollmentScreen />);
  await userEvent.paste(await screen.findByLabelText("Mobile number"), "2145550110");
  await press("Continue");
  await userEvent.paste(await screen.findByLabelText("6-digit code"), "123456");

  await userEvent.paste(await screen.findByLabelText("Current password"), "quiet harbor lantern");
  await press("Continue");

  await screen.findByText("Nearest to Dallas, TX");
  expect(screen.getByText("Step 3 of 9")).toBeVisible();
});
