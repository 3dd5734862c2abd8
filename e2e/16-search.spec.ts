import { expect, test } from './support/fixtures';

test('a condition is found, filtered, saved and opened again', async ({ app, page }) => {
  await app.enterSearch('lung');
  await app.pressButton('Non-small cell lung cancer');
  await app.selectOption('US');
  await app.toggleCheckbox('KRAS');
  await expect(app.getRows()).toContainText([/^Kravexa/, /^Zerolyn/]);

  await app.pressButton('Saved filters');
  await page.getByRole('textbox', { name: 'Filter name' }).fill('Lung KRAS');
  await app.pressButton('Save current filters');
  await expect(app.getAlert()).toContainText('is saved');

  const restartedApp = await app.restartApp('/watchlist');
  await restartedApp.pressButton('Lung KRAS');
  await expect(restartedApp.page.getByRole('checkbox', { name: 'KRAS' })).toBeChecked();
  await expect(restartedApp.page.getByRole('radio', { name: 'US' })).toBeChecked();
});

test('a condition leads to its trials', async ({ app, page }) => {
  await app.enterSearch('NSCLC');
  await app.pressButton('Non-small cell lung cancer', 'Late-stage trials');
  await expect(page.getByRole('searchbox')).toHaveValue('Non-small cell lung cancer');
});

test('a misspelling offers the name and substitutes nothing', async ({ app }) => {
  await app.enterSearch('kravexo');
  await expect(app.getRows()).toHaveText([/^Did you mean Kravexa\?/]);
  await app.pressButton('Did you mean Kravexa?');
  await expect(app.getRows()).toHaveText([/^Kravexa/]);
});

test('a company lists its medicines', async ({ app }) => {
  await app.enterSearch('northfield');
  await app.pressButton('Northfield Pharma');
  await expect(app.getText(/^\d+ medicines, newest first/)).toBeVisible();
  await expect(app.getButton('Zerolyn')).toBeVisible();
});

test('a target from Home opens with negative biomarkers apart', async ({ app, page }) => {
  await app.enterSearch('KRAS');
  await app.pressButton('KRAS Target');
  await expect(page.getByRole('heading')).toContainText([
    'Acts on the target',
    'Negative biomarker',
  ]);
});

test('a link opens a name that holds a slash', async ({ app }) => {
  const linkedApp = await app.restartApp(`/company/${encodeURIComponent('Northfield A/S')}`);
  await expect(linkedApp.getButton('Zerolyn')).toBeVisible();
});
