import { readPassages } from '@release/labels/indications/read-passages';

import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated ${ending}`).flat();
}

describe('a noun group', () => {
  test.each([
    ['gives no condition after an unknown word', 'for the treatment of sham gout.', []],
    [
      'gives no condition for two unrelated names in a row',
      'for the treatment of gout asthma.',
      [],
    ],
    ['omits an adjective that leaves the name true', 'for documented active gout.', ['Gout']],
    ['quotes an adjective that restricts the name', 'for facial eczema.', ['Facial eczema']],
    [
      'quotes a choice of adjectives whole',
      'for acute or traumatic gout.',
      ['Acute or traumatic gout'],
    ],
    ['quotes an adjective that it knows only by its ending', 'for lobular gout.', ['Lobular gout']],
    [
      'gives no condition after an adjective that has lost its space',
      'for mild ormetastatic gout.',
      [],
    ],
    ['quotes an unknown cause', 'for zorvexine-induced gout.', ['Zorvexine-induced gout']],
    [
      'keeps the age of patients with an unknown adjective',
      'for gout in tall adults.',
      ['Gout', 'Adults'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

describe('a condition is not shown as treated', () => {
  test.each([
    ['after an unknown verb and its patients', 'to sedate patients with gout.', []],
    [
      'in a use that names only its setting',
      'before surgery in men with gout.',
      ['Before surgery', 'In gout', 'Men'],
    ],
    ['when only its flares are prevented', 'to prevent flares of eczema.', ['In eczema']],
    [
      'as the second of two that the patients have',
      'to treat patients with gout and asthma.',
      ['Gout'],
    ],
    [
      'after an exclusion that it is the alternative to',
      'to treat patients with gout without asthma or with mild asthma.',
      ['Gout'],
    ],
    [
      'when it is narrower than the object',
      'to treat infections in patients with measles.',
      ['Infections', 'In measles'],
    ],
    [
      'when it only labels an item',
      'for:\n• Migraine: prophylaxis of migraine',
      ['Migraine', 'Prevention'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

describe('a context', () => {
  test('names its condition when it may not hold for the others', () => {
    expect(readLabels('for gout and oedema associated with cirrhosis.')).toEqual([
      'Gout',
      'Oedema',
      'Oedema in cirrhosis',
    ]);
  });

  test('is not read from the description of an unknown thing', () => {
    expect(readLabels('for gout in patients receiving zorvexine associated with anaemia.')).toEqual(
      ['Gout'],
    );
  });
});

describe('a qualifier gives no badge', () => {
  test.each([
    [
      'in one of two clauses around a semicolon',
      'for gout in patients who are frail; or who have a KRAS mutation.',
      ['Gout'],
    ],
    ['after the last item of a list without bullets', 'for: Acne Gout in adults', ['Acne', 'Gout']],
    [
      'when a second age limit was not read',
      'for gout in patients aged 8 years and older for females and 10 years and older for males.',
      ['Gout'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

describe('a list item', () => {
  test('with an unknown subject takes no condition from its stem', () => {
    const text = 'Zorvex is indicated for gout:\n• in men\n• Mapping of glands';

    expect(readBadgeLabels(text)).toEqual([['Gout', 'Men'], []]);
  });

  test('takes nothing from the label of the item before it', () => {
    expect(readBadgeLabels('• Gout: acute and chronic • Acne')).toEqual([['Gout'], ['Acne']]);
  });

  test('starts at its number within a line', () => {
    expect(readBadgeLabels('Zorvex is indicated for: 1. Gout in men 2. Acne')).toEqual([
      ['Gout', 'Men'],
      ['Acne'],
    ]);
  });
});

test('a heading names the infection that its passage leaves general', () => {
  const text = 'Cellulitis\n\nZorvex is indicated for the treatment of infections caused by cocci.';

  expect(readBadgeLabels(text)).toEqual([['Cellulitis']]);
});

test('a bare list of names after a remark states no use', () => {
  const text = 'Zorvex is indicated for gout. Some effects are common.\nNausea and headache.';

  expect(readBadgeLabels(text).flat()).toEqual(['Gout']);
});

test.each([
  ['the title of a warning', 'Cardiomyopathy: Heart failure can occur with Zorvex.'],
  ['the use of another medicine', 'Only penicillin has been shown to be effective in gout.'],
  ['advice to add another medicine', 'In adults with gout, a diuretic is also indicated.'],
  ['a rule for prescribers', 'Zorvex is intended to be prescribed by those able to treat gout.'],
])('%s gives no badge', (_, text) => {
  expect(readBadgeLabels(text).flat()).toEqual([]);
});

test('the first of several groups of patients without a conjunction is not required', () => {
  const ending = 'for gout in adults: with a history of asthma and who are old, with anaemia.';

  expect(readLabels(ending)).toEqual(['Gout', 'Adults']);
});

test('the examples of a setting make one context', () => {
  const ending = 'for prophylactic use in surgery including hysterectomy and caesarean section.';

  expect(readLabels(ending)).toEqual(['In hysterectomy or caesarean section']);
});

describe('list items that run together', () => {
  test('show the notice when each opens with its purpose', () => {
    const text = 'Zorvex is indicated for the treatment of gout treatment of acne in adults.';

    expect(readPassages(text)[0].multiIndication).toBe(true);
  });

  test('do not make the second condition a context of the first', () => {
    expect(readLabels('for: gout in adults acne in children')).toEqual(['Gout']);
  });
});

test('a stage is not shown when the exclusion after it may hide an alternative', () => {
  const ending = 'for melanoma that is: stage III where surgery is not possible, or metastatic.';

  expect(readLabels(ending)).toEqual(['Melanoma']);
});

test("the patients' disease is not treated after a purpose of prevention", () => {
  const ending = 'in adults to prevent anaemia, as manifested by fatigue, in patients with gout.';

  expect(readLabels(ending)).toEqual(['Anaemia, as specified', 'Prevention']);
});
