import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated ${ending}`);
}

describe('a qualifier gives no badge', () => {
  test.each([
    ['beside an unread regimen', 'in combination with colchicine or alone for gout.', ['Gout']],
    [
      'beside an unread line',
      'for induction of remission and consolidation in patients with gout.',
      ['Gout'],
    ],
    [
      'after a list of lines',
      'for gout in patients receiving first-line or later care after prior therapy.',
      ['Gout'],
    ],
    [
      'before a second, pretreated group',
      'for first-line treatment of patients with gout and for patients who are frail after prior therapy.',
      ['Gout'],
    ],
    [
      'beside a second severity',
      'for severe eczema of the scalp and mild eczema of hairless regions.',
      ['Eczema, as specified'],
    ],
    [
      'when it describes a subgroup',
      'for gout, including gout refractory to colchicine.',
      ['Gout'],
    ],
    [
      'when it describes what is prevented',
      'to prevent stage 3 melanoma.',
      ['Melanoma', 'Prevention'],
    ],
    [
      'for an earlier vaccine',
      'to prevent mumps in people who previously received a vaccine.',
      ['Mumps', 'Prevention'],
    ],
    ['when it names a type of the disease', 'for patients with paediatric glioma.', ['Glioma']],
    [
      'before an alternative in brackets',
      'for gout in patients 2 to 5 years of age (or older if frail).',
      ['Gout'],
    ],
    [
      'for those who are only protected',
      'for immunisation of women to protect infants against mumps.',
      ['Mumps', 'Prevention', 'Women'],
    ],
    [
      'before an exclusion that runs over a second use',
      'for severe gout in patients not given colchicine, or any gout in frail patients.',
      ['Gout'],
    ],
    ['for two populations without a conjunction', 'for gout in women in men.', ['Gout']],
    [
      'with an exception in brackets',
      'for gout after prior therapy (unless unsuitable).',
      ['Gout'],
    ],
    ['after "and" with a comma', 'for gout and, as an adjunct to rest, for gloom.', ['Gout']],
    [
      'for one of two groups of patients',
      'for gout by mouth in adults and by spoon in children.',
      ['Gout'],
    ],
    [
      'as the first alternative of a stem',
      'for gout that has relapsed or progressed after:\n• colchicine',
      ['Gout, as specified'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending).flat()).toEqual(expected);
  });
});

test('a later paragraph that allows monotherapy removes the regimen of each item', () => {
  const ending =
    'in combination with colchicine for:\n• gout.\n• acne.\n\nZorvex can be given as monotherapy.';

  expect(readLabels(ending).flat()).toEqual(['Gout', 'Acne']);
});

test('a heading for other patients ends the item that it runs on from', () => {
  const ending = 'for: Adult Patients (1.1)\n• Gout Pediatric Patients (1.2)\n• Acne';

  expect(readLabels(ending).at(-1)).not.toContain('Adults');
});

test('an item with a purpose of its own takes no condition from its stem', () => {
  const ending = 'for the diagnosis of gout by imaging of:\n• crystals\n• Localisation of glands';

  expect(readLabels(ending).at(-1)).toEqual([]);
});

test('numbered uses in one sentence are passages of their own', () => {
  expect(readLabels('for 1) the treatment of gout and 2) the prevention of acne.')).toEqual([
    ['Gout'],
    ['Acne', 'Prevention'],
  ]);
});

test.each([
  ['a limitation', 'for gout.\nLimitations of Use: Not for tophi. Adults with acne.', ['Gout']],
  ['unread patients', 'for gout after rest adults with acne.', ['Gout, as specified']],
])('a note on accelerated approval marks no use across %s', (_, ending, expected) => {
  const note = 'This indication is approved under accelerated approval.';

  expect(readLabels(`${ending} ${note}`).flat()).toEqual(expected);
});

test('an item without a preposition stays under a stem that has one', () => {
  const ending = ':\nTo reduce the risk of:\nGout in men.\nStroke in women.';

  expect(readLabels(ending).at(-1)).toEqual(['Stroke', 'Risk reduction', 'Women']);
});

test('a remark with "also" is not attached to the badges of the use before it', () => {
  expect(readLabels('for gout in adults. Sailors also take it at sea.')).toEqual([
    ['Gout', 'Adults'],
    [],
  ]);
});

test('a second group of patients removes the context of the first', () => {
  expect(readLabels('for migraine in women with gout and in patients with rare findings.')).toEqual(
    [['Migraine']],
  );
});
