import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

import { expect, type Page } from "@playwright/test";

import { App } from "./app";
import { test as baseTest } from "./fixtures";
import { Server } from "./server";

type ProductionUrls = { apiUrl: string; gatewayUrl: string; staffSetupUrl: string };
type Fixtures = { production: ProductionUrls; staffPage: Page };

const RUN_PYTHON = ["-C", path.resolve(__dirname, "../../apps/api"), "run", "python"];
const STARTUP_TIMEOUT_MS = 180_000;

async function readFirstLine(input: Readable): Promise<string | undefined> {
  for await (const line of createInterface({ input })) return line;
  return undefined;
}

/** Returns the code that an authenticator app shows now for `secret`. */
export function generateTotpCode(secret: string): string {
  const script = "import pyotp, sys; print(pyotp.TOTP(sys.argv[1]).now())";
  return execFileSync("poetry", [...RUN_PYTHON, "-c", script, secret], { encoding: "utf8" }).trim();
}

/** `app` and `server` use a production server of the test's own, with an empty database. */
export const test = baseTest.extend<Fixtures>({
  // The production server sends no CORS headers, since a phone needs none.
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, args: ["--disable-web-security"] }),
    { scope: "worker" },
  ],
  production: [
    async ({ request }, use, testInfo) => {
      const child = spawn("poetry", [...RUN_PYTHON, "-m", "dev.production_commands"]);
      const exitPromise = once(child, "exit");
      let log = "";
      child.stderr.on("data", (chunk) => (log += chunk));
      try {
        const line = await readFirstLine(child.stdout);
        expect(line, `dev.production_commands exited:\n${log}`).toBeDefined();
        const urls: ProductionUrls = JSON.parse(line!);
        await expect(async () =>
          expect(await request.get(`${urls.apiUrl}/health`)).toBeOK(),
        ).toPass();
        await use(urls);
      } finally {
        child.kill();
        await exitPromise;
        await testInfo.attach("server.log", { body: log });
      }
    },
    { timeout: STARTUP_TIMEOUT_MS },
  ],
  app: ({ page, production, t }, use) => use(new App(page, t, production)),
  server: ({ production, request }, use) => use(new Server(request, production)),
  // Staff get a desktop browser with its ordinary same-origin policy.
  staffPage: async ({ launchOptions, playwright, production }, use) => {
    const browser = await playwright.chromium.launch({ ...launchOptions, args: [] });
    const viewport = { width: 1280, height: 800 };
    await use(await browser.newPage({ baseURL: production.apiUrl, viewport, isMobile: false }));
    await browser.close();
  },
});
