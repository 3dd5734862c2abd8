import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { DOUBLE_TAP_MILLISECONDS } from '@/ui/components/double-tap';

const NEARBY_TAP_DISTANCE = 44;

/** The app as a user meets it. Everything is found by its accessible name. */
export class AppPage {
  private previousTap = { x: 0, y: 0, time: 0 };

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

  getRows() {
    return this.page.getByTestId('list-row').filter({ visible: true });
  }

  getAlert() {
    return this.page.getByRole('alert');
  }

  getDataStatus() {
    return this.page.getByRole('status', { name: 'Data status' });
  }

  /** A separate tap: near the previous one, it waits so that the app sees no double tap. */
  async tapControl(control: Locator) {
    const centre = await findCentre(control);
    const { previousTap } = this;
    if (Math.hypot(centre.x - previousTap.x, centre.y - previousTap.y) < NEARBY_TAP_DISTANCE)
      await this.page.waitForTimeout(
        Math.max(0, previousTap.time + DOUBLE_TAP_MILLISECONDS - Date.now()),
      );
    await control.click();
    this.previousTap = { ...centre, time: Date.now() };
  }

  /** The events carry their own times, as a finger's do, so a slow render cannot separate them. */
  async doubleTapControl(control: Locator) {
    const centre = await findCentre(control);
    const session = await this.page.context().newCDPSession(this.page);
    await this.page.waitForTimeout(DOUBLE_TAP_MILLISECONDS);
    const startSeconds = Date.now() / 1_000;
    for (const timestamp of [startSeconds, startSeconds + 0.15]) {
      for (const type of ['mousePressed', 'mouseReleased'] as const)
        await session.send('Input.dispatchMouseEvent', {
          type,
          ...centre,
          timestamp,
          button: 'left',
          clickCount: 1,
        });
    }
    this.previousTap = { ...centre, time: Date.now() };
  }

  async waitForRefresh() {
    await this.getText('· refreshed').waitFor();
  }

  async pressButton(...names: string[]) {
    for (const name of names) await this.tapControl(this.getButton(name));
  }

  async toggleCheckbox(name: string) {
    await this.tapControl(this.page.getByRole('checkbox', { name }));
  }

  async selectOption(name: string) {
    await this.tapControl(this.page.getByRole('radio', { name, exact: true }));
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
    await this.waitForRefresh();
  }

  /** From Home to Home. */
  async refreshData() {
    await this.pressButton('Settings');
    await Promise.all([
      this.page.waitForRequest(/manifest\.json/),
      this.pressButton('Refresh now'),
    ]);
    await this.waitForRefresh();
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

/** Scrolls `control` into view and waits until it is still. */
async function findCentre(control: Locator) {
  await control.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await control.boundingBox()) ?? {};
  return { x: x + width / 2, y: y + height / 2 };
}
