import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';

import { DEFAULT_FILTERS } from '@/models/list-filters';
import { getPrimaryRecord } from '@/models/medicine';
import { buildConditionView } from '@/models/search/condition-listing';
import { foldConditionName } from '@/models/search/topic';
import { createDatabase } from '@/storage/database';
import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { listRecords } from '@/storage/release/record-list-repository';
import { indications, presentations } from '@/storage/release/schema/labels';
import { searchTopics } from '@/storage/release/schema/search';
import { findConditionListing } from '@/storage/release/search/condition-repository';
import { searchMedicines, searchRelease } from '@/storage/release/search/search-repository';
import { listTopicMatches } from '@/storage/release/search/topic-search';
import { loadCaptures } from '@dev/captures/load-captures';
import { buildRelease } from '@release/build-release';
import { createSqlJsDriver, openSqlJsConnection } from '@release/publish/sql-js-driver';
import { readWorkbookText } from '@release/sources/workbook';

import { CAPTURES_DIRECTORY } from './support';

const TODAY = '2027-01-08';
const ALL_ROWS = { limit: 1_000, offset: 0 };
const EMA_TABLE_FILE = 'eu/ema-medicines/2026-07-06/medicines-output-medicines-report_en.xlsx';
// Headings that no label uses as a condition.
const NON_CONDITION_AREAS = ['Immunization', 'Diabetes Complications'];

let database;

beforeAll(async () => {
  const { bytes } = await buildRelease({
    snapshots: await loadCaptures({ capturesDirectory: CAPTURES_DIRECTORY }),
    previousRelease: null,
    publishedAt: new Date(TODAY),
  });
  database = createDatabase(createSqlJsDriver(await openSqlJsConnection(bytes)));
});

async function listMedicines(search: string) {
  return (await searchMedicines(database, search, ALL_ROWS)).map(({ medicine }) => medicine);
}

async function buildView(name: string, filters = {}) {
  const listing = await findConditionListing(database, name, TODAY);
  return buildConditionView(listing, { ...DEFAULT_FILTERS.condition, ...filters });
}

describe("Home's search", () => {
  it.each([
    ['ofloxacin', /\bofloxacin/i],
    ['loratadine', /\bloratadine/i],
    ['hepatitis A', /hepatitis.A\b/i],
    ['interferon β', /interferon.beta/i],
  ])('"%s" finds only that substance', async (search, pattern) => {
    const medicines = await listMedicines(search);
    const ingredients = medicines.map(({ us, eu }) => `${us?.ingredient} ${eu?.ingredient}`);
    expect(ingredients).not.toEqual([]);
    expect(ingredients.filter((ingredient) => !pattern.test(ingredient))).toEqual([]);
  });

  it.each([
    ['paracetamol', 'Tylenol'],
    ['salbutamol', 'Proair HFA'],
    ['metformin hcl', 'Glucophage'],
    ['metformin hcl', 'Eucreas'],
    ['erlotinib hydrochloride', 'Tarceva'],
    ['depoprovera', 'Depo-Provera'],
  ])('"%s" finds %s', async (search, name) => {
    const results = await searchRelease(database, search, ALL_ROWS);
    expect(results.map((result) => result.name)).toContain(name);
  });

  it.each([
    ['ozempik', { type: 'suggestion', name: 'Ozempic' }],
    ['NDA21588', { type: 'medicine', name: 'Gleevec' }],
    ['EU/1/16/1086', { type: 'medicine', name: 'Tagrisso' }],
  ])('"%s" gives only %j', async (search, expected) => {
    expect(await searchRelease(database, search, ALL_ROWS)).toMatchObject([expected]);
  });

  it.each([
    ['Valdoxan', { name: 'Valdoxan', medicine: { eu: { status: 'authorised' } } }],
    ['Rituxan', { name: 'Rituxan' }],
    ['KRAS', { type: 'target', name: 'KRAS' }],
    ['myeloma', { type: 'condition', name: 'Multiple myeloma' }],
    ['novartis', { type: 'company', id: 'novartis' }],
  ])('"%s" gives %j first', async (search, expected) => {
    expect((await searchRelease(database, search, ALL_ROWS))[0]).toMatchObject(expected);
  });

  it('finds an ATC class', async () => {
    const medicines = await listMedicines('L01FF');
    expect(medicines.map(({ eu }) => eu.name)).toContain('Keytruda');
    expect(medicines.filter(({ eu }) => !/L01FF/.test(eu.atcCodes.join()))).toEqual([]);
  });
});

describe('target search', () => {
  async function searchGroups(query: string) {
    const results = await searchMolecularNames(database, query);
    return results.map(({ group, medicine }) => `${group}: ${getPrimaryRecord(medicine).name}`);
  }

  it.each([
    ['KRAS mutation', 'Lumykras'],
    ['PD-1 inhibitor', 'Keytruda'],
    ['anti-CD20', 'MabThera'],
    ['TNFRSF17', 'Tecvayli'],
    ['SLC5A2', 'Jardiance'],
  ])('"%s" finds %s', async (query, name) => {
    expect(await searchGroups(query)).toContain(`target: ${name}`);
  });

  it('lists a medicine for HER2-negative tumours in the negative group alone', async () => {
    const groups = await searchGroups('HER2');
    expect(groups.filter((group) => /Kisqali|Herceptin$/.test(group))).toEqual([
      'target: Herceptin',
      'negativeBiomarker: Kisqali',
    ]);
  });
});

describe("a condition's screen", () => {
  it('lists no medicine for EGFR whose label only rules EGFR out', async () => {
    const { medicines } = await buildView('Non-small cell lung cancer', { biomarker: 'EGFR' });
    const names = medicines.map(({ titleRecord }) => titleRecord.record.name);
    expect(names).toContain('Tagrisso');
    expect(names.join()).not.toMatch(
      /Keytruda|Opdivo|Yervoy|Libtayo|Tevimbra|Imfinzi|Imjudo|Cejemly/,
    );
  });

  it('lists 95% of the medicines that EMA files under its 40 commonest therapeutic areas', async () => {
    const areas = (await listTherapeuticAreas()).slice(0, 40);
    const outcomes = [];
    for (const [area, filedRecords] of areas.filter(
      ([name]) => !NON_CONDITION_AREAS.includes(name),
    )) {
      const [topic] = await listTopicMatches(database, area, ['condition']);
      expect([area, topic?.isExact]).toEqual([area, true]);
      const { medicines } = await buildView(topic.name, { region: 'EU' });
      for (const { medicineId } of await selectRecordsNaming(topic, filedRecords))
        outcomes.push(medicines.some(({ id }) => id === medicineId));
    }
    expect(outcomes.length).toBeGreaterThan(900);
    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.95);
  });
});

/** Each area with the authorised records that EMA files there, the commonest first. */
async function listTherapeuticAreas() {
  const bytes = await readFile(path.join(CAPTURES_DIRECTORY, EMA_TABLE_FILE));
  const rows = await readWorkbookText(bytes, EMA_TABLE_FILE);
  const header = rows.find((row) => row.includes('EMA product number'));
  const numberIndex = header.indexOf('EMA product number');
  const areaIndex = header.indexOf('Therapeutic area (MeSH)');
  const recordsByNumber = keyBy(
    await listRecords(database, { region: 'EU', statuses: ['authorised'] }),
    'record.productNumber',
  );
  const filings = rows
    .filter((row) => row[numberIndex] in recordsByNumber && row[areaIndex] !== '')
    .flatMap((row) =>
      row[areaIndex].split(/; ?/).map((area) => ({ area, ...recordsByNumber[row[numberIndex]] })),
    );
  return orderBy(Object.entries(groupBy(filings, 'area')), ([, records]) => records.length, 'desc');
}

/** A plain text match on the condition's wordings, so that the reader does not judge itself. */
async function selectRecordsNaming(topic, records) {
  const [{ searchText }] = await database
    .select()
    .from(searchTopics)
    .where(eq(searchTopics.id, topic.id));
  const wordings = searchText.split('|').filter(Boolean);
  const selectedRecords = [];
  for (const listed of records) {
    const rows = await database
      .select({ indication: indications.indication })
      .from(presentations)
      .innerJoin(indications, eq(indications.id, presentations.indicationId))
      .where(eq(presentations.recordKey, listed.record.key));
    const text = rows.map(({ indication }) => indication.text.replaceAll(',', ' ')).join(' ');
    const foldedText = ` ${foldConditionName(text)} `;
    if (wordings.some((wording) => foldedText.includes(wording))) selectedRecords.push(listed);
  }
  return selectedRecords;
}
