import { openFinder } from "../support/centers";
import { expect, test } from "../support/fixtures";

test(
  "with location denied, a ZIP code lists centers by distance",
  { tag: "@acceptance-11" },
  async ({ app, page, t }) => {
    await openFinder(app, page, t);
    await expect(page.getByText(/^Location is off/)).toBeVisible();

    await page.getByLabel("ZIP code").fill("07837");

    await expect(page.getByText("Nearest to Glasser, NJ")).toBeVisible();
    const cardTitles = page.getByText(/^\d+ · /);
    await expect(cardTitles.nth(0)).toHaveText("1 · Rockaway");
    await expect(cardTitles.nth(1)).toHaveText("2 · Newark");
    const distances = (await page.getByText(/^[\d,.]+ mi$/).allTextContents()).map((text) =>
      parseFloat(text.replace(",", "")),
    );
    expect(distances[0]).toBeCloseTo(18, 0);
    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  },
);

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 41.88, longitude: -87.63 } });

  test("the nearest center comes first", async ({ app, page, t }) => {
    await openFinder(app, page, t);

    await expect(page.getByText("1 · West Loop")).toBeVisible();
  });

  test("dragging the map moves its pins", async ({ app, page, t }) => {
    await openFinder(app, page, t);
    const pin = page.getByRole("button", { name: "Map pin 1, West Loop" });
    const getPinX = async () => (await pin.boundingBox())?.x ?? NaN;
    await expect(pin).toBeVisible();
    const initialX = await getPinX();

    await page.mouse.move(100, 400);
    await page.mouse.down();
    await page.mouse.move(40, 400, { steps: 30 });
    await page.mouse.up();

    await expect.poll(getPinX).toBeCloseTo(initialX - 58, -1);
  });

  test("zooming out clusters the pins, and pressing the cluster separates them", async ({
    app,
    page,
    t,
  }) => {
    await openFinder(app, page, t);
    const pin = page.getByRole("button", { name: "Map pin 1, West Loop" });
    await expect(pin).toBeVisible();

    await page.getByRole("button", { name: "Zoom out" }).click({ clickCount: 4, delay: 100 });
    await expect(pin).toBeHidden();
    await page.getByRole("button", { name: "2 centers here. Zoom in." }).click();

    await expect(pin).toBeVisible();
  });
});
