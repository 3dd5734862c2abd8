import type { EuStatus } from '@/models/eu/eu-record';
import type { Database } from '@/storage/database';
import { insertMedicines } from '@/storage/release/medicine-repository';
import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { writeMolecularData } from '@release/labels/targets/write-molecular-data';
import { companionDiagnosticsSource } from '@release/sources/companion-diagnostics';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { buildEuRecord } from '../../support/eu-builders';
import { buildDiagnosticRow, buildSingleLabel } from '../../support/molecular-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { buildUsRecord } from '../../support/us-builders';
import { findMolecularProfile } from '../../support/label-detail';

const TODAY = '2026-12-01';
const EU_PRODUCTS: { name: string; target: string; use?: string; status?: EuStatus }[] = [
  { name: 'Alvexa', target: 'EGFR', use: 'RAS wild-type colorectal cancer' },
  { name: 'Brelto', target: 'KRAS G12C', use: 'KRAS G12C-mutated lung cancer' },
  { name: 'Corvia', target: 'KRAS G12C', status: 'withdrawn' },
  { name: 'Delmor', target: 'RET' },
  { name: 'Elvara', target: 'retinoic acid receptors' },
  { name: 'Fendra', target: 'PD-1', use: 'HER2-negative gastric cancer' },
  { name: 'Galtor', target: 'TNF' },
  { name: 'Helvix', target: 'the IL-6 receptor' },
];
const usRecord = buildUsRecord({ name: 'Veltrana', applicationNumbers: ['NDA900001'] });

let database: Database;

beforeAll(async () => {
  const euMedicines = EU_PRODUCTS.map(({ name, status = 'authorised' }) => ({
    id: name,
    eu: buildEuRecord({ key: name, name, status }),
    us: null,
    aliases: [name],
  }));
  const medicines = [
    ...euMedicines,
    { id: usRecord.key, eu: null, us: usRecord, aliases: [usRecord.key] },
  ];
  const labels = new Map(
    EU_PRODUCTS.map(({ name, target, use = 'cancer' }) => [
      name,
      buildSingleLabel({
        mechanismText: `${name} inhibits ${target}.`,
        indicationText: `${name} is indicated for ${use}.`,
      }),
    ]),
  );
  const snapshots = new SnapshotSet();
  snapshots.setSnapshot(companionDiagnosticsSource, {
    dataDate: TODAY,
    rows: [buildDiagnosticRow()],
    readCount: 1,
    rejections: [],
  });

  database = await createReleaseDatabase();
  await insertMedicines(database, medicines);
  await writeMolecularData(database, medicines, labels, {
    snapshots,
    previousRelease: null,
    today: TODAY,
  });
});

async function searchIds(query: string) {
  const results = await searchMolecularNames(database, query);
  return results.map(({ medicine }) => medicine.id);
}

describe('searchMolecularNames', () => {
  it('lists target hits before biomarker hits, which carry their sign', async () => {
    expect(await searchMolecularNames(database, 'KRAS')).toMatchObject([
      {
        medicine: { id: 'Brelto' },
        matches: [
          { kind: 'target', label: 'KRAS G12C' },
          { kind: 'biomarker', label: 'KRAS G12C' },
        ],
      },
      {
        medicine: { id: 'Alvexa' },
        matches: [{ kind: 'negativeBiomarker', label: 'RAS wild-type' }],
      },
    ]);
  });

  it('leaves out a medicine that is not authorised', async () => {
    expect(await searchIds('KRAS G12C')).toEqual(['Brelto']);
  });

  it('ignores beginnings when a whole name matches', async () => {
    expect(await searchIds('RET')).toEqual(['Delmor']);
  });

  it('matches beginnings when no whole name does', async () => {
    expect(await searchIds('reti')).toEqual(['Elvara']);
  });

  it.each([
    ['pd1', 'Fendra'],
    [' PD‑1 ', 'Fendra'],
    ['erbb2', 'Fendra'],
    ['her2 negative', 'Fendra'],
    ['g12c', 'Brelto'],
    ['tnf-α', 'Galtor'],
    ['TNF alpha', 'Galtor'],
    ['tumor necrosis factor', 'Galtor'],
    ['interleukin-6', 'Helvix'],
  ])('finds "%s"', async (query, expectedId) => {
    expect(await searchIds(query)).toEqual([expectedId]);
  });

  it.each(['', 'k', '%%', 'k%', '__', 'GFR', "' OR 1=1 --"])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await searchIds(query)).toEqual([]);
    },
  );
});

describe('findMolecularProfile', () => {
  it('keeps the facts of a record that is no longer authorised', async () => {
    const { targets } = await findMolecularProfile(database, 'Corvia');
    expect(targets).toEqual([{ name: 'KRAS G12C', sourceSection: 'Section 5.1' }]);
  });

  it('lists diagnostics where no label is held', async () => {
    const { diagnostics } = await findMolecularProfile(database, usRecord.key);
    expect(diagnostics).toEqual([buildDiagnosticRow().diagnostic]);
  });

  it('is empty for a record without facts', async () => {
    expect(await findMolecularProfile(database, 'unknown')).toEqual({
      targets: [],
      biomarkers: [],
      testingStatements: [],
      diagnostics: [],
    });
  });
});
