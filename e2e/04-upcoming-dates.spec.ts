import moment from 'moment';

import { expect, test } from './support/fixtures';

test('an opinion shows its progress through the 67 days', async ({ app }) => {
  await app.pressButton('Upcoming dates');
  await expect(app.getButton('Ostrelia')).toContainText('Day 56 of 67 since the opinion');
});

test('US action dates are labelled as company-reported and incomplete', async ({ app }) => {
  await app.pressButton('Upcoming dates');
  await expect(app.getButton('Carvenzo')).toContainText('Company-reported');
  await expect(app.getText('6 company-reported dates, which is not all of them')).toBeVisible();
});

test('a date moves to Decision pending by the phone’s clock while offline', async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.clock.setSystemTime(moment().add(12, 'days').toDate());
  await app.pressButton('Upcoming dates');
  await expect(page.getByRole('heading', { name: 'Decision pending' })).toBeVisible();
  await expect(app.getButton('Ostrelia')).toContainText('1 day past');
  await app.pressButton('Ostrelia');
  await expect(app.getText('Decision pending')).toBeVisible();
});

test('the detail of an opinion gives the estimate and the usual window', async ({ app }) => {
  await app.openMedicine('Velmarya');
  await expect(
    app.getText(
      `EC decision estimated by ${moment()
        .add(67 - 28, 'days')
        .format('D MMM YYYY')}`,
    ),
  ).toBeVisible();
  await expect(app.getText(/Usual window: \d+ \w+ \d{4} to \d+ \w+ \d{4}/)).toBeVisible();
});
