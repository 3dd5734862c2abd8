import { getAgeVerdict } from '@/models/compare/comparison';
import { buildConditionRows } from '@/models/compare/condition-rows';
import { listOtherPassageTexts, listPassageTexts } from '@/models/compare/passage-texts';
import { readIndicationText } from '@release/labels/label-summary';
import { isNarrower } from '@release/labels/vocabulary/conditions/hierarchy';

function readLabel(text) {
  const { indication, statedIndications } = readIndicationText(text);
  return {
    label: { presentations: [{ indication }] },
    indications: statedIndications.flatMap((stated, index) =>
      stated ? { ...stated, passages: [[0, index]] } : [],
    ),
  };
}

function readUses(uses) {
  return readLabel(uses.map((use) => `Velmora is indicated for the ${use}.`).join('\n'))
    .indications;
}

/** Each label is a list of uses, without "treatment of". */
function buildRows(...labels) {
  return buildConditionRows(
    labels.map((uses) => readUses(uses.map((use) => `treatment of ${use}`))),
    isNarrower,
  );
}

function listKinds(rows) {
  return rows.map(({ title, cells }) => [title, ...cells.map(({ kind }) => kind)]);
}

describe('ages', () => {
  test.each([
    ['differs', ['adults'], ['patients aged 12 years and older']],
    ['differs', ['adults'], ['adults and children']],
    ['differs', ['children aged 6 to 11 years'], ['patients aged 6 years and older']],
    ['same', ['adults'], ['patients aged 18 years and older']],
    ['same', ['patients aged 4 weeks and older'], ['patients aged 1 month and older']],
    [
      'same',
      ['patients aged 12 years and older', 'children aged 6 to 11 years'],
      ['patients aged 6 years and older'],
    ],
    [
      'unknown',
      ['patients aged 12 years and older', 'adults'],
      ['patients aged 12 years and older'],
    ],
    ['unknown', ['adults and children'], ['patients aged 2 years and older']],
    ['unknown', ['adults', 'patients'], ['patients aged 12 years and older']],
    ['unknown', ['patients'], ['patients']],
  ])('the verdict is %s for %j and %j', (expectedVerdict, ...groupLists) => {
    const rows = buildRows(
      ...groupLists.map((groups) => groups.map((group) => `asthma in ${group}`)),
    );
    expect(rows.map(({ ageVerdict }) => ageVerdict)).toEqual([expectedVerdict]);
  });

  test('one condition differs although the youngest age of both labels is the same', () => {
    const sharedUse = 'atopic dermatitis in patients aged 6 months and older';
    const conditionRows = buildRows(
      [sharedUse, 'asthma in adults'],
      [sharedUse, 'asthma in patients aged 12 years and older'],
    );
    expect(getAgeVerdict({ columns: [], conditionRows })).toBe('differs');
  });

  test('a condition that one label lacks makes the ages neither the same nor different', () => {
    const conditionRows = buildRows(['asthma in adults', 'gout in adults'], ['asthma in adults']);
    expect(getAgeVerdict({ columns: [], conditionRows })).toBe('unknown');
  });

  test('are compared across a narrower name of the condition', () => {
    expect(
      buildRows(
        ['HIV infection in patients aged 6 years and older'],
        ['HIV-1 infection in patients aged 4 weeks and older'],
      ),
    ).toMatchObject([
      {
        title: 'HIV-1 infection',
        cells: [
          { otherTitles: ['HIV infection'], hasDifferentAge: true },
          { hasDifferentAge: true },
        ],
      },
    ]);
  });
});

describe('a condition of one label', () => {
  test('is not found in a label for an unrelated one', () => {
    expect(listKinds(buildRows(['asthma'], ['gout']))).toEqual([
      ['Asthma', 'named', 'notFound'],
      ['Gout', 'notFound', 'named'],
    ]);
  });

  test('is not absent from a label that names it more broadly or narrowly', () => {
    expect(
      listKinds(
        buildRows(['lung cancer'], ['small cell lung cancer', 'non-small cell lung cancer']),
      ),
    ).toEqual([
      ['Lung cancer', 'named', 'narrower'],
      ['Small cell lung cancer', 'broader', 'named'],
      ['Non-small cell lung cancer', 'broader', 'named'],
    ]);
  });

  test('is not absent from a label whose condition was not recognised', () => {
    expect(listKinds(buildRows(['asthma'], ['velmoric quandritis in adults']))).toEqual([
      ['Asthma', 'named', 'unread'],
    ]);
  });

  test('is not absent from a label that names it as context', () => {
    expect(
      listKinds(
        buildRows(['chronic kidney disease'], ['anaemia in adults with chronic kidney disease']),
      )[0],
    ).toEqual(['Chronic kidney disease', 'named', 'context']);
  });

  test('has separate rows for treatment and prevention', () => {
    const labels = [['treatment of influenza'], ['prevention of influenza']].map(readUses);
    expect(listKinds(buildConditionRows(labels, isNarrower))).toEqual([
      ['Influenza', 'named', 'otherPurpose'],
      ['Influenza (prevention)', 'otherPurpose', 'named'],
    ]);
  });

  test('has one row for prevention and risk reduction', () => {
    const labels = [
      readUses(['prevention of stroke']),
      readLabel('Velmora is indicated to reduce the risk of stroke.').indications,
    ];
    expect(listKinds(buildConditionRows(labels, isNarrower))).toEqual([
      ['Stroke (prevention)', 'named', 'named'],
    ]);
  });
});

describe('passages', () => {
  const { label, indications } = readLabel(
    'Velmora is indicated in adults for the treatment of:\n• asthma\n• gout\nLimitations of Use\nVelmora is not indicated for acute bronchospasm.',
  );

  test('a list item comes with the line that gives its age, and without its siblings', () => {
    expect(listPassageTexts(label, [indications[1]])).toEqual([
      expect.stringMatching(/^Velmora is indicated in adults for the treatment of:\n(• )?gout$/),
    ]);
  });

  test('a limitation of use is other wording', () => {
    expect(listOtherPassageTexts(label, indications)).toEqual([
      expect.stringContaining('acute bronchospasm'),
    ]);
  });
});
