import { describeFailure, STORAGE_FULL_MESSAGE } from '@/services/failure-description';
import { CacheStore } from '@/storage/cache/cache-store';
import { cacheLivePage, findCachedCopy } from '@/storage/cache/live-cache-repository';
import cacheBundle from '@/storage/cache/migrations/migrations';
import { swapViewedFingerprints } from '@/storage/cache/viewed-list-repository';
import { createDatabase, queryValue } from '@/storage/database';
import type { SqliteFile } from '@/storage/sqlite-file';
import { prepareUserDatabase } from '@/storage/user/prepare-user-database';
import { listSeenMarks } from '@/storage/user/seen-mark-repository';
import { getSettings, updateSettings } from '@/storage/user/settings-repository';
import { findWatchItems, listWatchItems, saveNote } from '@/storage/user/watchlist-repository';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';

import formatOneSql from '../../fixtures/user-format-1.sql';
import formatTwoSql from '../../fixtures/user-format-2.sql';
import { buildDatabaseBytes } from '../../support/database-bytes';
import { openSqlJsFile } from '../../support/sql-js-file';
import { buildTrialCopy, buildWatchItem } from '../../support/user-builders';

const FIXTURE_ITEM_COUNT = 4;

const COPY = buildTrialCopy({
  id: 'NCT99000011',
  title: 'Trelzotamab study',
  status: 'TERMINATED',
});
const FORMAT_ONE_WITH_CACHES = `${formatOneSql}
  INSERT INTO cached_confirmations VALUES ('union-register', '2027-01-07T08:12:00.000Z', '{}');
  INSERT INTO viewed_lists VALUES ('EU', '{"eu-009101":"authorised"}');
  INSERT INTO cached_live_records VALUES
    ('trials', 'NCT99000011', 'TERMINATED', NULL, '2027-01-07', 1, '', '${JSON.stringify(COPY.record)}');`;

async function openSqlJsBytes(bytes: Uint8Array) {
  const file = {
    ...createSqlJsDriver(await openSqlJsConnection(bytes)),
    erase: async () => Object.assign(file, await openSqlJsFile()),
  };
  return file;
}

const createFile = async (contentsSql: string, corruptObjectName?: string) =>
  openSqlJsBytes(await buildDatabaseBytes(contentsSql, corruptObjectName));

async function openUserFile(file: SqliteFile) {
  const cacheStore = new CacheStore(() => openSqlJsFile());
  await prepareUserDatabase(file, cacheStore);
  return { file, cacheStore, database: createDatabase(file) };
}

describe('the migration from format 1', () => {
  test('moves the live records to cache.db', async () => {
    const { cacheStore } = await openUserFile(await createFile(FORMAT_ONE_WITH_CACHES));
    expect(
      await cacheStore.runQuery((database) => findCachedCopy(database, 'NCT99000011')),
    ).toEqual({ record: COPY.record, dataDate: '2027-01-07', retrievedAt: null });
  });

  test('discards the viewed lists, so that the upgrade marks no row', async () => {
    const { cacheStore } = await openUserFile(await createFile(FORMAT_ONE_WITH_CACHES));
    expect(
      await cacheStore.runQuery((database) => swapViewedFingerprints(database, 'EU', '{}')),
    ).toBeNull();
  });

  test('gives a star the newer copy that only the cache held', async () => {
    const { database } = await openUserFile(await createFile(FORMAT_ONE_WITH_CACHES));
    expect(await findWatchItems(database, ['NCT99000011'])).toMatchObject([
      { note: 'Readout in May', liveRecord: { status: 'TERMINATED' }, liveDataDate: '2027-01-07' },
    ]);
  });

  test.each([
    'cached_confirmations',
    'cached_live_records',
    'cached_live_records_order',
    'sqlite_autoindex_viewed_lists_1',
  ])('leaves an intact file with every note when a page of %s is corrupt', async (objectName) => {
    const { file, database } = await openUserFile(
      await createFile(FORMAT_ONE_WITH_CACHES, objectName),
    );
    expect(await listWatchItems(database)).toHaveLength(FIXTURE_ITEM_COUNT);
    expect(await queryValue(file, 'PRAGMA integrity_check')).toBe('ok');
  });
});

describe('corrupt settings', () => {
  test.each(['{"cut', '42'])(
    'the value %s reads as its default, and the others are kept',
    async (value) => {
      const sql = `${formatTwoSql} UPDATE settings SET value = '${value}' WHERE name = 'backgroundRefresh'`;
      const { database } = await openUserFile(await createFile(sql));
      expect(await getSettings(database)).toMatchObject({
        backgroundRefresh: true,
        disclaimerAccepted: true,
      });
    },
  );

  test.each([
    [1, formatOneSql],
    [2, formatTwoSql],
  ])(
    'a corrupt page in format %i keeps the notes, and settings can be saved again',
    async (_version, fixtureSql) => {
      const { database } = await openUserFile(await createFile(fixtureSql, 'settings'));
      await updateSettings(database, { disclaimerAccepted: true });
      expect(await listWatchItems(database)).toHaveLength(FIXTURE_ITEM_COUNT);
      expect(await getSettings(database)).toMatchObject({ disclaimerAccepted: true });
    },
  );
});

test('a corrupt table of seen marks is replaced, and the notes are kept', async () => {
  const { database } = await openUserFile(await createFile(formatTwoSql, 'seen_marks'));
  expect(await listSeenMarks(database)).toEqual([]);
  expect(await listWatchItems(database)).toHaveLength(FIXTURE_ITEM_COUNT);
});

test('a malformed record copy does not hide its note', async () => {
  const { database } = await openUserFile(
    await createFile(`${formatTwoSql} UPDATE watch_items SET live_record = '{"cut'`),
  );
  expect(await findWatchItems(database, ['P260901'])).toMatchObject([{ note: 'Check sizes' }]);
});

test.each([
  [
    'a corrupt page',
    () =>
      createFile(`${cacheBundle.migrations.m0000} PRAGMA user_version = 1`, 'cached_live_records'),
  ],
  ['no SQLite header', () => openSqlJsBytes(new Uint8Array(4096).fill(0xab))],
])('a cache.db with %s is replaced by a working one', async (_description, openFile) => {
  const cacheStore = new CacheStore(openFile);
  await cacheStore.runTransaction((database) =>
    cacheLivePage(database, {
      query: { list: 'trials', term: '' },
      isFirstPage: true,
      copies: [COPY],
    }),
  );
  expect(await cacheStore.runQuery((database) => findCachedCopy(database, 'NCT99000011'))).toEqual(
    COPY,
  );
});

test('a full disk is described without the query or the note', async () => {
  const { file, database } = await openUserFile(await createFile(formatTwoSql));
  await file.executeScript('PRAGMA max_page_count = 1');
  const item = buildWatchItem({ note: '💊'.repeat(1000) });
  expect(await saveNote(database, item).catch(describeFailure)).toBe(STORAGE_FULL_MESSAGE);
});
