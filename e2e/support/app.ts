import { expect, type Page } from "@playwright/test";

import { APP_URL, DEV_SERVER_URLS } from "./server-urls";
import type { Translate } from "./translate";

type AgeSignal = "adult" | "minor" | "unknown";

const CACHE_POLL_INTERVAL_MS = 1000;

/** Launches the dev entry, which reads its `dev.*` settings from localStorage. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly t: Translate,
    private readonly urls = DEV_SERVER_URLS,
  ) {}

  /** Opens a fresh install whose phone reports `ageSignal`. */
  openSignedOut(path = "/", ageSignal: AgeSignal = "adult"): Promise<void> {
    return this.launch(path, { "dev.ageSignal": ageSignal });
  }

  /** Opens a fresh install past the age gate, with the scenario's session. */
  openSignedIn({ token }: { token: string }, path = "/home"): Promise<void> {
    return this.launch(path, { "dev.ageSignal": "adult", "dev.sessionToken": token });
  }

  /** Signs in as a client does, starting from the Welcome screen. */
  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    const { page, t } = this;
    await page.getByRole("button", { name: t("auth:welcome.signIn"), exact: true }).click();
    await page.getByLabel(t("auth:fields.email"), { exact: true }).fill(email);
    await page.getByLabel(t("auth:fields.password"), { exact: true }).fill(password);
    await page.getByRole("button", { name: t("auth:signIn.submit"), exact: true }).click();
  }

  /** The app saves its cache shortly after each response; a relaunch before that finds less. */
  async waitForSavedCache(): Promise<void> {
    let previousCache: string | undefined;
    const isCacheUnchanged = async () => {
      const cache = await this.page.evaluate(
        () => Object.entries<string>(localStorage).find(([key]) => key.includes("queryCache"))?.[1],
      );
      const isUnchanged = cache !== undefined && cache === previousCache;
      previousCache = cache;
      return isUnchanged;
    };
    await expect.poll(isCacheUnchanged, { intervals: [CACHE_POLL_INTERVAL_MS] }).toBe(true);
  }

  private async launch(path: string, settings: Record<string, string>): Promise<void> {
    const { apiUrl, gatewayUrl } = this.urls;
    const allSettings = { ...settings, "dev.apiUrl": apiUrl, "dev.gatewayUrl": gatewayUrl };
    const localStorage = Object.entries(allSettings).map(([name, value]) => ({ name, value }));
    await this.page
      .context()
      .setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
    await this.page.goto(path);
  }
}
