import { readFileSync } from 'node:fs';

import { buildDatabaseBytes } from '../tests/support/database-bytes';
import type { AppPage } from './support/app-page';
import { replaceUserFile } from './support/database-files';
import { expect, test } from './support/fixtures';

const EMPTY_TEXT = 'Nothing saved yet — tap the star on any record.';

async function dragRow(app: AppPage, name: string, startX: number, endX: number) {
  const { y } = (await app.getButton(name).boundingBox())!;
  await app.page.mouse.move(startX, y + 8);
  await app.page.mouse.down();
  await app.page.mouse.move(endX, y + 8, { steps: 12 });
  await app.page.mouse.up();
}

/** The second tap lands on whatever replaces the button, stamped 200 ms after the first. */
async function doubleTapButton(app: AppPage, name: string) {
  const { x, y, width, height } = (await app.getButton(name).boundingBox())!;
  const session = await app.page.context().newCDPSession(app.page);
  const tap = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 } as const;
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.2]) {
    await session.send('Input.dispatchMouseEvent', { ...tap, timestamp, type: 'mousePressed' });
    await session.send('Input.dispatchMouseEvent', { ...tap, timestamp, type: 'mouseReleased' });
    await app.getButton(name).waitFor({ state: 'hidden' });
  }
}

test('check 10: a starred device takes a note, an edit and a deletion', async ({ app }) => {
  await app.pressButton('Devices', 'Aurevalve', 'Add to watchlist', 'Back', 'Back', 'Watchlist');
  await expect(app.getButton('Aurevalve')).toContainText('Add a note');

  await app.pressButton('Aurevalve');
  await app.saveNote('Twenty characters ok');
  await expect(app.getButton('Aurevalve')).toContainText('Twenty characters ok');

  await app.pressButton('Aurevalve');
  await app.saveNote('Edited note');
  await expect(app.getButton('Aurevalve')).toHaveText(/P260901.*Edited note$/);

  await app.pressButton('Delete Aurevalve');
  await expect(app.getText(EMPTY_TEXT)).toBeVisible();
});

test.describe('with a note on a medicine', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('EU medicines', 'Quorvex', 'Add to watchlist', 'Add a note');
    await app.saveNote('Pricing review');
    await app.pressButton('Back', 'Back');
  });

  test('the star and note survive a restart', async ({ app }) => {
    const restartedApp = await app.restartApp('/watchlist');
    await expect(restartedApp.getButton('Quorvex')).toHaveText([/Pricing review/]);
  });

  test('a left swipe deletes, and Undo restores the note', async ({ app }) => {
    await app.pressButton('Watchlist');
    await dragRow(app, 'Quorvex', 270, 60);
    await expect(app.getText(EMPTY_TEXT)).toBeVisible();

    await app.pressButton('Undo');
    await expect(app.getButton('Quorvex')).toContainText('Pricing review');
  });

  test('a right swipe deletes nothing', async ({ app }) => {
    await app.pressButton('Watchlist');
    await dragRow(app, 'Quorvex', 60, 270);
    const restartedApp = await app.restartApp('/watchlist');
    await expect(restartedApp.getButton('Quorvex')).toContainText('Pricing review');
  });

  test('a double tap on a bin deletes one row, and Undo restores it', async ({ app }) => {
    await app.pressButton('US drugs', 'Lumavex', 'Add a note');
    await app.saveNote('Launch plan');
    await app.pressButton('Back', 'Back', 'Watchlist');
    await doubleTapButton(app, 'Delete Lumavex');
    await app.pressButton('Undo');
    await expect(app.getButton('Lumavex')).toContainText('Launch plan');
    await expect(app.getButton('Quorvex')).toContainText('Pricing review');
  });

  test('starring again brings the note back', async ({ app }) => {
    await app.pressButton('Watchlist', 'Open Quorvex', 'Remove from watchlist', 'Add to watchlist');
    await expect(app.getButton('Your note')).toContainText('Pricing review');
    await expect(app.getButton('Undo')).toBeHidden();
  });

  test('a removed note can be restored after a restart', async ({ app }) => {
    await app.pressButton('Watchlist', 'Delete Quorvex', 'Dismiss message');
    const restartedApp = await app.restartApp('/watchlist');
    await restartedApp.pressButton('1 item recently removed', 'Quorvex', 'Restore', 'Back');
    await expect(restartedApp.getButton('Quorvex')).toContainText('Pricing review');
  });

  test('saving on a full disk names the cause and keeps the text', async ({
    app,
    context,
    standIn,
  }) => {
    const session = await context.newCDPSession(await context.newPage());
    await session.send('Storage.overrideQuotaForOrigin', { origin: standIn.url, quotaSize: 1 });
    const restartedApp = await app.restartApp('/watchlist');
    await restartedApp.pressButton('Quorvex');
    await restartedApp.page.getByRole('textbox').fill('A longer note');
    await restartedApp.pressButton('Save note');
    await expect(restartedApp.getText('Not saved')).toHaveText(
      'Not saved. This phone has too little free storage. Free some and try again.',
    );
    await expect(restartedApp.page.getByRole('textbox')).toHaveValue('A longer note');
  });

  test('a note over 1,000 characters is blocked and its text is kept', async ({ app, page }) => {
    const longNote = 'x'.repeat(1001);
    await app.pressButton('Watchlist', 'Quorvex');
    await page.getByRole('textbox').fill(longNote);
    await app.pressButton('Save note');
    await expect(app.getAlert()).toHaveText('A note can have at most 1,000 characters.');
    await expect(page.getByRole('textbox')).toHaveValue(longNote);
  });

  test('closing an edited note asks before it discards the text', async ({ app, page }) => {
    await app.pressButton('Watchlist', 'Quorvex');
    await page.getByRole('textbox').fill('Unsaved');
    await app.pressButton('Close');
    await expect(page.getByRole('textbox')).toHaveValue('Unsaved');
    await app.pressButton('Discard');
    await expect(app.getButton('Quorvex')).toContainText('Pricing review');
  });

  test('clearing the cache keeps the item readable', async ({ app }) => {
    await app.pressButton('Settings', 'Clear cache', 'Clear it');
    await expect(app.getDataStatus()).toContainText('No release · pending');
    await expect(app.getGroup('Cache')).toContainText('0.0 MB');
    await app.pressButton('Back', 'Watchlist', 'Open Quorvex');
    await expect(app.getButton('Your note')).toContainText('Pricing review');

    await app.pressButton('Download data');
    await expect(app.getGroup('EU status')).toContainText('Authorised');
  });
});

test.describe('with a saved filter', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.pressButton('EU medicines');
    await app.toggleCheckbox('ATMP');
    await app.enterSearch('genvarta');
    await app.pressButton('Saved filters');
    await page.getByRole('textbox', { name: 'Filter name' }).fill('Gene therapy');
    await app.pressButton('Save current filters', 'Dismiss message');
  });

  test('opening it after a restart restores the screen', async ({ app }) => {
    const restartedApp = await app.restartApp('/watchlist');
    await restartedApp.pressButton('Gene therapy');
    await expect(restartedApp.page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'ATMP',
    );
    await expect(restartedApp.page.getByRole('searchbox')).toHaveValue('genvarta');
  });

  test('its name cannot be used again on that screen', async ({ app, page }) => {
    await app.pressButton('Saved filters');
    await page.getByRole('textbox', { name: 'Filter name' }).fill(' gene  THERAPY');
    await app.pressButton('Save current filters');
    await expect(app.getAlert()).toHaveText('This list already has a filter with that name.');
  });
});

test('the background refresh setting survives a restart', async ({ app, page }) => {
  await app.pressButton('Settings');
  await app.tapControl(app.getText('Daily background refresh'));
  await expect(page.getByRole('switch')).not.toBeChecked();
  const restartedApp = await app.restartApp('/settings');
  await expect(restartedApp.page.getByRole('switch')).not.toBeChecked();
});

test('a format 1 user.db with a corrupt cache page keeps its notes, and a release installs', async ({
  app,
  page,
  context,
}) => {
  const fixtureSql = readFileSync(require.resolve('../tests/fixtures/user-format-1.sql'), 'utf8');
  await page.close();
  await replaceUserFile(context, await buildDatabaseBytes(fixtureSql, 'cached_live_records'));
  const restartedApp = await app.restartApp();
  await restartedApp.pressButton('Settings', 'Clear cache', 'Clear it', 'Dismiss message', 'Back');
  await restartedApp.refreshData();
  await restartedApp.pressButton('Watchlist');
  await expect(restartedApp.getButton('Zerolyn')).toContainText('≥12 years');
});
