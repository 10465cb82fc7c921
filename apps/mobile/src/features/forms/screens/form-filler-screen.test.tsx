import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { FakeAdapters } from "../../../../test/fakes/fake-adapters";
import { buildField, buildForm } from "../../../../test/form-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, buildRefusal, mockApi } from "../../../../test/server";
import { FormFillerScreen } from "./form-filler-screen";

const ALL_FIELDS = [
  buildField("dob", "date", "Date of birth"),
  buildField("phone", "phone", "Phone"),
  buildField("year", "number", "Year"),
  buildField("ignition", "choice", "Ignition"),
  buildField("agrees", "checkbox", "I agree"),
  buildField("signature", "signature", "Signature"),
];

async function renderForm(form = buildForm(), adapters?: FakeAdapters) {
  mockApi("GET /forms", buildPage([form]));
  const app = await renderApp(<FormFillerScreen />, {
    adapters,
    params: { accountId: "account-1", seriesId: "series-1" },
  });
  await screen.findByText(form.title);
  return app;
}

beforeEach(() => {
  mockApi("PUT /forms/:id/draft");
});

test("a prefilled date is shown as MM/DD/YYYY", async () => {
  await renderForm(buildForm({ fields: ALL_FIELDS, answers: { dob: "1990-01-01" } }));

  expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("01/01/1990");
});

test.each(["choice", "checkbox"] as const)("the hint of a %s field is shown", async (type) => {
  const field = { ...buildField("answer", type, "Answer"), hint: "Ask your officer." };

  await renderForm(buildForm({ fields: [field] }));

  expect(screen.getByText("Ask your officer.")).toBeOnTheScreen();
});

test("a submitted form that can be corrected says that it was sent", async () => {
  await renderForm(buildForm({ status: "submitted", submittedAt: "2027-01-10T18:00:00Z" }));

  expect(screen.getByText(/You sent this form on Jan 10, 2027/)).toBeOnTheScreen();
});

test("offline, submitting is disabled", async () => {
  const { adapters } = await renderForm();

  act(() => adapters.network.setOnline(false));

  expect(screen.getByRole("button", { name: "Sign and submit" })).toBeDisabled();
});

test("prefilled and entered answers are submitted in their wire format", async () => {
  const answers = { dob: "1990-01-01", phone: "+12145550142" };
  const requests = mockApi("POST /forms/form-1/submit", buildForm({ status: "submitted" }));
  await renderForm(buildForm({ fields: ALL_FIELDS, answers }));

  await userEvent.paste(screen.getByLabelText("Year"), "2018");
  await press("Push button", "radio");
  await press("I agree", "checkbox");
  await userEvent.paste(screen.getByLabelText("Signature"), "José O’Neil");
  await press("Sign and submit");

  await screen.findByText("Form sent");
  expect(requests[0]?.body).toEqual({
    accountId: "account-1",
    answers: {
      ...answers,
      year: "2018",
      ignition: "button",
      agrees: true,
      signature: "José O’Neil",
    },
  });
});

test("each invalid answer shows its cause before anything is sent", async () => {
  const answers = { dob: "02/30/1990", phone: "555", year: "soon" };
  await renderForm(buildForm({ fields: ALL_FIELDS, answers }));

  await press("Sign and submit");

  for (const message of [
    "Enter a date as MM/DD/YYYY.",
    "Enter a 10-digit US phone number.",
    "Enter a number.",
    "Choose one of the options.",
    "Check this box to continue.",
    "Fill in this field.",
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test("the server's field error shows and the answer stays", async () => {
  const fields = { "answers.signature": "This is not in the expected format." };
  mockApi("POST /forms/form-1/submit", buildRefusal(422, "invalid_input", "Check.", fields));
  await renderForm(buildForm({ answers: { signature: "Jo" } }));

  await press("Sign and submit");

  expect(await screen.findByText(fields["answers.signature"])).toBeOnTheScreen();
  expect(screen.getByLabelText("Signature")).toHaveDisplayValue("Jo");
});

test("answers typed offline survive a restart and reach the server later", async () => {
  const requests = mockApi("PUT /forms/form-1/draft");
  const { adapters, store } = await renderForm();
  act(() => adapters.network.setOnline(false));
  await userEvent.type(screen.getByLabelText("Signature"), "Jo");
  screen.unmount();
  await store.dispatch((_dispatch, _getState, { userStorage }) => userStorage.flush());

  await renderForm(buildForm(), adapters);
  act(() => adapters.network.setOnline(true));

  expect(screen.getByLabelText("Signature")).toHaveDisplayValue("Jo");
  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([
      { accountId: "account-1", answers: { signature: "Jo" } },
    ]),
  );
});

test("a final submission is shown without inputs", async () => {
  await renderForm(
    buildForm({
      isEditable: false,
      status: "submitted",
      submittedAt: "2027-01-10T18:00:00Z",
      answers: { signature: "Jordan Sample" },
    }),
  );

  expect(screen.getByText("Jordan Sample")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Signature")).toBeNull();
});
