import moment from 'moment';

import { removeChangeFiles, reviseRelease } from '@dev/stand-in/release-variants';
import { expect, test } from './support/fixtures';

test('check 8: an altered hash fails the refresh and keeps the old data', async ({
  app,
  request,
}) => {
  await request.post('/control/fault/altered-hash');
  await app.refreshData();
  await expect(app.getDataStatus()).toContainText(/· failed.*does not match its published SHA-256/);
  await app.pressButton('EU medicines');
  await expect(app.getButton('Quorvex')).toBeVisible();
});

test('opening the app a day later installs the new release', async ({
  app,
  context,
  standIn,
  sampleRelease,
}) => {
  standIn.state.release = await reviseRelease(sampleRelease, { version: 'next' });
  await context.clock.setSystemTime(moment().add(25, 'hours').toDate());
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getDataStatus()).toContainText('Release next · verified');
});

for (const [files, prepareRelease] of [
  ['change files', (release) => release],
  ['parts', removeChangeFiles],
]) {
  test(`a confirmed approval outlasts an install from ${files}`, async ({
    app,
    page,
    request,
    standIn,
    sampleRelease,
  }) => {
    await request.post('/control/approve-announced');
    await app.refreshData();
    await page.route('**/open-fda/**', (route) => route.abort());
    standIn.state.release = prepareRelease(await reviseRelease(sampleRelease, { version: 'next' }));
    await app.refreshData();
    await expect(app.getDataStatus()).toContainText('Release next · verified');
    await app.pressButton('US drugs');
    await expect(app.getButton('Lumavex')).not.toContainText('Announced');
  });
}

test('offline, the lists stay readable under a banner with the data’s age', async ({
  app,
  context,
}) => {
  await context.clock.setSystemTime(moment().add(5, 'days').toDate());
  await context.setOffline(true);
  await app.pressButton('EU medicines');
  await expect(
    app.getText(/^Offline — data published \d+ \w+ \d{4}, [4-6] days old/),
  ).toBeVisible();
  await app.pressButton('Quorvex');
  await expect(app.getGroup('EU indications')).toContainText('Quorvex is indicated');
});

test('a start in airplane mode attempts no refresh', async ({ app, context, standIn }) => {
  await context.clock.setSystemTime(moment().add(2, 'days').toDate());
  // The page itself must still load, so only the reported state is offline.
  await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  standIn.state.requestUrls = [];
  const restartedApp = await app.restartApp('/eu');
  await restartedApp.getButton('Quorvex').waitFor();
  await expect(restartedApp.getText(/^Offline/)).toBeVisible();
  expect(standIn.state.requestUrls).toEqual([]);
});
