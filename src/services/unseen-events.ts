import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { mergeSeenMarks, type UnseenEvents } from '@/models/user/seen-mark';
import { listStarredMedicineIds } from '@/models/user/watch-item';
import type { Database } from '@/storage/database';
import { findInstalledRelease } from '@/storage/release/release-file';
import {
  buildSeenMarks,
  listEventsReportedSince,
  resolveMedicineIds,
} from '@/storage/release/watched-event-repository';
import type { SqliteStore } from '@/storage/sqlite-store';
import { listRemovedEntries } from '@/storage/user/removed-entry-repository';
import {
  deleteSeenMarks,
  getSeenDatesJson,
  listSeenMarks,
  saveSeenMarks,
} from '@/storage/user/seen-mark-repository';
import { listWatchItems } from '@/storage/user/watchlist-repository';

import type { DataContext } from './app-dependencies';

/**
 * An event is unseen when it was reported since its medicine's mark, and the mark lacks its id. A
 * medicine without a mark has none. The medicine with the newest event is the first key.
 */
export async function findUnseenEvents({
  userStore,
  releaseStore,
}: Pick<DataContext, 'userStore' | 'releaseStore'>): Promise<UnseenEvents> {
  const datesJson = await userStore.runQuery(getSeenDatesJson);
  if (datesJson === '{}' || !(await releaseStore.runExclusive(findInstalledRelease))) return {};
  const events = await releaseStore.runQuery((database) =>
    listEventsReportedSince(database, datesJson),
  );
  const medicineIds = uniq(events.map(({ medicineId }) => medicineId));
  const marksById = keyBy(
    await userStore.runQuery((database) => listSeenMarks(database, medicineIds)),
    'medicineId',
  );
  const unseenEvents = events.filter(
    ({ id, medicineId, isDuplicate }) =>
      !isDuplicate && !marksById[medicineId]?.eventIds.includes(id),
  );
  return groupBy(
    orderBy(unseenEvents, ({ date, reportedDate }) => date ?? reportedDate, 'desc'),
    'medicineId',
  );
}

/** Ids that the release lacks at present stay marked, such as confirmations after Clear cache. */
export async function markEventsSeen(
  userDatabase: Database,
  releaseStore: SqliteStore,
  medicineIds: string[],
): Promise<void> {
  const storedMarks = keyBy(await listSeenMarks(userDatabase, medicineIds), 'medicineId');
  const marks = await releaseStore.runQuery((database) => buildSeenMarks(database, medicineIds));
  const changedMarks = marks
    .map((mark) => ({
      ...mark,
      eventIds: union(storedMarks[mark.medicineId]?.eventIds, mark.eventIds),
    }))
    .filter((mark) => !isEqual(mark, storedMarks[mark.medicineId]));
  await saveSeenMarks(userDatabase, changedMarks);
}

/** Call it before an install, so that what the next release adds is unseen for every star. */
export async function markNewStars({ userStore, releaseStore }: DataContext): Promise<void> {
  if (!(await releaseStore.runExclusive(findInstalledRelease))) return;
  await userStore.runTransaction(async (database) => {
    const starredIds = listStarredMedicineIds(await listWatchItems(database));
    const markedIds = Object.keys(JSON.parse(await getSeenDatesJson(database)));
    await markEventsSeen(database, releaseStore, difference(starredIds, markedIds));
  });
}

/**
 * Call it once the stars have their current ids. A star without a mark starts from the installed
 * release, and so does a removed one, so that neither an upgrade nor Restore makes old events new.
 */
export async function syncSeenMarks(
  userDatabase: Database,
  releaseStore: SqliteStore,
): Promise<void> {
  const markedIds = await retargetSeenMarks(userDatabase, releaseStore);
  const starredIds = listStarredMedicineIds(await listWatchItems(userDatabase));
  const removedItems = (await listRemovedEntries(userDatabase)).flatMap((entry) =>
    entry.kind === 'savedFilter' ? [] : entry.content,
  );
  const removedIds = difference(listStarredMedicineIds(removedItems), starredIds);
  await deleteSeenMarks(userDatabase, difference(markedIds, starredIds, removedIds));
  await markEventsSeen(userDatabase, releaseStore, [
    ...difference(starredIds, markedIds),
    ...removedIds,
  ]);
}

/** Moves each mark to its medicine's current id. Resolves to the ids that then have a mark. */
async function retargetSeenMarks(
  userDatabase: Database,
  releaseStore: SqliteStore,
): Promise<string[]> {
  const storedMarks = keyBy(await listSeenMarks(userDatabase), 'medicineId');
  const storedIds = Object.keys(storedMarks);
  const currentIds = await releaseStore.runQuery((database) =>
    resolveMedicineIds(database, storedIds),
  );
  const marksByCurrentId = groupBy(
    storedMarks,
    ({ medicineId }) => currentIds.get(medicineId) ?? medicineId,
  );
  const changedMarks = Object.entries(marksByCurrentId)
    .map(([medicineId, marks]) => ({ ...marks.reduce(mergeSeenMarks), medicineId }))
    .filter((mark) => !isEqual(mark, storedMarks[mark.medicineId]));
  const markedIds = Object.keys(marksByCurrentId);
  await deleteSeenMarks(userDatabase, difference(storedIds, markedIds));
  await saveSeenMarks(userDatabase, changedMarks);
  return markedIds;
}
