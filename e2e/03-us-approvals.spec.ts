import { expect, test } from './support/fixtures';

test('check 7: an announced decision merges into one approved record', async ({ app, request }) => {
  await app.pressButton('US drugs');
  await expect(app.getButton('Lumavex')).toContainText('Announced');

  await request.post('/control/approve-announced');
  await app.pressButton('Back');
  await app.refreshData();
  await app.pressButton('US drugs');
  await expect(app.getButton('Lumavex')).toHaveText([/Approved.*NDA\s900777/]);
  await expect(app.getButton('Lumavex')).not.toContainText('Announced');
});

test('a row is marked as changed for one visit', async ({ app, request }) => {
  await app.pressButton('US drugs');
  await app.getButton('Lumavex').waitFor();
  await app.pressButton('Back');
  await request.post('/control/approve-announced');
  await app.refreshData();

  await app.pressButton('US drugs');
  await expect(app.getButton('Lumavex')).toContainText('Changed');
  await expect(app.getText('Changed')).toHaveCount(1);
  await app.pressButton('Back', 'US drugs');
  await expect(app.getButton('Lumavex')).not.toContainText('Changed');
});

test('a note follows an announced record through its merge', async ({ app, request }) => {
  await app.pressButton('US drugs', 'Lumavex', 'Add a note');
  await app.saveNote('Wait for the number');
  await app.pressButton('Back', 'Back');
  await request.post('/control/approve-announced');
  await app.refreshData();

  await app.pressButton('Watchlist', 'Open Lumavex');
  await expect(app.getGroup('US status')).toContainText('US · Approved');
  await expect(app.getButton('Your note')).toContainText('Wait for the number');
});

test('Novel only leaves out other approvals', async ({ app }) => {
  await app.pressButton('US drugs');
  await app.getButton('Serenquil').waitFor();
  await app.toggleCheckbox('Novel only');
  await expect(app.getButton('Serenquil')).toBeHidden();
  await expect(app.getButton('Bimarqo')).toContainText('Novel');
});

test('the date range leaves out older approvals', async ({ app }) => {
  await app.pressButton('US drugs', 'Date:');
  await app.selectOption('Last 7 days');
  await expect(app.getText(/^5 of \d+/)).toBeVisible();
  await expect(app.getButton('Migrelto')).toBeHidden();
});

test('Home finds a medicine by brand, ingredient, company or number', async ({ app }) => {
  for (const search of [
    'ZÉROLYN',
    'maveltinib',
    'northfield zero',
    'NDA 900101',
    'EMEA/H/C/009101',
  ]) {
    await app.enterSearch('%');
    await expect(app.getText('No medicine matches')).toBeVisible();
    await app.enterSearch(search);
    await expect(app.getButton('Zerolyn')).toBeVisible();
  }
});

test('a medicine with two brands opens under the one that was tapped', async ({ app, page }) => {
  await app.pressButton('US drugs');
  await app.openMedicine('Ibtrava');
  await expect(page.getByRole('heading', { name: 'Ibtrava' })).toBeVisible();
  await expect(app.getText('Olbrexa in the EU')).toBeVisible();
});
