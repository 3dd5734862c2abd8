import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { parsePublishedValue } from '@/models/published-value';
import { findMedicineDetail } from '@/storage/release/medicine-detail-repository';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { findDosing } from '@/storage/release/label-repository';
import { describeTable } from '@/storage/release/release-tables';
import { RELEASE_SCHEMA } from '@/storage/release/schema';
import { dosings } from '@/storage/release/schema/labels';

import { addUnknownContent } from '../../support/newer-release';
import { startRefreshHarness } from './refresh-harness';

test.each([
  ['the metadata', getReleaseMetadata],
  ['every record', (database) => listLinkedMedicines(database)],
  ['a label', (database) => findMedicineDetail(database, 'eu-009101')],
  [
    'a dosing text',
    async (database) => findDosing(database, (await database.select().from(dosings).get()).id),
  ],
  ['a target search', (database) => searchMolecularNames(database, 'KRAS')],
])('%s reads the same in a release with unknown content', async (_description, readValue) => {
  const harness = await startRefreshHarness();
  const expectedValue = await harness.releaseStore.runQuery(readValue);
  harness.state.release = await addUnknownContent(harness.state.release);
  await harness.refreshService.refreshNow();
  harness.close();
  expect((await harness.getRelease()).sha256).toBe(harness.state.release.manifest.sha256);
  expect(await harness.releaseStore.runQuery(readValue)).toEqual(expectedValue);
});

describe('parsePublishedValue', () => {
  const kindSchema = z.enum(['known']);

  test('reads an unknown value outside a list as null', () => {
    const schema = z.object({ kind: kindSchema.nullable() });
    expect(parsePublishedValue(schema, { kind: 'new' })).toEqual({ kind: null });
  });

  test('reads a nullable object that holds an unknown value as null', () => {
    const schema = z.object({ detail: z.object({ kind: kindSchema }).nullable() });
    expect(parsePublishedValue(schema, { detail: { kind: 'new' } })).toEqual({ detail: null });
  });

  test('leaves out an optional object that holds an unknown value', () => {
    const schema = z.object({ detail: z.object({ kind: kindSchema }).optional() });
    expect(parsePublishedValue(schema, { detail: { kind: 'new' } })).toEqual({});
  });

  test('throws on an unknown value that cannot be left out', () => {
    expect(() => parsePublishedValue(z.object({ kind: kindSchema }), { kind: 'new' })).toThrow(
      'kind',
    );
  });

  test('throws on a list item of the wrong type', () => {
    expect(() => parsePublishedValue(z.array(z.int()), ['one'])).toThrow('expected number');
  });
});

test('every declared table is part of the release', () => {
  const directory = path.dirname(require.resolve('@/storage/release/schema'));
  const declaredTables = readdirSync(directory)
    .filter((fileName) => fileName !== 'index.ts')
    .flatMap((fileName) => Object.values(jest.requireActual(path.join(directory, fileName))));
  expect(declaredTables.filter((table) => !RELEASE_SCHEMA.includes(table))).toEqual([]);
});

test('a table without a primary key is refused', () => {
  expect(() => describeTable(sqliteTable('notes', { note: text() }))).toThrow(
    '"notes" needs a primary key',
  );
});
