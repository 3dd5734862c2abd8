import { getPrimaryRecord } from '@/models/medicine';
import type { Database } from '@/storage/database';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { loadCaptures } from '@dev/captures/load-captures';
import { buildEuRecords } from '@release/records/eu/build-eu-records';
import { matchLabels } from '@release/labels/match-labels';
import { linkMedicines } from '@release/records/linking/link-medicines';
import { writeMolecularData } from '@release/labels/targets/write-molecular-data';
import { buildUsRecords } from '@release/records/us/build-us-records';

import { createReleaseDatabase } from '../support/release-database';
import { CAPTURES_DIRECTORY } from './support';
import { findMolecularProfile } from '../support/label-detail';

let database: Database;
let medicines: ReturnType<typeof linkMedicines>;

beforeAll(async () => {
  const snapshots = await loadCaptures({ capturesDirectory: CAPTURES_DIRECTORY });
  const input = { snapshots, previousRelease: null, today: '2027-01-08' };
  const usRecords = buildUsRecords(input);
  const euRecords = buildEuRecords(input);
  medicines = linkMedicines(usRecords, euRecords, input);
  database = await createReleaseDatabase();
  await insertMedicines(database, medicines);
  await writeMolecularData(database, medicines, matchLabels(usRecords, euRecords, input), input);
});

function findProfile(region: 'eu' | 'us', name: string) {
  const record = medicines.map((medicine) => medicine[region]).find((item) => item?.name === name);
  if (!record) throw new Error(`No ${region} record is named ${name}`);
  return findMolecularProfile(database, record.key);
}

async function searchMatchesByName(query: string) {
  const results = await searchMolecularNames(database, query);
  return Object.fromEntries(
    results.map(({ medicine, matches }) => [
      getPrimaryRecord(medicine).name,
      matches.map(({ kind, label }) => `${kind}: ${label}`),
    ]),
  );
}

describe('search', () => {
  it.each(['Lumykras', 'Krazati'])('finds %s by the target KRAS', async (name) => {
    expect((await searchMatchesByName('KRAS'))[name]).toContain('target: KRAS G12C');
  });

  it.each(['Erbitux', 'Vectibix'])('finds %s for KRAS by biomarker only', async (name) => {
    const matches = (await searchMatchesByName('KRAS'))[name];
    expect(matches).toContain('negativeBiomarker: RAS wild-type');
    expect(matches).not.toContainEqual(expect.stringMatching(/^target/));
  });

  it('finds RET only as a whole name', async () => {
    const matchesByName = await searchMatchesByName('RET');
    expect(matchesByName.Retsevmo).toContain('target: RET');
    expect(
      Object.values(matchesByName)
        .flat()
        .filter((match) => !/: RET\b/.test(match)),
    ).toEqual([]);
  });

  it.each(['Keytruda', 'Opdivo', 'Tecentriq', 'Libtayo', 'Tevimbra'])(
    'does not find %s, which rules out EGFR',
    async (name) => {
      expect(await searchMatchesByName('EGFR')).not.toHaveProperty(name);
    },
  );
});

describe('profiles', () => {
  it.each([
    ['Keytruda', ['PD-1']],
    ['Tecentriq', ['PD-L1']],
    ['Avastin', ['VEGF']],
    ['Kyntheum', ['IL-17 receptor']],
    ['Aimovig', ['CGRP receptor']],
    ['Kymriah', ['CD19']],
    ['Mektovi', ['MEK']],
    ['Mounjaro', ['GIP receptor', 'GLP-1 receptor']],
    ['Praxbind', []],
  ])('gives %s the targets %j', async (name, expected) => {
    const { targets } = await findProfile('eu', name);
    expect(targets.map((target) => target.name)).toEqual(expected);
  });

  it("lists Tagrisso's companion diagnostics", async () => {
    const { diagnostics } = await findProfile('us', 'Tagrisso');
    expect(diagnostics).toHaveLength(15);
    expect(diagnostics).toContainEqual(
      expect.objectContaining({ biomarker: 'EGFR (HER1)', details: 'T790M' }),
    );
  });

  it("quotes Tagrisso's EU testing sentence", async () => {
    const { testingStatements } = await findProfile('eu', 'Tagrisso');
    expect(testingStatements).toContainEqual({
      text: expect.stringMatching(/EGFR mutation status/),
      sourceSection: 'Section 4.2',
    });
  });

  it('does not list an allele that is screened for as a biomarker', async () => {
    expect((await findProfile('eu', 'Ziagen')).biomarkers).toEqual([]);
  });
});
