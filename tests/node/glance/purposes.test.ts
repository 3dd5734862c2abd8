import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated ${ending}.`).flat();
}

test.each([
  ['to reduce the frequency of migraine', ['Migraine', 'Frequency reduction']],
  ['for reducing the incidence and severity of gout', ['Gout', 'Risk reduction']],
  ['to reduce the number of new warts', ['Warts', 'Risk reduction']],
  ['to reduce transmission of measles', ['Measles', 'Reduction of transmission']],
  ['to slow the progression of myopia', ['Myopia', 'Slowing progression']],
  ['for the localisation of melanoma', ['Melanoma', 'Localisation']],
  ['for prophylaxis against symptoms of measles', ['Measles', 'Prevention']],
  ['to reduce the symptoms of gout', ['Gout']],
  ['to reduce the severity of measles', ['Measles', 'Severity reduction']],
  ['to abort or prevent gout', ['Gout', 'Treatment or prevention']],
  ['for the maintenance of healing of gastric ulcer', ['Gastric ulcer', 'Maintenance of healing']],
  ['for the production of spinal anaesthesia', ['Spinal anaesthesia']],
  ['for the emergency treatment of gout', ['Gout', 'Emergency']],
  ['to prevent gout in patients with advanced disease', ['Gout', 'Prevention']],
  ['to quell or prevent gout', []],
])('"%s" gives %j', (ending, expected) => {
  expect(readLabels(ending)).toEqual(expected);
});

describe("the patients' disease is a context", () => {
  test.each([
    ['after an unread name', 'to treat sham acne patients with gout', ['In gout']],
    [
      'when only the risk of its worsening is reduced',
      'to reduce the risk of eGFR decline and stroke in patients with chronic kidney disease',
      ['Stroke', 'Risk reduction', 'In chronic kidney disease'],
    ],
    ['after an unknown aim', 'to steady breathing in patients with gout', ['In gout']],
    ['beside another procedure', 'for use with radiography in patients with gout', ['In gout']],
    [
      'before a second disease',
      'for the treatment of HIV patients with gout',
      ['Gout', 'In HIV infection'],
    ],
    [
      'after an object and its symptoms',
      'to treat acne and its signs in patients with gout',
      ['Acne', 'In gout'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });

  test('under a later heading of a text whose title names a prevention', () => {
    const text =
      'Prevention of falls\n\nZorvex is indicated in men.\n\nIn the frail\n\nZorvex is indicated in patients with gout.';

    expect(readBadgeLabels(text).at(-1)).toEqual(['In gout']);
  });

  test('for a diagnostic agent', () => {
    const text = 'Zorvex is a diagnostic agent indicated in patients with gout.';

    expect(readBadgeLabels(text)).toEqual([['In gout']]);
  });

  test('in an inner list under a heading of prevention', () => {
    const text =
      'Prevention of falls\n\nZorvex is indicated in:\n• Patients with psoriasis:\n– Plaque psoriasis';

    expect(readBadgeLabels(text).flat()).toContain('In plaque psoriasis');
  });
});

describe('a condition is no context', () => {
  test.each([
    ['after an unread purpose', 'for the optical detection of melanoma', []],
    ['after an unknown noun of use', 'for the forestalling of gout', []],
    [
      'as an outcome',
      'for use in the treatment of gout for a gain in grip, reduction in girth, and reduction in pain',
      ['Gout'],
    ],
    [
      'where it may be another use',
      'for prevention of acne, in dim light and in gout',
      ['Acne', 'Prevention'],
    ],
    [
      'as a symptom in a list of causes',
      'for ascites due to cirrhosis, fever, and gout',
      ['Ascites, as specified'],
    ],
    ['as an example of the object', 'for gout with asthma including acne', ['Gout', 'With asthma']],
    ['when it restates the object', 'for melanoma in patients whose cancer is slow', ['Melanoma']],
    [
      'beside a second, unknown requirement',
      'for acne in patients with a history of gout and thin hair',
      ['Acne'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

test.each([
  ['who have had', 'With a history of hysterectomy'],
  ['during and after', 'During and after hysterectomy'],
])('a context keeps the time of "%s"', (connective, expected) => {
  expect(readLabels(`for gout in patients ${connective} hysterectomy`)).toEqual(['Gout', expected]);
});

test.each([
  ['a report of benefit', 'Beneficial results have been reported in gout.'],
  ['guidance on follow-up', 'Patients with gout who have no tophi may be seen yearly.'],
  ['a contraindication', 'Known porphyria caused by an enzyme defect.'],
])('%s states no use', (_, text) => {
  expect(readBadgeLabels(text).flat()).toEqual([]);
});

test.each([
  ['controlled hypotension', ['Controlled hypotension', 'Induction']],
  ['post-exposure inhalational anthrax', ['Post-exposure inhalational anthrax', 'Prevention']],
])('the name %j implies its purpose', (name, expected) => {
  expect(readBadgeLabels(`Zorvex is indicated for ${name}.`)).toEqual([expected]);
});

test('a stated purpose replaces the one that the name implies', () => {
  expect(readBadgeLabels('Zorvex is indicated to maintain mydriasis.')).toEqual([
    ['Mydriasis', 'Maintenance'],
  ]);
});

test('an imaging method is not shown as diagnosed', () => {
  expect(readBadgeLabels('Zorvex is indicated for diagnostic angiography.')).toEqual([
    ['Angiography'],
  ]);
});

test('"to reduce" in a stem and "the risk of" in each item make a risk reduction', () => {
  const text = 'Zorvex is indicated to reduce\n• the risk of stroke.\n• the risk of gout and acne.';

  expect(readBadgeLabels(text)).toEqual([
    ['Stroke', 'Risk reduction'],
    ['Gout', 'Acne', 'Risk reduction'],
  ]);
});

test('a purpose does not reach over a semicolon', () => {
  expect(readLabels('for the prevention of gout; in serious cases of asthma')).toEqual([
    'Gout',
    'Prevention',
  ]);
});

test('a recurrence that is prevented is the purpose of every member of a list', () => {
  expect(readLabels('for the prevention of recurrence of gout and acne')).toEqual([
    'Gout',
    'Acne',
    'Prevention of recurrence',
  ]);
});
