import { identifyEvents } from '@/models/events/event-identity';
import { syncWatchlist } from '@/services/refresh/sync-watchlist';
import { findUnseenEvents, markEventsSeen } from '@/services/unseen-events';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { events } from '@/storage/release/schema/events';
import * as tables from '@/storage/release/schema/tracking';
import { restoreEntries } from '@/storage/user/restore-entries';
import { removedEntries, seenMarks, watchItems } from '@/storage/user/schema';
import { listSeenMarks } from '@/storage/user/seen-mark-repository';
import { removeWatchItems, starTarget } from '@/storage/user/watchlist-repository';

import { buildEuRecord } from '../../support/eu-builders';
import { buildEvent } from '../../support/event-builders';
import { buildUsRecord } from '../../support/us-builders';
import { buildWatchItem } from '../../support/user-builders';
import { addLateEvents, QUORVEX_ID } from '../../support/watched-sample';
import { startRefreshHarness, type RefreshHarness } from '../refresh/refresh-harness';

const US_ID = buildUsRecord().key;
const EU_ID = buildEuRecord().key;
const APPROVAL = buildEvent('approved', '2026-03-02');
const OPINION = buildEvent('positiveOpinion', '2026-02-26');
const SUPPLEMENT = buildEvent('efficacySupplement', '2026-06-01');

let harness: RefreshHarness;
let publishedMedicines;

beforeAll(async () => {
  harness = await startRefreshHarness();
});
afterAll(() => harness.close());

beforeEach(async () => {
  publishedMedicines = [];
  for (const table of [watchItems, seenMarks, removedEntries]) {
    await writeUserData((database) => database.delete(table));
  }
});

const writeUserData = (operation) => harness.userStore.runTransaction(operation);
const buildStar = (targetId) => buildWatchItem({ id: targetId, targetId });
const markSeen = (id) =>
  writeUserData((database) => markEventsSeen(database, harness.releaseStore, [id]));

async function starMedicine(id) {
  await writeUserData((database) => starTarget(database, buildStar(id)));
  await markSeen(id);
}

function buildMedicine({ us, eu }) {
  return {
    id: eu ? EU_ID : US_ID,
    aliases: us ? [US_ID] : [],
    us: us ? buildUsRecord({ events: us }) : null,
    eu: eu ? buildEuRecord({ events: eu }) : null,
  };
}

/** Replaces the installed rows with the release of `day`, and runs the last step of a refresh. */
async function installRelease(day, eventLists, reportedDate = day) {
  const medicines = eventLists.map(buildMedicine);
  publishedMedicines = identifyEvents(medicines, publishedMedicines, () => reportedDate);
  await harness.releaseStore.runTransaction(async (database) => {
    const metadata = { ...(await getReleaseMetadata(database)), publishedAt: `${day}T06:00:00Z` };
    await database.update(tables.releaseMetadata).set({ metadata });
    for (const table of [
      tables.medicines,
      tables.usRecords,
      tables.euRecords,
      tables.aliases,
      events,
    ]) {
      await database.delete(table);
    }
    await insertMedicines(database, publishedMedicines);
  });
  await syncWatchlist(harness);
}

async function listUnseenKinds() {
  return Object.values(await findUnseenEvents(harness))
    .flat()
    .map(({ kind }) => kind);
}

describe('a medicine starred on 1 June', () => {
  beforeEach(async () => {
    await installRelease('2026-06-01', [{ us: [APPROVAL, SUPPLEMENT] }]);
    await starMedicine(US_ID);
  });

  const installWith = (...newEvents) =>
    installRelease('2026-06-09', [{ us: [APPROVAL, SUPPLEMENT, ...newEvents] }]);

  test('has no unseen event, although its events were reported on that day', async () => {
    expect(await listUnseenKinds()).toEqual([]);
  });

  test('has each kind of label change as unseen, newest first', async () => {
    await installWith(
      buildEvent('indicationsChanged', '2026-06-03'),
      buildEvent('dosingChanged', '2026-06-05'),
      buildEvent('boxedWarningChanged', '2026-06-04'),
    );
    expect(await listUnseenKinds()).toEqual([
      'dosingChanged',
      'boxedWarningChanged',
      'indicationsChanged',
    ]);
  });

  test.each(['2026-04-14', null])('has a late report with the date %s as unseen', async (date) => {
    await installWith(buildEvent('revoked', date));
    expect(await listUnseenKinds()).toEqual(['revoked']);
  });

  test('keeps an event unseen through later releases, until it is marked', async () => {
    await installWith(buildEvent('revoked', '2026-06-05'));
    await installRelease('2026-09-01', [{ us: publishedMedicines[0].us.events }]);
    expect(await listUnseenKinds()).toEqual(['revoked']);
    await markSeen(US_ID);
    expect(await listUnseenKinds()).toEqual([]);
  });

  test.each([{ use: 'Gout' }, { date: '2026-06-04' }])(
    'ignores an event that gained %j',
    async (changes) => {
      await installRelease('2026-06-09', [{ us: [APPROVAL, { ...SUPPLEMENT, ...changes }] }]);
      expect(await listUnseenKinds()).toEqual([]);
    },
  );

  test('has only later events as unseen after the publisher began a new archive', async () => {
    publishedMedicines = [];
    const us = [
      buildEvent('efficacySupplement', '2026-04-01'),
      buildEvent('revoked', '2026-06-05'),
    ];
    await installRelease('2026-06-09', [{ us }], null);
    expect(await listUnseenKinds()).toEqual(['revoked']);
  });

  test('keeps its unseen event through a removal and Undo', async () => {
    await installWith(buildEvent('revoked', '2026-06-05'));
    const entryIds = await writeUserData((database) =>
      removeWatchItems(database, [buildStar(US_ID)]),
    );
    await writeUserData((database) => restoreEntries(database, entryIds));
    expect(await listUnseenKinds()).toEqual(['revoked']);
  });

  test('is restored without the events of the time that it was removed', async () => {
    const entryIds = await writeUserData((database) =>
      removeWatchItems(database, [buildStar(US_ID)]),
    );
    await installWith(buildEvent('revoked', '2026-06-05'));
    await writeUserData((database) => restoreEntries(database, entryIds));
    expect(await listUnseenKinds()).toEqual([]);
  });

  test('loses its mark once the star is erased', async () => {
    await writeUserData((database) => database.delete(watchItems));
    await installWith();
    expect(await harness.userStore.runQuery(listSeenMarks)).toEqual([]);
  });
});

test('a star without a mark, as after an upgrade, starts from its first release', async () => {
  await writeUserData((database) => starTarget(database, buildStar(US_ID)));
  await installRelease('2026-05-01', [{ us: [APPROVAL] }]);
  expect(await listUnseenKinds()).toEqual([]);
  await installRelease('2026-06-01', [{ us: [APPROVAL, SUPPLEMENT] }]);
  expect(await listUnseenKinds()).toEqual(['efficacySupplement']);
});

test('a star whose page closed before it was marked gets the events of the next refresh', async () => {
  await harness.refreshService.clearCache();
  await harness.refreshService.refreshNow();
  await writeUserData((database) => starTarget(database, buildStar(QUORVEX_ID)));
  harness.state.release = await addLateEvents(harness.state.release);
  await harness.refreshService.refreshNow();
  expect(await listUnseenKinds()).toEqual(['dosingChanged', 'newUseRecommended']);
});

describe('a merge of two records', () => {
  beforeEach(async () => {
    await installRelease('2026-03-03', [{ us: [APPROVAL] }, { eu: [OPINION] }]);
    await installRelease('2026-05-01', [{ us: [APPROVAL] }, { eu: [OPINION] }]);
    await starMedicine(US_ID);
  });

  test('keeps an unseen event, and adds none of the other record’s history', async () => {
    await installRelease('2026-06-09', [{ us: [APPROVAL, SUPPLEMENT], eu: [OPINION] }]);
    expect(await listUnseenKinds()).toEqual(['efficacySupplement']);
  });

  test('keeps as seen what was seen under either star', async () => {
    const eu = [OPINION, buildEvent('authorised', '2026-05-04')];
    await installRelease('2026-05-05', [{ us: [APPROVAL] }, { eu }]);
    await starMedicine(EU_ID);
    await installRelease('2026-06-09', [{ us: [APPROVAL], eu }]);
    expect(await listUnseenKinds()).toEqual([]);
  });
});

test('Clear cache changes neither what is seen nor what is unseen', async () => {
  await installRelease('2026-05-01', [{ us: [APPROVAL] }]);
  await starMedicine(US_ID);
  await installRelease('2026-06-01', [{ us: [APPROVAL, SUPPLEMENT] }]);
  await harness.refreshService.clearCache();
  expect(await listUnseenKinds()).toEqual([]);

  await harness.refreshService.refreshNow();
  await installRelease('2026-06-09', [{ us: [APPROVAL, SUPPLEMENT] }]);
  expect(await listUnseenKinds()).toEqual(['efficacySupplement']);
});
