import omit from 'lodash/omit';

import { parseFilters } from '@/models/list-filters';
import { getStarredCopy } from '@/models/user/watch-item';
import type { Database } from '@/storage/database';
import { restoreEntries } from '@/storage/user/restore-entries';
import { listSavedFilters } from '@/storage/user/saved-filter-repository';
import { listSeenMarks } from '@/storage/user/seen-mark-repository';
import { getSettings } from '@/storage/user/settings-repository';
import { listWatchItems } from '@/storage/user/watchlist-repository';

import formatOneSql from '../../fixtures/user-format-1.sql';
import formatTwoSql from '../../fixtures/user-format-2.sql';
import { buildWatchItem, createUserDatabase } from '../../support/user-builders';

// The fixture's removed entries expire 30 days after their dates.
jest.useFakeTimers({ now: new Date('2027-01-09'), advanceTimers: true });

describe.each([
  [1, formatOneSql],
  [2, formatTwoSql],
])('a user.db of format version %i', (_version, fixtureSql) => {
  let database: Database;

  beforeAll(async () => {
    database = await createUserDatabase(fixtureSql);
  });

  test('keeps its stars and notes', async () => {
    expect(await listWatchItems(database)).toMatchObject([
      omit(buildWatchItem({ note: "Ménière's ≥12 years 💊" }), 'region'),
      { targetType: 'device', targetId: 'P260901', name: 'Aurevalve', note: 'Check sizes' },
      { targetType: 'device', targetId: 'Z-9080-2027', name: 'Glycora pump', note: '' },
      {
        targetType: 'trial',
        targetId: 'NCT99000011',
        name: 'Trelzotamab study',
        note: 'Readout in May',
      },
    ]);
  });

  test('keeps the copies of its starred device, recall and trial', async () => {
    const records = (await listWatchItems(database)).map(
      (item) => getStarredCopy(item)?.record ?? null,
    );
    expect(records).toMatchObject([
      null,
      { decisionCode: 'APPR' },
      { recallClass: 'I' },
      { phase: '3' },
    ]);
  });

  test('keeps a saved filter of every screen', async () => {
    const filters = await listSavedFilters(database);
    expect(
      filters.map(({ name, screen, params }) => [name, parseFilters(screen, params)]),
    ).toMatchObject([
      [
        'Orphan ATMPs',
        { search: 'gene', flags: ['isOrphan', 'isAtmp'], status: 'authorised', dayCount: 90 },
      ],
      ['Novel', { search: '', isNovelOnly: true, dayCount: 7 }],
      ['Pumps', { search: 'pump', list: 'recalls' }],
      ['Open', { search: 'asthma', status: 'RECRUITING' }],
      ['KRAS', { search: 'KRAS' }],
      ['Insulins', { search: 'insulin' }],
      ['US only', { search: '', region: 'US' }],
    ]);
  });

  test('keeps its settings', async () => {
    expect(await getSettings(database)).toMatchObject({
      backgroundRefresh: false,
      disclaimerAccepted: true,
      lastRefreshAt: '2027-01-07T08:12:00.000Z',
    });
  });
});

describe('format version 2', () => {
  test('keeps the region and copy dates of its stars', async () => {
    expect(await listWatchItems(await createUserDatabase(formatTwoSql))).toMatchObject([
      { region: 'US' },
      { liveDataDate: '2027-01-02', liveRetrievedAt: '2027-01-03T08:59:00.000Z' },
      { liveDataDate: null, liveRetrievedAt: null },
      { liveDataDate: '2027-01-08' },
    ]);
  });

  test('keeps its seen marks', async () => {
    expect(await listSeenMarks(await createUserDatabase(formatTwoSql))).toEqual([
      {
        medicineId: 'eu-009101',
        releaseDate: '2027-01-07',
        eventIds: ['EU:approval', 'US:approval'],
      },
    ]);
  });

  test('restores its removed star, note and filter', async () => {
    const database = await createUserDatabase(formatTwoSql);
    await restoreEntries(database, [1, 2, 3]);
    expect((await listWatchItems(database)).map((item) => item.note)).toEqual(
      expect.arrayContaining(['Ask the holder', 'First draft']),
    );
    expect(await listSavedFilters(database)).toContainEqual(
      expect.objectContaining({ name: 'Class I' }),
    );
  });
});
