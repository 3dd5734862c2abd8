import moment from 'moment';

import type { Database } from '@/storage/database';
import {
  deleteExpiredEntries,
  deleteRemovedEntries,
  listRemovedEntries,
} from '@/storage/user/removed-entry-repository';
import { restoreEntries } from '@/storage/user/restore-entries';
import {
  insertSavedFilter,
  listSavedFilters,
  removeSavedFilter,
} from '@/storage/user/saved-filter-repository';
import {
  listWatchItems,
  removeWatchItems,
  saveNote,
  starTarget,
} from '@/storage/user/watchlist-repository';

import { buildSavedFilter, buildWatchItem, createUserDatabase } from '../../support/user-builders';

const ITEM = buildWatchItem({ note: 'Pricing review' });
const NEW_STAR = buildWatchItem({ id: 'item-2' });

let database: Database;

const listNotes = async () => (await listWatchItems(database)).map((item) => item.note);
const listRemovedNotes = async () =>
  (await listRemovedEntries(database)).map((entry) => entry.content.note);

beforeEach(async () => {
  database = await createUserDatabase();
  await saveNote(database, ITEM);
});

describe('a removed item', () => {
  let entryIds: number[];

  beforeEach(async () => {
    entryIds = await removeWatchItems(database, [ITEM]);
  });

  test('leaves the watchlist', async () => {
    expect([await listNotes(), await listRemovedNotes()]).toEqual([[], ['Pricing review']]);
  });

  test('is not removed a second time', async () => {
    expect(await removeWatchItems(database, [ITEM])).toEqual([]);
  });

  test('is restored whole and once by a repeated Undo', async () => {
    await restoreEntries(database, entryIds);
    await restoreEntries(database, entryIds);
    expect([await listWatchItems(database), await listRemovedNotes()]).toEqual([[ITEM], []]);
  });

  test('returns with its note when its record is starred again, however often', async () => {
    await starTarget(database, NEW_STAR);
    await starTarget(database, NEW_STAR);
    expect([await listNotes(), await listRemovedNotes()]).toEqual([['Pricing review'], []]);
  });

  test('is listed once after a new note and Undo, and its old note stays restorable', async () => {
    await saveNote(database, { ...NEW_STAR, note: 'New note' });
    await restoreEntries(database, entryIds);
    expect([await listNotes(), await listRemovedNotes()]).toEqual([
      ['New note'],
      ['Pricing review'],
    ]);
  });

  test('does not return once it is erased', async () => {
    await deleteRemovedEntries(database, entryIds);
    await starTarget(database, NEW_STAR);
    expect(await listNotes()).toEqual(['']);
  });

  test.each([
    [29, ['Pricing review']],
    [31, []],
  ])('after %i days leaves the removed notes %p', async (dayCount, expectedNotes) => {
    await deleteExpiredEntries(database, moment().add(dayCount, 'days').toDate());
    expect(await listRemovedNotes()).toEqual(expectedNotes);
  });
});

test('a removal keeps the stored note, not that of an outdated row on screen', async () => {
  await removeWatchItems(database, [{ ...ITEM, note: '' }]);
  expect(await listRemovedNotes()).toEqual(['Pricing review']);
});

describe('an edited note', () => {
  test.each(['', 'x'])('can be restored after it is replaced by %p', async (note) => {
    await restoreEntries(database, await saveNote(database, { ...ITEM, note }));
    expect(await listNotes()).toEqual(['Pricing review']);
  });

  test('is itself kept when the earlier note is restored over it', async () => {
    await restoreEntries(database, await saveNote(database, { ...ITEM, note: 'Launch plan' }));
    expect(await listRemovedNotes()).toEqual(['Launch plan']);
  });

  test('leaves no removed entry when text is only added', async () => {
    expect(await saveNote(database, { ...ITEM, note: 'Pricing review in May' })).toEqual([]);
  });

  test('stays empty when its record is removed and starred again', async () => {
    await saveNote(database, { ...ITEM, note: '' });
    await removeWatchItems(database, [ITEM]);
    await starTarget(database, NEW_STAR);
    expect(await listNotes()).toEqual(['']);
  });
});

describe('a removed filter', () => {
  const filter = buildSavedFilter();
  let entryIds: number[];

  beforeEach(async () => {
    await insertSavedFilter(database, filter);
    entryIds = await removeSavedFilter(database, filter);
  });

  test('is restored whole', async () => {
    await restoreEntries(database, entryIds);
    expect(await listSavedFilters(database)).toEqual([filter]);
  });

  test('gets a numbered name when its own has been taken', async () => {
    await insertSavedFilter(database, buildSavedFilter({ id: 'filter-2', name: 'orphans' }));
    await restoreEntries(database, entryIds);
    expect(await listSavedFilters(database)).toContainEqual({ ...filter, name: 'Orphans (2)' });
  });
});
