// What a user does, by the app's test ids.
import { CHECK_4 } from "@/tests/support/check4";
import type { Device } from "./browser";

export class Driver {
  constructor(readonly device: Device) {}

  get page() {
    return this.device.page;
  }

  /** Screens further down the stack stay in the page, hidden. */
  id(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.id(testId).click();
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values))
      await this.id(`field-${name}`).last().fill(value);
  }

  saved() {
    return this.id("save-state")
      .filter({ hasText: /^Saved$/ })
      .waitFor();
  }

  async startEdge(name: string) {
    await this.tap("new-assessment");
    await this.fill({ name });
  }

  async editEdge(name: string) {
    await this.id("assessment-row").getByText(name, { exact: true }).click();
    await this.tap("edit");
  }

  async addSpecies(names: string[]) {
    await this.tap("open-species");
    for (const speciesSearch of names) {
      await this.fill({ speciesSearch });
      await this.tap("add-typed-species");
    }
    await this.tap("close-species");
  }

  async enterCheck4() {
    for (const { step, typed, chosen, species } of CHECK_4) {
      await this.tap(`step-${step}`, ...chosen.map((choice) => `choice-${choice}`));
      await this.fill(typed);
      if (species) await this.addSpecies(species);
    }
  }

  async addPhoto(buffer: Buffer, mimeType = "image/jpeg", button = "pick-photo") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    await (await chooser).setFiles({ name: "picked", mimeType, buffer });
  }

  async download() {
    const download = this.page.waitForEvent("download");
    await this.tap("send-export");
    return download;
  }
}
