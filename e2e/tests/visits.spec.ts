import type { Locator, Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";

function getTime(page: Page, time: string): Locator {
  return page.getByRole("radio", { name: new RegExp(`^${time}\\s[AP]M$`) });
}

async function bookTime(page: Page, time: string): Promise<void> {
  await getTime(page, time).click();
  await page.getByRole("button", { name: /^(Book|Move to) .* at / }).click();
}

test("a taken slot is greyed out", { tag: "@acceptance-3" }, async ({ app, page, server }) => {
  const client = await server.createScenario("visits");
  await app.openSignedIn(client, `/book-visit?accountId=${client.accountId}`);

  await getTime(page, "8:00").click({ force: true });

  await expect(getTime(page, "8:00")).toBeDisabled();
  await expect(getTime(page, "8:00")).not.toBeChecked();
  await expect(page.getByRole("button", { name: "Pick a time" })).toBeDisabled();
});

test(
  "cancelling 20 hours before a visit is refused with the center's phone number",
  { tag: "@acceptance-4" },
  async ({ app, page, server }) => {
    const client = await server.createScenario("visits", { hoursUntilVisit: 20 });
    await app.openSignedIn(client, "/visits");

    await page.getByRole("button", { name: "Cancel visit" }).click();

    await expect(page.getByText("can't be canceled in the app")).toBeVisible();
    await expect(page.getByRole("button", { name: "Call (214) 555-0150" })).toBeVisible();
    await page.reload();
    await expect(page.getByText("Booked", { exact: true })).toBeVisible();
  },
);

test("rescheduling moves the visit and confirms by email", async ({ app, page, server }) => {
  const client = await server.createScenario("visits", { hoursUntilVisit: 100 });
  await app.openSignedIn(client, "/visits");

  await page.getByRole("button", { name: "Reschedule" }).click();
  await bookTime(page, "2:00");
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("Rescheduled", { exact: true })).toBeVisible();
  await expect(page.getByText(/at 2:00\sPM\sC[SD]T/)).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await server.getMessages(client.email)))
    .toContain("Your visit is now on");
});

test("a client cancels a visit and books again", async ({ app, page, server }) => {
  const client = await server.createScenario("visits", { hoursUntilVisit: 100 });
  await app.openSignedIn(client, "/visits");

  await page.getByRole("button", { name: "Cancel visit" }).click();
  await page.getByRole("button", { name: "Yes, cancel it" }).click();
  await page.getByRole("button", { name: "Book calibration" }).click();
  await bookTime(page, "11:00");
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("Booked", { exact: true })).toBeVisible();
  await expect(page.getByText("Canceled", { exact: true })).toBeVisible();
});

test("reminder changes are saved", async ({ app, page, server }) => {
  const client = await server.createScenario("visits", { hoursUntilVisit: 100 });
  await app.openSignedIn(client, "/visits");

  await page.getByRole("button", { name: "Reminders" }).click();
  await page.getByRole("switch", { name: "Text" }).click();
  await page.getByRole("checkbox", { name: "24 hours before" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();

  await expect(page.getByText("Email, Text · 2 hours before")).toBeVisible();
});

test("a client books at another center", async ({ app, page, server }) => {
  const client = await server.createScenario("visits");
  await app.openSignedIn(client, `/book-visit?accountId=${client.accountId}`);

  await page.getByRole("button", { name: "Change" }).click();
  await page.getByRole("textbox").fill("80210");
  await page.getByRole("radio", { name: /South Broadway/ }).click();
  await page.getByRole("button", { name: "Continue with South Broadway" }).click();
  await page
    .getByRole("radio", { name: /[AP]M$/, disabled: false })
    .first()
    .click();
  await page.getByRole("button", { name: /^Book .* at .*\sM[SD]T/ }).click();

  await expect(page.getByText("You're booked")).toBeVisible();
});

test.describe("on a phone set to UTC", () => {
  test.use({ timezoneId: "UTC" });

  test("a Los Angeles slot at 19:30 is on the center's day", async ({ app, page, server }) => {
    type Ids = { centerId: string; slotDate: string };
    const client = await server.createScenario<Ids>("evening-slot");
    const expectedDay = new Intl.DateTimeFormat("en-US", {
      weekday: "long",
      month: "long",
      day: "numeric",
      timeZone: "UTC",
    }).format(Date.parse(client.slotDate));

    await app.openSignedIn(client, `/book-visit?centerId=${client.centerId}`);

    await expect(page.getByRole("radio", { name: expectedDay, exact: true })).toBeChecked();
    await expect(getTime(page, "7:30")).toHaveAccessibleName(/PM$/);
  });
});
