import { findBoxedWarning, findDosing } from '@/storage/release/label-repository';
import { dosings, indications } from '@/storage/release/schema/labels';
import type { RecordLabel } from '@release/labels/record-label';
import { writeLabels } from '@release/labels/write-labels';

import {
  buildLabelChange,
  buildPresentation,
  buildRecordLabel,
} from '../../support/label-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { findLabel, readLabelDetail } from '../../support/label-detail';

async function createLabelDatabase(labels: Record<string, RecordLabel>) {
  const database = await createReleaseDatabase();
  await writeLabels(database, new Map(Object.entries(labels)));
  return database;
}

function buildLabels(...presentations: Parameters<typeof buildPresentation>[0][]) {
  return { 'eu-1': buildRecordLabel({ presentations: presentations.map(buildPresentation) }) };
}

test("finds a label's presentations in order", async () => {
  const database = await createLabelDatabase(
    buildLabels({ form: 'tablets' }, { form: 'granules', indicationText: 'Treatment of gout.' }),
  );
  expect((await findLabel(database, 'eu-1')).presentations).toMatchObject([
    { form: 'tablets', retrievedDate: '2026-08-01', indication: { ageLimit: '≥18 years' } },
    { form: 'granules', indication: { text: 'Treatment of gout.', ageLimit: null } },
  ]);
});

test('finds no label for an unknown record', async () => {
  expect(await findLabel(await createLabelDatabase(buildLabels({})), 'eu-2')).toBeNull();
});

test('finds the dosing of a presentation by its id', async () => {
  const database = await createLabelDatabase(buildLabels({}));
  const [{ dosingId }] = (await findLabel(database, 'eu-1')).presentations;
  expect(await findDosing(database, dosingId)).toEqual(buildPresentation().dosing);
});

test('gives a presentation without dosing no dosing id', async () => {
  const database = await createLabelDatabase(buildLabels({ dosing: [] }));
  expect((await findLabel(database, 'eu-1')).presentations[0].dosingId).toBeNull();
});

test('stores once a text that two medicines share', async () => {
  const database = await createLabelDatabase({
    'eu-1': buildRecordLabel(),
    'eu-2': buildRecordLabel(),
  });
  expect(await database.select().from(indications)).toHaveLength(1);
  expect(await database.select().from(dosings)).toHaveLength(1);
});

test('refuses a malformed dosing block', async () => {
  await expect(createLabelDatabase(buildLabels({ dosing: [{ kind: 'table' }] }))).rejects.toThrow(
    'rows',
  );
});

test('finds the boxed warning of a presentation by its id', async () => {
  const database = await createLabelDatabase(buildLabels({ boxedWarning: 'WARNING: RASH' }));
  const [{ boxedWarningId }] = (await findLabel(database, 'eu-1')).presentations;
  expect(await findBoxedWarning(database, boxedWarningId)).toBe('WARNING: RASH');
});

test("lists a record's changes, newest first", async () => {
  const changes = [buildLabelChange({ date: '2026-03-01' }), buildLabelChange()];
  const database = await createLabelDatabase({ 'eu-1': buildRecordLabel({ changes }) });
  expect((await readLabelDetail(database, 'eu-1')).changes).toEqual([changes[1], changes[0]]);
});
