import difference from 'lodash/difference';

import { searchMolecularNames } from '@/storage/release/molecular-repository';
import { TARGET_TERMS } from '@release/labels/vocabulary/targets';
import { listGeneSymbols } from '@release/labels/vocabulary/targets/genes';
import { PATHOGEN_TARGETS } from '@release/labels/vocabulary/targets/pathogens';

import { createSearchDatabase } from './search-database';

let database;

beforeAll(async () => {
  const records = [
    { name: 'Brelto', target: 'KRAS G12C' },
    { name: 'Alvexa', use: 'the treatment of RAS wild-type colorectal cancer' },
    { name: 'Fendra', target: 'PD-1' },
    { name: 'Rivuxan', target: 'CD20' },
    { name: 'Belmara', target: 'BCMA' },
    { name: 'Glifora', target: 'SGLT2' },
    { name: 'Zertusa', target: 'HER2', use: 'the treatment of HER2-positive breast cancer' },
    { name: 'Taxoral', use: 'the treatment of HER2-positive gastric cancer' },
    { name: 'Ciclora', use: 'the treatment of HER2-negative breast cancer' },
  ];
  database = await createSearchDatabase(records.map((eu) => ({ eu })));
});

async function searchGroups(query: string) {
  const results = await searchMolecularNames(database, query);
  return results.map(({ group, medicine }) => `${group}: ${medicine.eu.name}`);
}

it.each([
  ['KRAS mutation', 'Brelto'],
  ['PD-1 inhibitor', 'Fendra'],
  ['PD-1 inhib', 'Fendra'],
  ['anti-CD20', 'Rivuxan'],
  ['TNFRSF17', 'Belmara'],
  ['SLC5A2', 'Glifora'],
])('"%s" finds the target of %s alone', async (query, name) => {
  expect(await searchGroups(query)).toEqual([`target: ${name}`]);
});

it('separates targets, positive biomarkers and negative biomarkers', async () => {
  expect(await searchGroups('HER2')).toEqual([
    'target: Zertusa',
    'biomarker: Taxoral',
    'negativeBiomarker: Ciclora',
  ]);
});

it('has a gene symbol for every target that is a human gene product', () => {
  const labels = difference(TARGET_TERMS, PATHOGEN_TARGETS).map(({ label }) => label);
  expect(labels.filter((label) => listGeneSymbols(label).length === 0)).toEqual([
    'GD2',
    'DNA helicase',
    'Hedgehog pathway',
    'Cardiolipin',
  ]);
});
