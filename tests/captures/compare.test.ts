import { getAgeVerdict } from '@/models/compare/comparison';
import { findComparison } from '@/storage/release/comparison-repository';
import { queryRelease } from '@release/publish/query-release';
import { readPublishedRelease } from '@release/publish/release-directory';

import { runNpmScript } from '../support/child-processes';
import { setUpTemporaryDirectories } from '../support/temporary-directory';
import { CAPTURES_DIRECTORY } from './support';

/** EMA's newest captured table is a day old. */
const TODAY = '2026-10-05';
const CABENUVA = 'us-212888';
const DUPIXENT = 'eu-004390';
const IDHIFA = 'us-209606';
const LIPITOR = 'us-020702';
const TIVICAY = 'eu-002753';

const outputDirectory = setUpTemporaryDirectories()();
let comparisons;

beforeAll(async () => {
  await runNpmScript(
    'release:captures',
    '--captures',
    CAPTURES_DIRECTORY,
    '--out',
    outputDirectory,
  );
  comparisons = await queryRelease(
    await readPublishedRelease(outputDirectory),
    async (database) => {
      const compareMedicines = (...ids) => findComparison(database, ids, 'EU', TODAY);
      return {
        cabenuva: await compareMedicines(CABENUVA),
        dupixent: await compareMedicines(DUPIXENT),
        idhifaAndDupixent: await compareMedicines(IDHIFA, DUPIXENT),
        lipitor: await compareMedicines(LIPITOR),
        tivicay: await compareMedicines(TIVICAY),
      };
    },
  );
});

test.each(['dupixent', 'tivicay'])('the age limits of %s differ', (name) => {
  expect(getAgeVerdict(comparisons[name])).toBe('differs');
});

test("Dupixent's ages differ for nasal polyps only", () => {
  const rows = comparisons.dupixent.conditionRows.filter((row) => row.ageVerdict === 'differs');
  expect(rows).toMatchObject([
    {
      title: 'Chronic rhinosinusitis with nasal polyps',
      cells: [{ ages: [{ label: 'Adults' }] }, { ages: [{ label: '≥12 years' }] }],
    },
  ]);
});

test('Idhifa is shown by its US label', () => {
  expect(comparisons.idhifaAndDupixent.columns[0]).toMatchObject({ region: 'US', absence: null });
});

test('Lipitor has no central EU authorisation', () => {
  expect(comparisons.lipitor.columns[0].absence.kind).toBe('noCentralAuthorisation');
});

test("Cabenuva's EU column offers its parts", () => {
  const { parts } = comparisons.cabenuva.columns[0].absence.counterparts;
  expect(parts.map(({ eu }) => eu.name)).toEqual(expect.arrayContaining(['Vocabria', 'Rekambys']));
});
