import set from 'lodash/set';

import { getDateDigits } from '@dev/stand-in/open-fda/search-parameter';

import { buildWireRecall } from '../tests/support/live-builders';
import { expect, test } from './support/fixtures';

test('check 9: offline, Devices shows cached items without an earlier visit', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.pressButton('Devices');
  await expect(app.getText('Offline — showing cached results')).toBeVisible();
  await expect(app.getButton('Aurevalve')).toBeVisible();
  await app.selectOption('De Novo');
  await expect(app.getButton('Ketavue')).toBeVisible();
});

test('offline, a search runs over the cache', async ({ app, context }) => {
  await context.setOffline(true);
  await app.pressButton('Devices');
  await app.enterSearch('insulin pump');
  await expect(app.getButton('Glycora Loop')).toBeVisible();
  await expect(app.getButton('Aurevalve')).toBeHidden();
});

test('scrolling loads the next page', async ({ app, page }) => {
  await app.pressButton('Devices');
  await app.selectOption('510(k)');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getButton('Halvern Low-Temperature').isVisible()).toBe(true);
  }).toPass();
});

test('a recall shows its class and reason', async ({ app, page }) => {
  await app.pressButton('Devices');
  await app.selectOption('Recalls');
  await expect(app.getButton('Glycora Classic')).toHaveText(/Class I\d.*A software fault/);
  await app.pressButton('Glycora Classic');
  await expect(page.getByRole('main')).toContainText(
    /Reason for the recall\w+.*Recall numberZ-9080/,
  );
});

test('a trial search narrows by term and status, and opens the trial', async ({ app, page }) => {
  await app.pressButton('Trials');
  await app.enterSearch('velmatinib');
  await expect(app.getText('4 results ·')).toBeVisible();
  await app.pressButton('Status:');
  await app.selectOption('Completed');
  await expect(app.getText('1 result ·')).toBeVisible();
  await app.tapControl(app.getRows());
  await expect(page.getByRole('main')).toContainText(
    /Registry IDNCT\d{8}Conditions.*Interventions.*velmatinib.*Sponsor.*Start/is,
  );
});

test('a timeout offers Retry, which loads the results', async ({ app, standIn }) => {
  standIn.state.fault = 'slow';
  await app.pressButton('Devices');
  await expect(app.getAlert()).toContainText('did not answer within 15 seconds');
  await expect(app.getText('5 cached results')).toBeVisible();

  standIn.state.fault = 'none';
  await app.pressButton('Retry');
  await expect(app.getText('5 results ·')).toBeVisible();
});

test('429s are retried three times and end in the error message', async ({ app, standIn }) => {
  Object.assign(standIn.state, { fault: 'rate-limited', requestUrls: [] });
  await app.pressButton('Devices');
  await expect(app.getAlert()).toContainText('too many requests');
  expect(standIn.state.requestUrls).toHaveLength(4);
});

test('a slow answer never replaces a newer one', async ({ app, page }) => {
  await page.route(/aurevalve/i, async (route) => {
    await app.getText('No original PMA approvals match').waitFor();
    await route.continue();
  });
  await app.pressButton('Devices');
  const slowResponse = page.waitForResponse(/aurevalve/i);
  await app.enterSearch('aurevalve');
  await app.enterSearch('nonexistent');
  await (await slowResponse).finished();
  await expect(app.getText('No original PMA approvals match')).toBeVisible();
});

test('a starred trial opens after the cache is cleared, with no request', async ({
  app,
  page,
  standIn,
}) => {
  await app.pressButton('Trials');
  await app.tapControl(page.getByRole('button', { name: 'NCT99000011' }));
  await app.pressButton(
    'Add to watchlist',
    'Back',
    'Back',
    'Settings',
    'Clear cache',
    'Clear it',
    'Dismiss message',
  );
  standIn.state.requestUrls = [];
  await app.pressButton('Back', 'Watchlist', 'Open');
  await expect(page.getByRole('main')).toContainText('Registry IDNCT99000011');
  expect(standIn.state.requestUrls).toEqual([]);
});

test('Update shows that a starred trial was terminated, also in the watchlist', async ({
  app,
  page,
  standIn,
}) => {
  await app.pressButton('Trials');
  await app.tapControl(page.getByRole('button', { name: 'NCT99000011' }));
  await app.pressButton('Add to watchlist');
  for (const study of standIn.state.trialRegistry.studies) {
    set(study, 'protocolSection.statusModule.overallStatus', 'TERMINATED');
  }
  await app.pressButton('Update');
  await expect(app.getText('Terminated')).toBeVisible();
  await app.pressButton('Back', 'Back', 'Watchlist');
  await expect(app.getRows()).toContainText('Terminated');
});

test('Refresh now brings a new recall into a list that was already visited', async ({
  app,
  standIn,
}) => {
  await app.pressButton('Devices');
  await app.selectOption('Recalls');
  await app.getText('9 results ·').waitFor();
  await app.pressButton('Back');
  const { records, dataDate } = standIn.state.openFda;
  records['device/enforcement']!.push(
    buildWireRecall({
      event_id: '990099',
      product_description: 'Ventora Ventilator',
      report_date: getDateDigits(dataDate),
    }),
  );
  await app.refreshData();
  await app.pressButton('Devices');
  await expect(app.getRows().first()).toContainText('Ventora Ventilator');
});

test('a class chip narrows the recalls', async ({ app }) => {
  await app.pressButton('Devices');
  await app.selectOption('Recalls');
  await app.toggleCheckbox('Class III');
  await expect(app.getRows()).toHaveText([/Wash Buffer/]);
});

test('a 510(k) number typed on PMA is found, and its applicant is a search', async ({
  app,
  page,
}) => {
  await app.pressButton('Devices');
  await app.enterSearch('K269090');
  await app.getText('1 result ·').waitFor();
  await app.tapControl(app.getRows());
  await app.pressButton('Applicant');
  await expect(page.getByRole('searchbox')).toHaveValue('Tessaline Diabetes Care, Inc.');
  await expect(app.getText('5 results ·')).toBeVisible();
});

test('each live list starts within 260 points and fits six rows', async ({ app, page }) => {
  async function expectDenseRows(resultCount: number) {
    await app.getText(`${resultCount} results ·`).waitFor();
    const boxes = await app
      .getRows()
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));
    expect(Math.min(...boxes.map((box) => box.top))).toBeLessThanOrEqual(260);
    expect(
      boxes.filter((box) => box.bottom <= page.viewportSize()!.height).length,
    ).toBeGreaterThanOrEqual(6);
  }

  await app.pressButton('Devices');
  await app.selectOption('510(k)');
  await expectDenseRows(30);
  await app.selectOption('Recalls');
  await expectDenseRows(9);
  await app.pressButton('Back', 'Trials');
  await expectDenseRows(28);
});
