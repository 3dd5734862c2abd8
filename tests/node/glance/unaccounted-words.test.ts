import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated ${ending}`).flat();
}

describe('a condition is not shown as treated', () => {
  test.each([
    ['before an unknown noun', 'for asthma outreach.', []],
    [
      'where an aim follows the patients',
      'in patients with gout to reduce urate deposits.',
      ['In gout'],
    ],
    [
      'where the medicine has an unknown function',
      'as a carrier of calories in patients with cirrhosis.',
      ['In cirrhosis'],
    ],
    [
      'where the patients are managed during another treatment',
      'for the management of patients with lymphoma who are receiving cytotoxic drugs.',
      ['In lymphoma'],
    ],
    ['in brackets after an unrelated one', 'for Fabry disease (pain, rash).', ['Fabry disease']],
    ['after an unknown verb', 'for gout in patients who dread migraine.', ['Gout']],
    [
      'where it may be a second cause',
      'for the treatment of oedema due to heart failure; cirrhosis.',
      ['Oedema', 'Oedema in heart failure'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });

  test('under a heading that names another purpose', () => {
    const text = 'Prevention of falls\n\nZorvex is indicated in patients with osteoporosis.';

    expect(readBadgeLabels(text).flat()).toEqual(['In osteoporosis']);
  });
});

test('a condition that depends on an unknown noun is no context', () => {
  expect(readLabels('for pain after removal of melanoma.')).toEqual(['Pain, as specified']);
});

test('a test that selects the patients is not the purpose', () => {
  expect(readLabels('for patients with melanoma upon detection of a KRAS mutation.')).toEqual([
    'Melanoma',
  ]);
});

describe('a qualifier gives no badge', () => {
  test.each([
    [
      'where a weight is the alternative of an age',
      'for gout in patients 9 years and older or weighing at least 25 kg.',
    ],
    [
      'where its list may start with an unknown word',
      'for worsening, recurrent or refractory gout.',
    ],
    [
      'where it describes the second group of patients',
      'for gout in patients who cannot swallow and in patients with refractory disease.',
    ],
    ['in a list that lost its bullets', 'for the treatment of: advanced gout refractory gout.'],
  ])('%s', (_, ending) => {
    expect(readLabels(ending)).toEqual(['Gout']);
  });
});

test('a slash between altered genes is a choice', () => {
  expect(readLabels('for glioma with KRAS/NRAS mutations.')).toEqual([
    'Glioma',
    'KRAS mutation or NRAS mutation',
  ]);
});

test('a slash between signed results requires both', () => {
  expect(readLabels('for HR-positive/HER2-negative glioma.')).toEqual([
    'Glioma',
    'HR-positive',
    'HER2-negative',
  ]);
});

test('a listed condition may start with another term', () => {
  expect(readLabels('for type 1 or type 2 diabetes.')).toEqual([
    'Type 1 diabetes',
    'Type 2 diabetes',
  ]);
});

test('a sentence that opens with its purpose may hold many unknown words', () => {
  const text =
    'Maintenance treatment in adults with asthma despite daily inhaled dual bronchodilators.';

  expect(readBadgeLabels(text).flat()).toEqual(['Asthma', 'Adults', 'Maintenance']);
});

test.each([
  [
    'a regimen with an exception is not required',
    'for gout in combination with colchicine, unless it is unsafe.',
    ['Gout'],
  ],
  [
    'a second cut-off hides the first',
    'for melanoma with PD-L1 expression (≥ 40% of tumour cells or stained immune cells ≥ 5%).',
    ['Melanoma', 'PD-L1 expression'],
  ],
  [
    'a bracketed age counts before a clause',
    'for gout in children (9 years and older who can swallow).',
    ['Gout', 'Children ≥9 years'],
  ],
  [
    'young groups do not become all children',
    'for croup in infants and toddlers from the age of 8 weeks.',
    ['Croup', 'Infants and toddlers ≥8 weeks'],
  ],
  [
    'an earlier treatment is no lead-in',
    'for fever following induction or salvage treatment of patients with lymphoma.',
    ['Fever, as specified', 'In lymphoma'],
  ],
])('%s', (_, ending, expected) => {
  expect(readLabels(ending)).toEqual(expected);
});
