import { saveMedicines } from '@/storage/release/medicine-repository';
import { listRecords } from '@/storage/release/record-list-repository';
import { listGroupMembers } from '@/storage/release/search/group-repository';
import { searchRelease } from '@/storage/release/search/search-repository';

import { buildUsRecord } from '../../support/us-builders';
import { createSearchDatabase, FIRST_PAGE } from './search-database';

const PRODUCTS = [
  { us: { name: 'Abrexa', ingredient: 'ciprofloxacin' } },
  { us: { name: 'Zoflan', ingredient: 'ofloxacin' } },
  { eu: { name: 'Aldesta', ingredient: 'desloratadine' } },
  { us: { name: 'Zolarin', ingredient: 'loratadine' } },
  { us: { name: 'Hevrila', ingredient: 'hepatitis A vaccine' } },
  { eu: { name: 'Bevaxin', ingredient: 'hepatitis B surface antigen', company: 'Aldane S.A.' } },
  { eu: { name: 'Alferon', ingredient: 'interferon alfa-2b' } },
  { eu: { name: 'Refibon', ingredient: 'interferon beta-1a' } },
  { eu: { name: 'Dolvane', ingredient: 'paracetamol' } },
  { us: { name: 'Tempriva', ingredient: 'acetaminophen' } },
  { eu: { name: 'Bronvel', ingredient: 'salbutamol' } },
  { us: { name: 'Ventrela', ingredient: 'albuterol sulfate' } },
  { eu: { name: 'Glumera', ingredient: 'metformin' } },
  { us: { name: 'Sucrava', ingredient: 'metformin hydrochloride' } },
  { eu: { name: 'Tarvona', ingredient: 'erlotinib' } },
  { us: { name: 'Zerlota', ingredient: 'erlotinib hydrochloride' } },
  { us: { name: 'Depo-Velmera' } },
  { us: { name: 'Ozarvic', ingredient: 'tavoglutide' } },
  { us: { name: 'Gleetrec', applicationNumbers: ['NDA029588'] }, eu: { name: 'Glitrec' } },
  { us: { name: 'Afteron', applicationNumbers: ['NDA295881'] } },
  { eu: { name: 'Tagrola', euNumber: 'EU/1/16/9086', productNumber: 'EMEA/H/C/009124' } },
  { eu: { name: 'Pemvola', atcCodes: ['L01FF91'] } },
  { eu: { name: 'Valmoxan', status: 'refused' } },
  { eu: { name: 'Valmoxan' } },
  { us: { name: 'Rivuxan Hydela' } },
  { us: { name: 'Rivuxan' }, eu: { name: 'MabVela' } },
  { us: { name: 'Quillona', status: 'discontinued' } },
  { us: { name: 'Quillotrex' } },
  { eu: { name: 'Velokras', target: 'KRAS G12C' } },
  { eu: { name: 'Darvalex', use: 'the treatment of adults with multiple myeloma' } },
  { us: { name: 'Eldrin', company: 'Corvale Pharms', approvalDate: '2001-05-10' } },
  { eu: { name: 'Novrin', company: 'Corvale Europe Ltd', authorisationDate: '2025-02-03' } },
  { us: { name: 'Undrin', company: 'Corvale Pharms', approvalDate: null } },
];

let database;

beforeAll(async () => {
  database = await createSearchDatabase(PRODUCTS);
});

async function searchNames(search: string) {
  return (await searchRelease(database, search, FIRST_PAGE)).map(({ name }) => name);
}

const MATCHING_CASES = [
  ['ofloxacin', ['Zoflan']],
  ['loratadine', ['Zolarin']],
  ['hepatitis A', ['Hevrila']],
  ['interferon β', ['Refibon']],
  ['interferon α', ['Alferon']],
  ['paracetamol', ['Dolvane', 'Tempriva']],
  ['paracet', ['Dolvane', 'Tempriva']],
  ['salbutamol', ['Bronvel', 'Ventrela']],
  ['metformin hcl', ['Glumera', 'Sucrava']],
  ['erlotinib hydrochloride', ['Tarvona', 'Zerlota']],
  ['depovelmera', ['Depo-Velmera']],
  ['  ÖZARVIC™ ', ['Ozarvic']],
  ['glutide', ['Ozarvic']],
  ['EU/1/16/9086', ['Tagrola']],
  ['EU/1/16/9086/002', ['Tagrola']],
  ['EMEA/H/C/9124', ['Tagrola']],
  ['L01FF', ['Pemvola']],
];

describe('matching', () => {
  it.each(MATCHING_CASES)('on Home, "%s" finds %j', async (search, expected) => {
    expect(await searchNames(search)).toEqual(expected);
  });

  it.each(MATCHING_CASES)('in the regional lists, "%s" finds %j', async (search, expected) => {
    const records = [
      ...(await listRecords(database, { region: 'EU', search })),
      ...(await listRecords(database, { region: 'US', search })),
    ];
    expect(records.map(({ record }) => record.name)).toEqual(expected);
  });

  it.each(['NDA29588', 'nda 029588', 'NDA 29-588'])(
    '"%s" finds one application',
    async (search) => {
      expect(await searchNames(search)).toEqual(['Gleetrec']);
    },
  );

  it.each(['%', '_', '~', '|', '" OR 1=1; DROP TABLE medicines', '薬', ' '])(
    'finds nothing for "%s"',
    async (search) => {
      expect(await searchNames(search)).toEqual([]);
    },
  );
});

describe('order', () => {
  it('puts the authorised medicine before the refused application of its name', async () => {
    const results = await searchRelease(database, 'Valmoxan', FIRST_PAGE);
    expect(results.map(({ medicine }) => medicine.eu.status)).toEqual(['authorised', 'refused']);
  });

  it('puts the exact name first, under the brand that was typed', async () => {
    expect(await searchNames('Rivuxan')).toEqual(['Rivuxan', 'Rivuxan Hydela']);
  });

  it('puts active products before ended ones', async () => {
    expect(await searchNames('quillo')).toEqual(['Quillotrex', 'Quillona']);
  });

  it('lists each medicine on exactly one page', async () => {
    const listIds = async (limit, offset) =>
      (await searchRelease(database, 'n', { limit, offset })).map(({ id }) => id);
    expect([...(await listIds(7, 0)), ...(await listIds(7, 7))]).toEqual(await listIds(14, 0));
  });
});

describe('topics', () => {
  it.each([
    ['KRAS', 'target', 'KRAS'],
    ['myeloma', 'condition', 'Multiple myeloma'],
    ['Myeloma, Multiple', 'condition', 'Multiple myeloma'],
    ['corvale', 'company', 'Corvale Pharms'],
  ])('"%s" finds the %s first', async (search, type, name) => {
    expect((await searchRelease(database, search, FIRST_PAGE))[0]).toMatchObject({ type, name });
  });

  it('does not find a brand by a target inside its spelling', async () => {
    expect(await searchNames('KRAS')).not.toContain('Velokras');
  });

  it("lists a company's medicines newest first, across spellings", async () => {
    const group = { field: 'company', name: 'Corvale Europe Ltd' } as const;
    const members = await listGroupMembers(database, group, FIRST_PAGE);
    const names = members.map(({ medicine }) => (medicine.us ?? medicine.eu).name);
    expect(names).toEqual(['Novrin', 'Eldrin', 'Undrin']);
  });

  it("lists an ingredient's medicines under both regions' names", async () => {
    const group = { field: 'substance', name: 'albuterol sulfate' } as const;
    const members = await listGroupMembers(database, group, FIRST_PAGE);
    expect(members.map(({ region }) => region)).toEqual(['EU', 'US']);
  });
});

describe('suggestions', () => {
  it.each([
    ['ozarvik', 'Ozarvic'],
    ['xoflan', 'Zoflan'],
    ['osarvic', 'Ozarvic'],
    ['metfromin', 'metformin'],
    ['myelona', 'Multiple myeloma'],
  ])('"%s" gives only the suggestion %s', async (search, name) => {
    expect(await searchRelease(database, search, FIRST_PAGE)).toMatchObject([
      { type: 'suggestion', name },
    ]);
  });

  it('gives none for a number that is one digit away', async () => {
    expect(await searchNames('NDA029589')).toEqual([]);
  });
});

describe('a medicine that a confirmation saves', () => {
  let savedDatabase;

  beforeAll(async () => {
    savedDatabase = await createSearchDatabase([{ us: { name: 'Provisia' } }]);
    const us = buildUsRecord({ name: 'Lumavex', company: 'Larkhollow Pharma' });
    await saveMedicines(savedDatabase, [{ id: 'medicine-0', aliases: [], us, eu: null }]);
  });

  it('is found with its company', async () => {
    const results = await searchRelease(savedDatabase, 'larkhollow', FIRST_PAGE);
    expect(results.map(({ name }) => name)).toEqual(['Larkhollow Pharma', 'Lumavex']);
  });

  it('is no longer found by the record that it replaced', async () => {
    expect(await searchRelease(savedDatabase, 'Provisia', FIRST_PAGE)).toEqual([]);
  });
});
