import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildAutopay, buildCard } from "../../../../test/billing-factories";
import { buildAccount } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { AutopayScreen } from "./autopay-screen";

const enabledAutopay = buildAutopay({
  enabled: true,
  methodId: "card-1",
  dayOfMonth: 15,
  nextRunOn: "2027-01-15",
  nextAmountCents: 12_000,
});

async function flipSwitch(autopay = buildAutopay()) {
  mockApi("GET /autopay", autopay);
  const requests = mockApi("PUT /autopay", autopay);
  await renderApp(<AutopayScreen />);
  const control = await screen.findByRole("switch", { name: "Autopay" });
  await act(async () => fireEvent(control, "valueChange", !autopay.enabled));
  return requests;
}

beforeEach(() => {
  mockApi("GET /payment-methods", buildPage([buildCard()]));
});

test("turning it on sends the card, the day and the limit", async () => {
  const requests = await flipSwitch();

  await press(/Day 1 of each month/);
  await press("28", "radio");
  await userEvent.paste(screen.getByLabelText("Monthly limit"), "200");
  await press("I agree to the authorization", "checkbox");
  await press("Turn on autopay");

  await screen.findByText(/We sent you a copy/);
  expect(requests[0]?.body).toEqual({
    accountId: "account-1",
    enabled: true,
    methodId: "card-1",
    dayOfMonth: 28,
    limitCents: 20_000,
  });
});

test("it is not turned on without the authorization", async () => {
  const requests = await flipSwitch();

  await press("Turn on autopay");

  expect(await screen.findByText("Check the box to authorize autopay.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("a limit above the maximum names the maximum", async () => {
  await flipSwitch();

  await userEvent.paste(screen.getByLabelText("Monthly limit"), "5000.01");
  await press("Turn on autopay");

  expect(await screen.findByText("The maximum is $5,000.00.")).toBeOnTheScreen();
});

test("turning it off asks first", async () => {
  const requests = await flipSwitch(enabledAutopay);
  expect(requests).toEqual([]);

  await press("Turn off");

  await screen.findByText("Autopay is off");
  expect(requests[0]?.body).toMatchObject({ enabled: false });
});

test("it shows the next run's date and amount", async () => {
  mockApi("GET /autopay", enabledAutopay);

  await renderApp(<AutopayScreen />);

  expect(await screen.findByText("January 15, 2027")).toBeOnTheScreen();
  expect(screen.getByText(/About \$120\.00/)).toBeOnTheScreen();
});

test("the form shows the date of the first run before the client agrees", async () => {
  mockApi("GET /autopay", buildAutopay({ earliestRunOn: "2027-01-11" }));
  await renderApp(<AutopayScreen />);

  await press("Set up autopay");

  expect(await screen.findByText("Next: Feb 1")).toBeOnTheScreen();
});

test("a run that comes after the due date warns the client to pay", async () => {
  const account = buildAccount({ balanceCents: 12_000, nextDueDate: "2027-01-14" });
  mockApi("GET /accounts", buildPage([account]));
  mockApi("GET /autopay", enabledAutopay);

  await renderApp(<AutopayScreen />);

  expect(await screen.findByText(/Pay the \$120\.00 due Jan 14 yourself/)).toBeOnTheScreen();
});
