import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { replaceFilters } from '@/hooks/filter-store';
import { buildSampleRelease } from '@dev/build-sample-release';
import type { PublishedRelease } from '@release/publish/release-directory';

import { addUnknownContent } from '../support/newer-release';
import { reportConnection } from './connection-events';
import { renderApp } from './render-app';

let release: PublishedRelease;
let newerRelease: PublishedRelease;

beforeAll(async () => {
  release = await buildSampleRelease(new Date());
  newerRelease = await addUnknownContent(release);
});

/** React Native throws on text outside a Text element, which a browser draws without complaint. */
function listBareStrings(node = screen.toJSON(), isInsideText = false): string[] {
  if (Array.isArray(node)) return node.flatMap((child) => listBareStrings(child, isInsideText));
  if (typeof node === 'string') return isInsideText ? [] : [node];
  return listBareStrings(node.children ?? [], node.type === 'Text');
}

const SCREENS = [
  ['/', '7 authorised this week'],
  ['/this-week', 'Authorised · 7'],
  ['/us', 'Lumavex'],
  ['/eu', 'Quorvex'],
  ['/upcoming', 'Decision pending'],
  ['/medicine/eu-009101', 'excluding patients with EGFR mutations'],
  ['/compare/eu-009301', 'Not authorised in this region'],
  ['/compare', /^Search for the medicines/],
  ['/targets', /^Type at least 2 characters/],
  ['/critical', 'Dorvaparin'],
  ['/cell-gene', 'Dermavoq'],
  ['/condition/Pancreatic cancer', 'Sotrelia'],
  ['/company/Northfield Pharma', 'Zerolyn'],
  ['/ingredient/maveltinib', 'Zerolyn'],
  ['/devices', 'This could not be loaded'],
  ['/trials', 'This could not be loaded'],
  ['/watchlist', 'Nothing saved yet — tap the star on any record.'],
  ['/removed', /^Nothing to restore/],
  ['/settings', /1 mismatch$/],
];

describe('with an unknown table, column, source and event kind in the release', () => {
  test.each(SCREENS)('%s renders with native components', async (initialUrl, expectedText) => {
    await renderApp({ initialUrl, release: newerRelease });
    await screen.findByText(expectedText);
    expect(listBareStrings()).toEqual([]);
  });
});

describe.each([
  ['/', '7 authorised this week'],
  ['/this-week', 'Authorised · 7'],
  ['/us', 'Lumavex'],
  ['/eu', 'Quorvex'],
  ['/upcoming', 'Decision pending'],
  ['/medicine/eu-009101', 'EU label'],
  ['/compare/eu-009301', 'Not authorised in this region'],
  ['/compare', /^Search for the medicines/],
  ['/targets', 'Acts on the target'],
  ['/critical', 'Dorvaparin'],
  ['/cell-gene', 'Dermavoq'],
  ['/condition/Pancreatic cancer', 'Sotrelia'],
  ['/company/Northfield Pharma', 'Zerolyn'],
  ['/ingredient/maveltinib', 'Zerolyn'],
])('%s', (initialUrl, expectedText) => {
  beforeAll(() => replaceFilters('targets', { search: 'KRAS' }));
  afterAll(() => replaceFilters('targets', {}));

  test('shows a spinner while its query runs', async () => {
    const prepare = ({ releaseStore }) =>
      jest.spyOn(releaseStore, 'runQuery').mockReturnValue(new Promise(() => {}));
    await renderApp({ initialUrl, release, prepare });
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('recovers from a failed query with Try again', async () => {
    const prepare = ({ releaseStore }) =>
      jest.spyOn(releaseStore, 'runQuery').mockRejectedValue(new Error('Query failed'));
    const { releaseStore } = await renderApp({ initialUrl, release, prepare });
    const retryButton = await screen.findByText('Try again');
    releaseStore.runQuery.mockRestore();
    fireEvent.press(retryButton);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offers the download when the phone has no data', async () => {
    await renderApp({ initialUrl });
    expect(await screen.findByText('Download data')).toBeOnTheScreen();
  });

  test('gives the age of its data offline', async () => {
    await renderApp({ initialUrl, release });
    await screen.findByText(expectedText);
    reportConnection(false);
    expect(screen.getByText(/^Offline — data published/)).toBeOnTheScreen();
    reportConnection(true);
  });
});

test.each(['/us', '/eu'])('pulling %s down runs a refresh', async (initialUrl) => {
  const { releaseSource } = await renderApp({ initialUrl, release });
  await screen.findAllByText(/^(Lumavex|Quorvex)$/);
  const fetchManifest = jest.spyOn(releaseSource, 'fetchManifest');
  fireEvent(screen.getByRole('searchbox'), 'refresh');

  await waitFor(() => expect(fetchManifest).toHaveBeenCalled());
});

test('a build without a release address says so', async () => {
  await renderApp();
  expect(await screen.findAllByText(/^This build has no release address/)).not.toHaveLength(0);
});

test('a render error shows a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const renderBrokenScreen = () => {
    throw new Error('Render failed');
  };
  await renderApp({ release, overrides: { upcoming: renderBrokenScreen } });
  fireEvent.press(await screen.findByText('Upcoming dates'));
  fireEvent.press(await screen.findByText('Go to Home'));
  expect(screen).toHavePathname('/');
});

test('an unknown link leads back to Home', async () => {
  await renderApp({ initialUrl: '/no-such-page', release });
  fireEvent.press(await screen.findByText('Go to Home'));
  expect(screen).toHavePathname('/');
});
