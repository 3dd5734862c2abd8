import { summariseLabel } from '@release/labels/label-summary';

import { buildPresentation, buildRecordLabel } from '../../support/label-builders';

const buildIndicationText = (patients: string) =>
  `Velmora is indicated for the treatment of asthma in ${patients}.`;

function summariseTexts(
  labelTexts: string[],
  tableText?: string,
  mayHaveOtherPresentations = false,
) {
  return summariseLabel(
    buildRecordLabel({
      mayHaveOtherPresentations,
      presentations: labelTexts.map((indicationText) => buildPresentation({ indicationText })),
      tableIndication: tableText && { text: tableText, date: '2026-09-01' },
    }),
  );
}

describe('age limit', () => {
  test.each([
    ['adults', '≥18 years'],
    ['adults and adolescents aged 12 years and older', '≥12 years'],
    ['adults and children aged 6 to 17 years', '≥6 years'],
    ['children and adolescents 6-17 years old', '6 years to <18 years'],
    ['infants aged 6 to 24 weeks', '6 to 24 weeks'],
    ['all age groups', 'All ages'],
    ['adults with risk factors such as age ≥ 75 years', '≥18 years'],
  ])('normalises "%s" to "%s"', (patients, expected) => {
    expect(summariseTexts([buildIndicationText(patients)]).ageLimit).toBe(expected);
  });

  test.each([
    'patients with severe disease',
    'adults and children',
    'adults and adolescents',
    'preterm infants',
    'infants and toddlers from 6 weeks of age',
    'women less than 65 years of age',
    'patients aged ≥ 65 years or ineligible for surgery',
    'adults and children aged 2 to 5 years',
  ])('is unknown for "%s"', (patients) => {
    expect(summariseTexts([buildIndicationText(patients)]).ageLimit).toBeNull();
  });

  test('ignores an excluded age', () => {
    const text = `${buildIndicationText('adults')}\nVelmora is not indicated in children under 6 years of age.`;
    expect(summariseTexts([text]).ageLimit).toBe('≥18 years');
  });

  test('is unknown when one of two indications names no age', () => {
    const text = `${buildIndicationText('adults')}\nVelmora is indicated for the treatment of cystic fibrosis.`;
    expect(summariseTexts([text]).ageLimit).toBeNull();
  });

  test('is unknown when an indication for an unknown condition names no age', () => {
    const text = `${buildIndicationText('adults')}\nVelmora is indicated for the treatment of brumpox.`;
    expect(summariseTexts([text]).ageLimit).toBeNull();
  });

  test("ignores the use of the patients' earlier medicine", () => {
    const text = `${buildIndicationText('adults')}\nReserve it for a poor response to another drug indicated for asthma.`;
    expect(summariseTexts([text]).ageLimit).toBe('≥18 years');
  });

  test("is not widened by a heading that repeats an indication's age group", () => {
    const text = `${buildIndicationText('adults')}\nChildren:\n${buildIndicationText('children aged 6 years and older')}`;
    expect(summariseTexts([text]).ageLimit).toBe('≥6 years');
  });

  test('is unknown when a remark reaches past the indicated ages', () => {
    const text = `${buildIndicationText('patients aged 4 to 17 years')} Velmora may be continued in patients 18 years of age and older.`;
    expect(summariseTexts([text]).ageLimit).toBeNull();
  });

  test('covers all presentations together', () => {
    const texts = [
      buildIndicationText('patients aged 6 years and older'),
      buildIndicationText('children aged 4 months to less than 6 years'),
    ];
    expect(summariseTexts(texts).ageLimit).toBe('≥4 months');
  });

  test('is unknown when the table shows that a presentation for other ages is missing', () => {
    const tableText = buildIndicationText('patients aged 2 years and older');
    expect(summariseTexts([buildIndicationText('adults')], tableText, true).ageLimit).toBeNull();
  });
});

describe('mismatch notice', () => {
  const findMismatch = (
    labelPatients: string,
    tablePatients: string,
    mayHaveOtherPresentations = false,
  ) =>
    summariseTexts(
      [buildIndicationText(labelPatients)],
      buildIndicationText(tablePatients),
      mayHaveOtherPresentations,
    ).ageMismatch;

  test('gives both limits, and both wordings with their dates', () => {
    expect(
      summariseTexts(
        [buildIndicationText('patients ≥18 years')],
        buildIndicationText('patients ≥12 years'),
      ),
    ).toMatchObject({
      ageLimit: '≥18 years',
      tableAgeLimit: '≥12 years',
      ageMismatch: {
        table: { wording: '≥12 years', date: '2026-09-01' },
        label: { wording: '≥18 years', date: '2026-08-01' },
      },
    });
  });

  test.each([
    ['adult and paediatric patients', 'adults'],
    ['adults and adolescents', 'adults'],
    ['patients aged 6 years and older', 'children aged 6 to 17 years'],
  ])('shows for the label "%s" against the table "%s"', (labelPatients, tablePatients) => {
    expect(findMismatch(labelPatients, tablePatients)).not.toBeNull();
  });

  test.each([
    ['adults', 'patients 18 years of age and older'],
    ['adults ≥18 years', 'adults ?18 years'],
    ['children 6-17 years old', 'children 6 17 years old'],
    ['patients aged 12 months and older', 'patients aged 1 year and older'],
    ['adults and children from 2 years of age', 'adults and children'],
    ['adults with risk factors such as age ≥ 75 years', 'adults'],
    ['adults', 'patients with severe disease'],
    ['patients with severe disease', 'adults'],
  ])('does not show for the label "%s" against the table "%s"', (labelPatients, tablePatients) => {
    expect(findMismatch(labelPatients, tablePatients)).toBeNull();
  });

  const AGELESS_INDICATION = 'Velmora is indicated for the treatment of gout.';

  test('shows for one condition, though another in the table names no age', () => {
    const tableText = `${AGELESS_INDICATION} ${buildIndicationText('adults')}`;
    expect(
      summariseTexts([buildIndicationText('patients ≥2 years')], tableText).ageMismatch,
    ).toMatchObject({
      condition: 'Asthma',
      table: { wording: 'adults' },
      label: { wording: '≥2 years' },
    });
  });

  test.each(['solid tumours', 'zorbitis'])(
    'does not give lung cancer the age of an indication for %s',
    (otherCondition) => {
      const tableText = 'Velmora is indicated for the treatment of lung cancer in adults.';
      const labelText = `${tableText} Velmora is indicated for the treatment of ${otherCondition} in patients ≥2 years.`;
      expect(summariseTexts([labelText], tableText).ageMismatch).toMatchObject({
        condition: undefined,
        label: { wording: '≥2 years' },
      });
    },
  );

  test('does not show when the table also has the condition without an age', () => {
    const tableText = `${buildIndicationText('smokers')} ${buildIndicationText('adults')}`;
    expect(
      summariseTexts([buildIndicationText('patients ≥2 years')], tableText).ageMismatch,
    ).toBeNull();
  });

  test("shows when the table's opening limits all its indications", () => {
    const tableText = `Velmora is indicated in adults for the following indications: Asthma ${buildIndicationText('patients')} ${AGELESS_INDICATION}`;
    expect(
      summariseTexts([buildIndicationText('patients ≥2 years')], tableText).ageMismatch,
    ).not.toBeNull();
  });

  test('does not show when another presentation covers the ages in the table', () => {
    const labelTexts = [
      buildIndicationText('adults'),
      buildIndicationText('children aged 2 to 17 years'),
    ];
    expect(
      summariseTexts(labelTexts, buildIndicationText('patients aged 2 years and older'))
        .ageMismatch,
    ).toBeNull();
  });

  test('does not show for a younger table when presentations may be missing', () => {
    expect(findMismatch('adults', 'patients aged 12 years and older', true)).toBeNull();
  });

  test('shows for a younger label even when presentations may be missing', () => {
    expect(findMismatch('patients aged 12 years and older', 'adults', true)).not.toBeNull();
  });

  test('closes a bracket that the wording opens', () => {
    expect(findMismatch('children (aged 2 years and above)', 'adults').label.wording).toBe(
      'children (aged 2 years and above)',
    );
  });
});
