import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";
import getPort from "get-port";
import which from "which";

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "../..");
// The headless shell opens a page in half the CPU time, since it draws no browser window.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];
const SERVER_STARTUP_TIMEOUT_MS = 180_000;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
    process.exit(1);
  }
  return executablePath;
}

/** Worker processes load this file again, so the chosen URL is passed on in `variableName`. */
async function allocateUrl(variableName: string): Promise<URL> {
  process.env[variableName] ??= `http://127.0.0.1:${await getPort()}`;
  return new URL(process.env[variableName]);
}

const appUrl = await allocateUrl("E2E_APP_URL");
const apiUrl = await allocateUrl("E2E_API_URL");
const gatewayUrl = await allocateUrl("E2E_GATEWAY_URL");

export const baseConfig = {
  outputDir: path.join(REPOSITORY_ROOT, "test-results"),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: appUrl.origin,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    timezoneId: "America/Chicago",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: "API",
      command: "poetry -C apps/api run python -m dev --ephemeral",
      cwd: REPOSITORY_ROOT,
      env: { API_PORT: apiUrl.port, FAKE_GATEWAY_PORT: gatewayUrl.port },
      url: `${apiUrl.origin}/health`,
      timeout: SERVER_STARTUP_TIMEOUT_MS,
      // The server drops its database on SIGTERM; Playwright's default is SIGKILL.
      gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
    {
      name: "App",
      command: `sirv apps/mobile/dev/dist --single --quiet --host 127.0.0.1 --port ${appUrl.port}`,
      cwd: REPOSITORY_ROOT,
      url: appUrl.origin,
      timeout: SERVER_STARTUP_TIMEOUT_MS,
    },
  ],
} satisfies PlaywrightTestConfig;
