import groupBy from 'lodash/groupBy';

import { createTermMatcher } from '@release/labels/text/term-matcher';
import { CONDITION_TERMS } from '@release/labels/vocabulary/conditions';
import {
  SPECIFIC_NAMES,
  SYMPTOM_NAMES,
  SYNDROME_NAMES,
} from '@release/labels/vocabulary/conditions/breadth';
import { listAncestors } from '@release/labels/vocabulary/conditions/hierarchy';
import { NON_CONDITION_TERMS } from '@release/labels/vocabulary/conditions/non-conditions';
import { PURPOSE_BY_NAME } from '@release/labels/vocabulary/purposes';

const matchConditions = createTermMatcher(CONDITION_TERMS);

function findLabels(text: string) {
  return matchConditions(text).map((match) => match.term.label);
}

describe('the vocabulary of conditions', () => {
  test('has no label twice', () => {
    const duplicates = Object.values(groupBy(CONDITION_TERMS, 'label')).filter(
      (terms) => terms.length > 1,
    );
    expect(duplicates).toEqual([]);
  });

  test('names only conditions as parents', () => {
    const labels = CONDITION_TERMS.map(({ label }) => label);
    expect(
      CONDITION_TERMS.flatMap(({ parents = [] }) => parents).filter(
        (parent) => !labels.includes(parent),
      ),
    ).toEqual([]);
  });

  test('lists only conditions as broad or specific names, or with an implied purpose', () => {
    const labels = CONDITION_TERMS.map(({ label }) => label);
    const names = [
      ...SYMPTOM_NAMES,
      ...SYNDROME_NAMES,
      ...SPECIFIC_NAMES,
      ...Object.keys(PURPOSE_BY_NAME),
    ];
    expect(names.filter((name) => !labels.includes(name))).toEqual([]);
  });

  test('lists the parents of parents as ancestors', () => {
    expect(listAncestors('Gastric or gastro-oesophageal junction adenocarcinoma')).toEqual(
      expect.arrayContaining(['Gastric cancer', 'Gastro-oesophageal junction cancer', 'Cancer']),
    );
  });

  test('takes no parent from a shared word', () => {
    expect(listAncestors('Pulmonary arterial hypertension')).toEqual(['Pulmonary hypertension']);
  });

  test('maps each wording to its own term and no other', () => {
    const conflicts = CONDITION_TERMS.flatMap(({ label, synonyms = [], abbreviations = [] }) =>
      [label, ...synonyms, ...abbreviations].filter(
        (wording) => findLabels(wording).join() !== label,
      ),
    );
    expect(conflicts).toEqual([]);
  });

  test('keeps the "non" prefix of a synonym in its label', () => {
    const prefixPattern = /\bnon/i;
    const unsignedTerms = CONDITION_TERMS.filter(
      ({ label, synonyms = [] }) =>
        synonyms.some((synonym) => prefixPattern.test(synonym)) && !prefixPattern.test(label),
    );
    expect(unsignedTerms).toEqual([]);
  });

  test('matches no ordinary word in a heading in capitals', () => {
    expect(
      findLabels('ALL AIDS AS CAP CAPS GIST HIT MASH MEN NET PAD PET SAD TED TRAPS WAS'),
    ).toEqual([]);
  });

  test('matches no gene symbol that doubles as the abbreviation of a disease', () => {
    expect(findLabels('variants of DMD, NF1, PAH, TSC or VHL')).toEqual([]);
  });

  test('matches no abbreviation that has a second medical meaning', () => {
    expect(findLabels('ACS, CAD, CHC, MCL, MS, NPC or UC')).toEqual([]);
  });

  test.each([
    ['pulmonary arterial hypertension', 'Pulmonary arterial hypertension'],
    ['ocular hypertension', 'Ocular hypertension'],
    ['diabetes insipidus', 'Diabetes insipidus'],
    ['pretibial myxedema', 'Pretibial myxoedema'],
    ['hepatitis C virus (HCV) infection', 'Hepatitis C'],
    ['non-small-cell lung carcinoma', 'Non-small cell lung cancer'],
    ['non-Hodgkin’s lymphoma', 'Non-Hodgkin lymphoma'],
    ['nonvalvular atrial fibrillation', 'Non-valvular atrial fibrillation'],
    ['non-radiographic axial spondyloarthritis', 'Non-radiographic axial spondyloarthritis'],
    ['non-cystic fibrosis bronchiectasis', 'Non-cystic fibrosis bronchiectasis'],
    ['post-polycythemia vera myelofibrosis', 'Post-polycythaemia vera myelofibrosis'],
    ['respiratory depression', 'Respiratory depression'],
    ['yellow fever', 'Yellow fever'],
    ['German measles', 'Rubella'],
  ])('reads "%s" as a whole, not as the shorter term within it', (text, expectedLabel) => {
    expect(findLabels(text)).toEqual([expectedLabel]);
  });

  test.each([
    ['bone infections', 'Bone and joint infections'],
    ['psychomotor seizures', 'Focal seizures'],
    ['uric acid lithiasis', 'Urinary stones'],
    ['topical anesthesia', 'Local anaesthesia'],
    ['low back pain', 'Back pain'],
  ])('takes "%s" for a kind of %s, not for its synonym', (text, expectedAncestor) => {
    expect(listAncestors(findLabels(text)[0])).toContain(expectedAncestor);
  });

  test('lists a phrase as a non-condition only where a condition would match within it', () => {
    const redundantTerms = NON_CONDITION_TERMS.filter(
      ({ label }) => findLabels(label).length === 0,
    );
    expect(redundantTerms).toEqual([]);
  });
});
