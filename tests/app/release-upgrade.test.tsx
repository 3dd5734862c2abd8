import { screen } from 'expo-router/testing-library';

import { updateSettings } from '@/storage/user/settings-repository';
import { saveWatchItems } from '@/storage/user/watchlist-repository';

import { installFormat1Release } from '../support/format-1-release-file';
import { buildWatchItem } from '../support/user-builders';
import { renderApp } from './render-app';

async function prepareUpgradedPhone({ releaseStore, userStore }) {
  await installFormat1Release(releaseStore);
  await userStore.runTransaction(async (database) => {
    await updateSettings(database, { lastRefreshAt: new Date().toISOString() });
    await saveWatchItems(database, [buildWatchItem({ note: 'Pricing review' })]);
  });
}

test.each([
  ['/eu', /^Twindocket needs to download it again/],
  ['/watchlist', /Pricing review/],
])('with a format 1 release and no host, %s shows %s', async (initialUrl, expectedText) => {
  await renderApp({ initialUrl, prepare: prepareUpgradedPhone });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
