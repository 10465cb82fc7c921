import { screen, userEvent } from "@testing-library/react-native";
import { type ComponentProps, useState } from "react";

import type { SlotRead } from "@/shared/api/generated";

import { buildCenter } from "../../../../test/centers-factories";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { buildSlot } from "../../../../test/visit-factories";
import { SlotPicker } from "./slot-picker";

jest.mock("@/shared/lib/use-current-minute", () => ({
  useCurrentMinute: () => Date.parse("2027-01-10T18:00:00Z"),
}));

type PickerOptions = Partial<ComponentProps<typeof SlotPicker>>;

const THURSDAY_SLOT = buildSlot({ id: "thursday", startsAt: "2027-01-14T15:30:00Z" });
const FRIDAY_SLOT = buildSlot({ id: "friday", startsAt: "2027-01-15T17:00:00Z" });

function ControlledPicker(options: PickerOptions) {
  const [slotId, setSlotId] = useState(options.slotId);
  return <SlotPicker center={buildCenter()} {...options} slotId={slotId} onChange={setSlotId} />;
}

async function renderPicker(slots: SlotRead[], options: PickerOptions = {}) {
  mockApi("GET /centers/:id/slots", buildPage(slots));
  await renderApp(<ControlledPicker {...options} />);
}

test("a Los Angeles evening slot is listed on the center's day, not the UTC day", async () => {
  const center = buildCenter({ timeZone: "America/Los_Angeles" });
  await renderPicker([buildSlot({ startsAt: "2027-01-15T03:30:00Z" })], { center });

  expect(await screen.findByRole("radio", { name: "Thursday, January 14" })).toBeChecked();
  expect(screen.getByRole("radio", { name: /7:30\sPM/ })).toBeEnabled();
  expect(screen.getByText(/Pacific Time/)).toBeOnTheScreen();
});

test("a taken slot is shown but disabled", async () => {
  await renderPicker([{ ...THURSDAY_SLOT, booked: 1, isAvailable: false }]);

  expect(await screen.findByRole("radio", { name: /9:30\sAM/ })).toBeDisabled();
});

test("the picker opens on the first day with a free slot", async () => {
  await renderPicker([{ ...THURSDAY_SLOT, isAvailable: false }, FRIDAY_SLOT]);

  expect(await screen.findByRole("radio", { name: "Friday, January 15" })).toBeChecked();
});

test("turning to another day clears the selected time", async () => {
  await renderPicker([THURSDAY_SLOT, FRIDAY_SLOT], { slotId: "friday" });

  await userEvent.press(await screen.findByRole("radio", { name: "Thursday, January 14" }));
  await userEvent.press(screen.getByRole("radio", { name: "Friday, January 15" }));

  expect(screen.getByRole("radio", { name: /11:00\sAM/ })).not.toBeChecked();
});

test("only a day after the lockout date carries a warning", async () => {
  await renderPicker([THURSDAY_SLOT, FRIDAY_SLOT], { lockoutOn: "2027-01-14" });

  await userEvent.press(await screen.findByRole("radio", { name: /after your lockout date/ }));

  expect(screen.getByText("This is after your lockout date")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /January 15/ })).toBeChecked();
});

test("a center without slots offers its phone number", async () => {
  await renderPicker([]);

  expect(await screen.findByRole("button", { name: "(214) 555-0160" })).toBeOnTheScreen();
});
