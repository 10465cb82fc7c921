import { test as baseTest, expect } from "@playwright/test";

import { App } from "./app";
import { Network } from "./network";
import { Server } from "./server";
import { createTranslate, type Translate } from "./translate";

type Fixtures = { app: App; network: Network; server: Server; t: Translate };

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));

    await use(page);

    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },
  app: ({ page, t }, use) => use(new App(page, t)),
  network: ({ page }, use) => use(new Network(page)),
  server: ({ request }, use) => use(new Server(request)),
  t: async ({ locale }, use) => use(await createTranslate(locale)),
});

export { expect };
