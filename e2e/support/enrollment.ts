import { expect, type Locator, type Page } from "@playwright/test";

import { fillForms, uploadDocument } from "./paperwork";
import type { Translate } from "./translate";

/** Drives the enrollment wizard in the current language. Each method fills in one step. */
export class Wizard {
  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {}

  getButton(key: string, values?: Record<string, string>): Locator {
    return this.page.getByRole("button", { name: this.t(key, values), exact: true });
  }

  getField(key: string): Locator {
    return this.page.getByLabel(this.t(key), { exact: true }).filter({ visible: true });
  }

  waitForStep(step: number): Promise<void> {
    const name = this.t("enrollment:stepCount", { step, stepCount: 9 });
    return expect(this.page.getByRole("heading", { name })).toBeVisible();
  }

  async continueTo(step: number): Promise<void> {
    await this.getButton("common:actions.continue").click();
    await this.waitForStep(step);
  }

  async skipTo(step: number): Promise<void> {
    await this.getButton("enrollment:later").click();
    await this.waitForStep(step);
  }

  chooseProgram(programType: string): Promise<void> {
    return this.page
      .getByRole("radio", { name: this.t(`common:programTypes.${programType}`) })
      .click();
  }

  async typeDetails(): Promise<void> {
    await this.getField("enrollment:details.legalName").fill("José O’Neil-Núñez");
    await this.getField("common:fields.dob").fill("01011990");
    await this.getField("address:street").fill("100 Example St");
    await this.getField("address:zipCode").fill("75201-1234");
    await expect(this.getField("address:city")).toHaveValue("Dallas");
    await this.getField("enrollment:details.licenceNumber").fill("4091-0263");
  }

  chooseCenter(): Promise<void> {
    return this.page.getByRole("radio", { name: /^1 · Uptown/ }).click();
  }

  async continueWithCenter(): Promise<void> {
    await this.getButton("enrollment:location.continueWith", { center: "Uptown" }).click();
    await this.waitForStep(4);
  }

  /** Chooses an open time on the day that the calendar opens on. */
  chooseTime(): Promise<void> {
    return this.page
      .getByRole("radio", { name: /^\d+:\d\d/, disabled: false })
      .first()
      .click();
  }

  /** Completes steps 1 to 5 for a client whose phone is already proved. */
  async completeThroughReminders(programType: string): Promise<void> {
    await this.chooseProgram(programType);
    await this.continueTo(2);
    await this.typeDetails();
    await this.continueTo(3);
    await this.completeVisitSteps();
  }

  async completeVisitSteps(): Promise<void> {
    await this.chooseCenter();
    await this.continueWithCenter();
    await this.chooseTime();
    await this.continueTo(5);
    await this.continueTo(6);
  }

  async uploadDocuments(titles: string[]): Promise<void> {
    for (const title of titles) await uploadDocument(this.page, this.t, title);
  }

  /** Completes steps 6 to 8. */
  async completePaperwork(documentTitles: string[]): Promise<void> {
    await fillForms(this.page, this.t);
    await this.continueTo(7);
    await this.uploadDocuments(documentTitles);
    await this.continueTo(8);
    await this.continueTo(9);
  }
}
