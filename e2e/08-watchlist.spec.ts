import { expect, test } from './support/fixtures';

const EMPTY_TEXT = 'Nothing saved yet — tap the star on any record.';

test('check 10: a starred device takes a note, an edit and a deletion', async ({ app }) => {
  await app.pressButton('Devices', 'Aurevalve', 'Add to watchlist', 'Back', 'Back', 'Watchlist');
  await expect(app.getButton('Aurevalve')).toContainText('Add a note');

  await app.pressButton('Aurevalve');
  await app.saveNote('Twenty characters ok');
  await expect(app.getButton('Aurevalve')).toContainText('Twenty characters ok');

  await app.pressButton('Aurevalve');
  await app.saveNote('Edited note');
  await expect(app.getButton('Aurevalve')).toHaveText(/P260901Edited note$/);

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

  test('a swipe deletes, and Undo restores the note', async ({ app, page }) => {
    await app.pressButton('Watchlist');
    const { y } = (await app.getButton('Quorvex').boundingBox())!;
    await page.mouse.move(270, y + 8);
    await page.mouse.down();
    await page.mouse.move(60, y + 8, { steps: 12 });
    await page.mouse.up();
    await expect(app.getText(EMPTY_TEXT)).toBeVisible();

    await app.pressButton('Undo');
    await expect(app.getButton('Quorvex')).toContainText('Pricing review');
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
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  const restartedApp = await app.restartApp('/settings');
  await expect(restartedApp.page.getByRole('switch')).not.toBeChecked();
});
