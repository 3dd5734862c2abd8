import moment from 'moment';

import { removeChangeFiles, reviseRelease } from '@dev/stand-in/release-variants';
import { AppPage } from './support/app-page';
import { corruptReleaseFile } from './support/database-files';
import { expect, test } from './support/fixtures';

const INTERRUPTION_COUNT = 20;
const INTERRUPTION_TIMEOUT_MILLISECONDS = 60_000;
// Large enough that download and install each last for several interruption points.
const PADDING_BYTE_COUNT = 6_000_000;

async function expectWatchlistIntact(app: AppPage) {
  await app.pressButton('Watchlist');
  await expect(app.getButton('Quorvex')).toContainText('Pricing review');
  await expect(app.getButton('Aurevalve')).toBeVisible();
  await app.pressButton('Back');
}

/** A notice lasts only as long as its refresh, so the manifest is held until the notice is seen. */
async function restartExpectingNotice(app: AppPage, message: string) {
  let releaseManifest = () => {};
  const manifestRelease = new Promise<void>((resolve) => (releaseManifest = resolve));
  await app.page.context().route('**/manifest.json', async (route) => {
    await manifestRelease;
    await route.fallback();
  });
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getAlert()).toContainText(message);
  releaseManifest();
  return restartedApp;
}

test.beforeEach(async ({ app }) => {
  await app.pressButton('EU medicines', 'Quorvex', 'Add a note');
  await app.saveNote('Pricing review');
  await app.pressButton('Back', 'Back', 'Devices', 'Aurevalve', 'Add to watchlist');
  await app.getButton('Remove from watchlist').waitFor();
  await app.pressButton('Back', 'Back');
});

test('the app survives the page ending at 20 moments of a refresh', async ({
  app,
  standIn,
  sampleRelease,
}) => {
  test.setTimeout(INTERRUPTION_COUNT * INTERRUPTION_TIMEOUT_MILLISECONDS);
  standIn.state.release = await reviseRelease(
    sampleRelease,
    { version: 'calibration' },
    PADDING_BYTE_COUNT,
  );
  await app.pressButton('Settings', 'Refresh now');
  const startTime = Date.now();
  await app.getText('Release calibration').waitFor();
  const refreshMilliseconds = Date.now() - startTime;
  await app.pressButton('Back');

  let currentApp = app;
  for (let index = 0; index < INTERRUPTION_COUNT; index++) {
    const release = await reviseRelease(
      standIn.state.release,
      { version: `revision-${index}` },
      PADDING_BYTE_COUNT,
    );
    standIn.state.release = index % 2 === 0 ? release : removeChangeFiles(release);
    await currentApp.pressButton('Settings', 'Refresh now');
    await currentApp.page.waitForTimeout((refreshMilliseconds * index) / INTERRUPTION_COUNT);
    currentApp = await currentApp.restartApp();
    await expect(currentApp.getDataStatus()).toContainText(/verified · refreshed/);
    await expect(currentApp.getButton('7 authorised this week')).toBeVisible();
    await expectWatchlistIntact(currentApp);
  }
  await expect(currentApp.getDataStatus()).toContainText(`revision-${INTERRUPTION_COUNT - 1}`);
});

test('an interrupted refresh is reported and completed at the next start', async ({
  app,
  page,
  standIn,
  sampleRelease,
}) => {
  Object.assign(standIn.state, {
    fault: 'slow',
    release: await reviseRelease(sampleRelease, { version: 'next' }),
  });
  await Promise.all([
    page.waitForRequest(/manifest\.json/),
    app.pressButton('Settings', 'Refresh now'),
  ]);
  await page.close();
  standIn.state.fault = 'none';
  const restartedApp = await restartExpectingNotice(app, 'The last refresh was interrupted');
  await expect(restartedApp.getDataStatus()).toContainText('Release next · verified');
  await expectWatchlistIntact(restartedApp);
});

test('a download that a restart interrupted resumes at the next part', async ({
  app,
  page,
  standIn,
  sampleRelease,
}) => {
  standIn.state.release = removeChangeFiles(
    await reviseRelease(sampleRelease, { version: 'next' }, PADDING_BYTE_COUNT),
  );
  const partUrls = standIn.state.release.index.parts.map(({ file }) => `/release/${file}`);
  // A route that is never fulfilled holds the request.
  await page.route(`**${partUrls[3]}`, () => {});
  await Promise.all([
    page.waitForRequest(`**${partUrls[3]}`),
    app.pressButton('Settings', 'Refresh now'),
  ]);
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getDataStatus()).toContainText('Release next · verified');
  const stagedUrls = partUrls.slice(0, 3);
  expect(standIn.state.requestUrls.filter((url) => stagedUrls.includes(url))).toEqual(stagedUrls);
});

test('full storage fails the refresh and keeps the old release', async ({
  app,
  page,
  context,
  standIn,
  sampleRelease,
}) => {
  const { usage = 0 } = await page.evaluate(() => navigator.storage.estimate());
  const session = await context.newCDPSession(await context.newPage());
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: standIn.url,
    quotaSize: usage + 2_000_000,
  });
  standIn.state.release = await reviseRelease(
    sampleRelease,
    { version: 'next' },
    PADDING_BYTE_COUNT,
  );
  await app.refreshData();

  const restartedApp = await app.restartApp();
  await expect(restartedApp.getDataStatus()).toContainText(
    /Release sample-.*too little free storage/,
  );
  await expect(restartedApp.getButton('7 authorised this week')).toBeVisible();
  await expectWatchlistIntact(restartedApp);
});

for (const [part, startOffset] of [
  ['header', 0],
  ['tables', 32_768],
] as const) {
  test(`a release.db with corrupt ${part} is reported and downloaded again`, async ({
    app,
    page,
    context,
  }) => {
    await page.close();
    await corruptReleaseFile(context, startOffset);
    const restartedApp = await restartExpectingNotice(app, 'was damaged');
    await expect(restartedApp.getButton('7 authorised this week')).toBeVisible();
    await expectWatchlistIntact(restartedApp);
  });
}

test('an older release is refused', async ({ app, standIn, sampleRelease }) => {
  standIn.state.release = await reviseRelease(sampleRelease, {
    version: 'old',
    publishedAt: '2020-01-01T00:00:00.000Z',
  });
  await app.refreshData();
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getDataStatus()).toContainText(
    /Release sample-.*older than the one on this phone/,
  );
  await expectWatchlistIntact(restartedApp);
});

test('a clock moved back is reported and does not block the refresh', async ({
  app,
  context,
  standIn,
  sampleRelease,
}) => {
  standIn.state.release = await reviseRelease(sampleRelease, { version: 'next' });
  await context.clock.setSystemTime(moment().subtract(30, 'days').toDate());
  const restartedApp = await app.restartApp();
  await expect(restartedApp.getText('Check the clock')).toBeVisible();
  await expect(restartedApp.getDataStatus()).toContainText('Release next · verified');
  await expectWatchlistIntact(restartedApp);
});

test('a second tab says so, and works once the first is closed', async ({ page, context }) => {
  const secondApp = new AppPage(await context.newPage());
  await secondApp.page.goto('/');
  await expect(secondApp.getText('Twindocket is open in another tab')).toBeVisible();
  await page.close();
  await secondApp.pressButton('Reload');
  await expectWatchlistIntact(secondApp);
});
