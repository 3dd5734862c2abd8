import { parseFilters } from '@/models/list-filters';
import { getStarredRecord } from '@/models/user/watch-item';
import type { Database } from '@/storage/database';
import { listSavedFilters } from '@/storage/user/saved-filter-repository';
import { getSettings } from '@/storage/user/settings-repository';
import { listWatchItems } from '@/storage/user/watchlist-repository';

import formatOneSql from '../../fixtures/user-format-1.sql';
import { buildWatchItem, createUserDatabase } from '../../support/user-builders';

describe('a user.db of format version 1', () => {
  let database: Database;

  beforeAll(async () => {
    database = await createUserDatabase(formatOneSql);
  });

  test('keeps its stars and notes', async () => {
    expect(await listWatchItems(database)).toMatchObject([
      buildWatchItem({ note: "Ménière's ≥12 years 💊" }),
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
    const records = (await listWatchItems(database)).map(getStarredRecord);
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
