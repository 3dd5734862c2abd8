import { findTestingStatements } from '@release/labels/targets/find-testing-statements';

import { buildSingleLabel } from '../../support/molecular-builders';

const TESTING_SENTENCE =
  'A mutation (e.g. KRAS G12C) must be shown by a validated test (see section 5.1).';

function findInDosing(text: string, region: 'EU' | 'US' = 'EU') {
  return findTestingStatements(buildSingleLabel({ dosing: [{ kind: 'text', text }] }, { region }));
}

it('quotes the whole testing sentence and nothing around it', () => {
  expect(findInDosing(`KRAS mutation testing\n${TESTING_SENTENCE} The dose is 10 mg.`)).toEqual([
    { text: TESTING_SENTENCE, sourceSection: 'Section 4.2' },
  ]);
});

it('quotes a testing sentence of the indication', () => {
  expect(findTestingStatements(buildSingleLabel({ indicationText: TESTING_SENTENCE }))).toEqual([
    { text: TESTING_SENTENCE, sourceSection: 'Section 4.1' },
  ]);
});

it.each([
  'Liver function should be tested before the first dose.',
  'Blood levels must be measured with a validated assay.',
  'Mutation burden should be monitored with a validated test.',
])('ignores "%s"', (text) => {
  expect(findInDosing(text)).toEqual([]);
});

it('quotes nothing from a US label', () => {
  expect(findInDosing(TESTING_SENTENCE, 'US')).toEqual([]);
});
