import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test as baseTest } from "./fixtures";

export type GalleryOptions = { colorSchemes: ("light" | "dark")[] };

type CaptureOptions = {
  /** Enlarges the viewport until the screen's scrolling content fits in one image. */
  fullHeight?: boolean;
};

type GalleryFixtures = { capture: (name: string, options?: CaptureOptions) => Promise<void> };

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const MAX_EXTRA_HEIGHT = 2_000;
// Reanimated drives transitions from JavaScript, where Playwright cannot fast-forward them.
const TRANSITION_DURATION_MS = 400;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
// A phone has no document title, and it scrolls by touch or screen reader without keyboard focus.
const BROWSER_ONLY_RULES = ["document-title", "scrollable-region-focusable"];

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll("div")]
        .filter((element) => ["auto", "scroll"].includes(getComputedStyle(element).overflowY))
        .filter((element) => !element.closest("[aria-hidden=true]"))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html}`),
  );
}

export const test = baseTest.extend<GalleryOptions & GalleryFixtures>({
  colorSchemes: [["light"], { option: true }],

  capture: async ({ page, viewport, colorSchemes }, use, testInfo) => {
    const featureName = path.basename(testInfo.file, ".gallery.ts");

    await use(async (name, { fullHeight = false } = {}) => {
      // A back office form navigates some time after its click, which would abort the screenshot.
      await expect(page.locator("form[aria-busy]")).toHaveCount(0);
      await page.waitForLoadState();
      const { width, height } = viewport!;
      if (fullHeight) {
        const extraHeight = Math.min(await measureScrollOverflow(page), MAX_EXTRA_HEIGHT);
        await page.setViewportSize({ width, height: height + extraHeight });
      }

      for (const colorScheme of colorSchemes) {
        const fileName = `${name}.${testInfo.project.name}-${colorScheme}.png`;
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, featureName, fileName) });
        expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
      }

      await page.emulateMedia({ colorScheme: "light" });
      await page.setViewportSize({ width, height });
    });
  },
});

export { expect };
