import { insertMedicines } from '@/storage/release/medicine-repository';
import { writeCounterparts } from '@release/records/linking/write-counterparts';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import { buildEuInput, buildEuRecord, setRows } from './eu-builders';
import { createReleaseDatabase } from './release-database';
import { buildUsRecord } from './us-builders';

export function buildEuMedicine(key, overrides = {}) {
  return { id: key, aliases: [key], us: null, eu: buildEuRecord({ key, ...overrides }) };
}

export function buildUsMedicine(key, overrides = {}) {
  return {
    id: key,
    aliases: [key],
    us: buildUsRecord({ key, ingredient: 'velmoranib mesylate', ...overrides }),
    eu: null,
  };
}

export async function writeRelease(medicines, applications = []) {
  const database = await createReleaseDatabase();
  const input = buildEuInput();
  setRows(input.snapshots, drugsFdaSource, applications);
  await insertMedicines(database, medicines);
  await writeCounterparts(database, medicines, input);
  return database;
}
