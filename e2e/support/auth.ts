import { randomInt, randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import type { Server } from "./server";
import type { Translate } from "./translate";

export function buildUnusedEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function buildUnusedPhone(): string {
  const areaCodes = [206, 303, 312, 404, 415, 503, 602, 617, 702, 808];
  return `+1${areaCodes[randomInt(areaCodes.length)]}555${String(randomInt(10_000)).padStart(4, "0")}`;
}

/** Drives the sign-in screens in the current language. */
export class AuthScreens {
  constructor(
    private readonly page: Page,
    private readonly server: Server,
    private readonly t: Translate,
  ) {}

  press(key: string): Promise<void> {
    return this.page.getByRole("button", { name: this.t(key), exact: true }).click();
  }

  fill(field: string, value: string): Promise<void> {
    const input = this.page.getByLabel(this.t(`auth:fields.${field}`), { exact: true });
    return input.filter({ visible: true }).fill(value);
  }

  waitForText(key: string): Promise<void> {
    return expect(this.page.getByText(this.t(key)).filter({ visible: true })).toBeVisible();
  }

  async requestCode(destination: string): Promise<void> {
    const channel = destination.includes("@") ? "email" : "phone";
    await this.fill(channel, destination);
    await this.press(`auth:requestCode.${channel}`);
    await this.waitForText("auth:code.title");
  }

  /** Requests a code for `destination` and types the one that arrives. */
  async proveContact(destination: string): Promise<void> {
    await this.requestCode(destination);
    await this.fill("code", await this.server.waitForCode(destination));
  }
}
