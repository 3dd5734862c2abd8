import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';

const MAX_FIRST_ROW_TOP = 260;
const MIN_ROW_COUNT = 6;
const SCREEN_HEIGHT = 844;

/** A list with fewer than six rows is extended by rows of its mean height. */
async function expectDenseList(app: AppPage, listName: string) {
  await app.getRows().first().hover();
  const boxes = await app
    .getRows()
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));
  const firstBoxes = sortBy(boxes, 'top').slice(0, MIN_ROW_COUNT);
  const missingHeight = (MIN_ROW_COUNT - firstBoxes.length) * meanBy(firstBoxes, 'height');
  expect.soft(firstBoxes[0].top, `${listName}: first row`).toBeLessThanOrEqual(MAX_FIRST_ROW_TOP);
  expect
    .soft(firstBoxes.at(-1).bottom + missingHeight, `${listName}: sixth row`)
    .toBeLessThanOrEqual(SCREEN_HEIGHT);
}

test.describe('the first row starts within 260 points and six rows fit', () => {
  test('in the lists that Home opens', async ({ app }) => {
    for (const name of [
      '7 authorised this week',
      'US drugs',
      'EU medicines',
      'Upcoming dates',
      'Critical medicines',
      'Cell & gene therapy',
      'Trials',
    ]) {
      await app.pressButton(name);
      await app.getButton('Back').waitFor();
      await expectDenseList(app, name);
      await app.pressButton('Back');
    }
  });

  test('in the device lists', async ({ app }) => {
    await app.pressButton('Devices');
    for (const [name, rowPattern] of Object.entries({
      PMA: /P\d{6}/,
      '510(k)': /K\d{6}/,
      'De Novo': /DEN\d{6}/,
      Recalls: /Class I/,
    })) {
      await app.selectOption(name);
      await app.getRows().filter({ hasText: rowPattern }).first().waitFor();
      await expectDenseList(app, name);
    }
  });

  test('in search results', async ({ app }) => {
    for (const [name, search] of [
      ['Targets & biomarkers', 'KRAS'],
      ['Compare', 'v'],
    ]) {
      await app.pressButton(name);
      await app.enterSearch(search);
      await expectDenseList(app, name);
      await app.pressButton('Back');
    }
    await app.enterSearch('v');
    await expectDenseList(app, 'Home');
  });

  test('in the watchlist', async ({ app }) => {
    await app.pressButton('Quorvex', 'Add to watchlist', 'Back', 'Watchlist');
    await app.getButton('Back').waitFor();
    await expectDenseList(app, 'Watchlist');
  });
});

test('the title and Back stay while a list scrolls', async ({ app, page }) => {
  await app.pressButton('EU medicines');
  await app.getButton('Herzavo').hover();
  await page.mouse.wheel(0, 1_500);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'EU medicines' })).toBeInViewport();
  await expect(app.getButton('Back')).toBeInViewport();
});

test('a picker opens over the list without moving it', async ({ app, page }) => {
  await app.pressButton('EU medicines');
  await app.getText('Herzavo').hover();
  const initialBox = await app.getText('Herzavo').boundingBox();
  await app.pressButton('Status:');
  await expect(page.getByRole('radio', { name: 'Revoked' })).toBeInViewport();
  expect(await app.getText('Herzavo').boundingBox()).toEqual(initialBox);
});

test('a sheet closes when it is dragged down', async ({ app, page }) => {
  await app.pressButton('EU medicines', 'Saved filters');
  const title = page.getByRole('heading', { name: 'Saved filters' });
  await title.hover();
  await page.mouse.down();
  await page.mouse.move(100, SCREEN_HEIGHT - 10, { steps: 8 });
  await page.mouse.up();
  await expect(title).toBeHidden();
});

test('the second tap on a tile does not open the row pushed under the finger', async ({
  app,
  page,
}) => {
  await app.doubleTapControl(app.getButton('EU medicines'));
  await expect(app.getButton('Herzavo')).toBeVisible();
  await expect(page).toHaveURL('/eu');
});
