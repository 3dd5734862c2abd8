import difference from 'lodash/difference';

import { CONDITION_TERMS } from '@release/labels/vocabulary/conditions';
import { SEARCH_NAMES_BY_CONDITION } from '@release/search/condition-search-names';
import { DISEASES_BY_MANIFESTATION, isManifestationOf } from '@release/search/manifestations';

it.each([
  ['search names', Object.keys(SEARCH_NAMES_BY_CONDITION)],
  ['manifestations', Object.entries(DISEASES_BY_MANIFESTATION).flat(2)],
])('the table of %s names only conditions of the vocabulary', (_table, names) => {
  const labels = CONDITION_TERMS.map(({ label }) => label);
  expect(difference(names, labels)).toEqual([]);
});

it.each([
  ['IgA nephropathy', true],
  ['Type 2 diabetes', false],
])('takes proteinuria for a defining sign of %s: %s', (disease, expected) => {
  expect(isManifestationOf('Proteinuria', disease)).toBe(expected);
});
