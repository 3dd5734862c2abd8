import moment from 'moment';

import { RequestError } from '@/services/request-error';
import { updateSettings } from '@/storage/user/settings-repository';
import { listWatchItems, saveWatchItems } from '@/storage/user/watchlist-repository';

import { reviseRelease } from '@dev/stand-in/release-variants';
import { buildWatchItem } from '../../support/user-builders';
import { startRefreshHarness, type RefreshHarness } from './refresh-harness';

let harness: RefreshHarness;

beforeEach(async () => {
  harness = await startRefreshHarness();
});
afterEach(() => harness.close());

describe('the 24-hour limit', () => {
  const setLastAttempt = (hoursAgo: number) =>
    harness.userStore.runTransaction((database) =>
      updateSettings(database, {
        lastAttemptAt: moment().subtract(hoursAgo, 'hours').toISOString(),
      }),
    );

  test.each([
    [23, 0],
    [24, 1],
    [-1, 1],
  ])(
    '%i hours after a refresh, an automatic one makes %i manifest requests',
    async (hoursAgo, expectedCount) => {
      await setLastAttempt(hoursAgo);
      await harness.refreshService.refreshIfDue();
      expect(harness.countRequests(/manifest/)).toBe(expectedCount);
    },
  );

  test('a refresh that reached no host does not count', async () => {
    await setLastAttempt(30);
    harness.state.fault = 'unreachable';
    await harness.refreshService.refreshIfDue();
    Object.assign(harness.state, { fault: 'none', requestUrls: [] });
    await harness.refreshService.refreshIfDue();
    expect(harness.countRequests(/manifest/)).toBe(1);
  });

  test.each(['unavailable', 'error-page'])('the fault "%s" does not count', async (fault) => {
    await setLastAttempt(30);
    harness.state.fault = fault;
    await harness.refreshService.refreshIfDue();
    Object.assign(harness.state, { fault: 'none', requestUrls: [] });
    await harness.refreshService.refreshIfDue();
    expect(harness.countRequests(/manifest/)).toBe(1);
  });

  test('while the release host is down, the providers are not asked again the same day', async () => {
    await setLastAttempt(30);
    jest
      .spyOn(harness.releaseSource, 'fetchManifest')
      .mockRejectedValue(new RequestError('timeout', 'Timeout'));
    await harness.refreshService.refreshIfDue();
    expect(harness.state.requestUrls).toEqual([]);
  });

  test('clearing the cache lifts it', async () => {
    await harness.refreshService.clearCache();
    await harness.refreshService.refreshIfDue();
    expect(harness.countRequests(/index-/)).toBe(1);
  });

  test('two automatic refreshes at once run one', async () => {
    await setLastAttempt(30);
    await Promise.all([
      harness.refreshService.refreshIfDue(),
      harness.refreshService.refreshIfDue(),
    ]);
    expect(harness.countRequests(/manifest/)).toBe(1);
  });
});

test('two manual refreshes at once both run, and download a new release once', async () => {
  harness.state.release = await reviseRelease(harness.state.release, { version: 'next' });
  await Promise.all([harness.refreshService.refreshNow(), harness.refreshService.refreshNow()]);
  expect([harness.countRequests(/manifest/), harness.countRequests(/index-/)]).toEqual([2, 1]);
});

test('a confirmed approval survives a swap to a release that still has it as announced', async () => {
  await fetch(`${harness.url}/control/approve-announced`, { method: 'POST' });
  await harness.refreshService.refreshNow();

  harness.state.release = await reviseRelease(harness.state.release, {
    version: 'next',
    publishedAt: moment().add(1, 'hour').toISOString(),
  });
  for (const confirmation of harness.confirmations)
    jest.spyOn(confirmation, 'fetchPayload').mockRejectedValue(new Error('HTTP 500'));
  await harness.refreshService.refreshNow();

  expect((await harness.getRelease())?.version).toBe('next');
  expect((await harness.findMedicine('Lumavex')).us?.status).toBe('approved');
});

describe('the watchlist after a refresh', () => {
  async function refreshWithItems(...items: ReturnType<typeof buildWatchItem>[]) {
    await harness.userStore.runTransaction((database) => saveWatchItems(database, items));
    await harness.refreshService.refreshNow();
    return harness.userStore.runQuery(listWatchItems);
  }

  test('two notes that meet on one medicine are both kept', async () => {
    const { id, us, eu } = await harness.findMedicine('Zerolyn');
    const items = await refreshWithItems(
      buildWatchItem({ id: 'a', targetId: us!.key, note: 'US launch' }),
      buildWatchItem({ id: 'b', targetId: eu!.key, note: 'EU price' }),
    );
    expect(items).toMatchObject([
      { targetId: id, note: 'US launch' },
      { targetId: id, note: 'EU price' },
    ]);
  });

  test('a star without a note folds into the item that has one', async () => {
    const { us, eu } = await harness.findMedicine('Zerolyn');
    const items = await refreshWithItems(
      buildWatchItem({ id: 'a', targetId: us!.key }),
      buildWatchItem({ id: 'b', targetId: eu!.key, note: 'EU price' }),
    );
    expect(items).toMatchObject([{ id: 'b', note: 'EU price' }]);
  });

  test('an item whose record left the release is unchanged', async () => {
    const item = buildWatchItem({ targetId: 'eu-009999', name: 'Olvetra', note: 'Ask the holder' });
    expect(await refreshWithItems(item)).toEqual([item]);
  });
});
