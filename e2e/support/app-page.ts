import type { Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

/** The app as a user meets it. Everything is found by its accessible name. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay mounted, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A button, tile or list row whose name begins with `name`. */
  getButton(name: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)}(\\s|$)`) });
  }

  getGroup(name: string | RegExp) {
    return this.page.getByRole('group', { name, exact: true });
  }

  getAlert() {
    return this.page.getByRole('alert');
  }

  getDataStatus() {
    return this.page.getByRole('status', { name: 'Data status' });
  }

  async pressButton(...names: string[]) {
    for (const name of names) await this.getButton(name).click();
  }

  async toggleCheckbox(name: string) {
    await this.page.getByRole('checkbox', { name }).click();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async enterSearch(text: string) {
    await this.page.getByRole('searchbox').fill(text);
    await this.page.keyboard.press('Enter');
  }

  async openMedicine(name: string) {
    await this.enterSearch(name);
    await this.pressButton(name);
  }

  async saveNote(note: string) {
    await this.page.getByRole('textbox', { name: 'Note' }).fill(note);
    await this.pressButton('Save note');
    await this.page.getByRole('textbox', { name: 'Note' }).waitFor({ state: 'hidden' });
  }

  async completeFirstLaunch() {
    await this.page.goto('/');
    await this.pressButton('I understand');
    await this.getText('Last refreshed').waitFor();
  }

  /** From Home to Home. */
  async refreshData() {
    await this.pressButton('Settings');
    await Promise.all([
      this.page.waitForRequest(/manifest\.json/),
      this.pressButton('Refresh now'),
    ]);
    await this.getText('Last refreshed').waitFor();
    await this.pressButton('Back');
  }

  /** Ends the page, as the system ends an app, and starts the app again at `path`. */
  async restartApp(path = '/') {
    const context = this.page.context();
    await this.page.close();
    const app = new AppPage(await context.newPage());
    await app.page.goto(path);
    return app;
  }
}
