import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { getLocalDate } from '@/models/calendar-date';
import { buildSampleRelease } from '@dev/build-sample-release';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { buildRelease } from '@release/build-release';
import { packageRelease } from '@release/publish/package-release';
import { SOURCES } from '@release/sources';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { renderApp } from './render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const MOVED_ENTRY_URL = '/medicine/us-action-wexcombe-therapeutics-wx-310';

let sampleRelease;

beforeAll(async () => {
  sampleRelease = await buildSampleRelease(new Date());
});

test("a filing's entry is company-reported, quotes its sentence and links to the filing", async () => {
  await renderApp({ initialUrl: MOVED_ENTRY_URL, release: sampleRelease });
  expect(await screen.findByText(/^“The FDA has extended the PDUFA .*”$/)).toBeOnTheScreen();
  expect(screen.getByText('Company-reported')).toBeOnTheScreen();
  fireEvent.press(screen.getByText(/^Wexcombe Therapeutics, 8-K filed/));
  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://example.org/filings/wexcombe-therapeutics-inc-4',
  );
});

test.each([
  [MOVED_ENTRY_URL, /Action date moved/],
  ['/medicine/us-action-fennick-bay-pharma-dorvelimab', /No decision was found in the 90 days/],
])('the history of %s reads %s', async (initialUrl, expectedText) => {
  await renderApp({ initialUrl, release: sampleRelease });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Upcoming gives the date of the filings', async () => {
  await renderApp({ initialUrl: '/upcoming', release: sampleRelease });
  expect(await screen.findByText(/^EMA, .* · SEC, /)).toBeOnTheScreen();
});

test.each(['/this-week', '/condition/Asthma'])(
  '%s has the filings among its sources',
  async (initialUrl) => {
    await renderApp({ initialUrl, release: sampleRelease });
    fireEvent.press(await screen.findByHintText('Shows where this data comes from'));
    expect(await screen.findByText('SEC filings')).toBeOnTheScreen();
  },
);

describe('without filings, Upcoming', () => {
  let release;

  beforeAll(async () => {
    const sample = createSampleSnapshots(getLocalDate(new Date()));
    const snapshots = new SnapshotSet();
    for (const source of SOURCES) {
      const snapshot = sample.getSnapshot(source);
      if (snapshot && source.id !== 'sec-filings') snapshots.setSnapshot(source, snapshot);
    }
    release = await packageRelease(
      await buildRelease({ snapshots, previousRelease: null, publishedAt: new Date() }),
    );
  });

  test('says that it is incomplete, and calls no source late', async () => {
    await renderApp({ initialUrl: '/upcoming', release });
    expect(await screen.findByText(/which is not all of them/)).toBeOnTheScreen();
    expect(screen.queryByText(/sources? (?:late|missing)/)).toBeNull();
  });

  test("gives only the date of EMA's data", async () => {
    await renderApp({ initialUrl: '/upcoming', release });
    expect(await screen.findByText(/^EMA, [^·]+$/)).toBeOnTheScreen();
  });
});
