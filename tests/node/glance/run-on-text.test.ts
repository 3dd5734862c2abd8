import { readBadgeLabels } from '../../support/glance-readers';

test.each([
  ['a comma before a hyphen bullet', 'for: - gout in adults,- acne in children.'],
  ['a full stop without a space', 'for gout in adults.as therapy for acne in children.'],
  ['a colon without a space', 'for:Gout in adults.Acne in children.'],
  [
    'a semicolon before a second "indicated"',
    'for gout in adults; indicated for acne in children.',
  ],
])('%s separates two uses', (_, ending) => {
  expect(readBadgeLabels(`Zorvex is indicated ${ending}`)).toEqual([
    ['Gout', 'Adults'],
    ['Acne', 'Children'],
  ]);
});

test('the purpose of a run-in heading makes the disease of the patients a context', () => {
  const text = 'Prevention of falls zorvex tablets are indicated in patients with osteoporosis.';

  expect(readBadgeLabels(text)).toEqual([['In osteoporosis']]);
});

test('a sentence loses its qualifiers when an earlier use runs into it', () => {
  const text = 'Treatment of patients with acne Zorvex is indicated for severe gout in adults.';

  expect(readBadgeLabels(text)).toEqual([['Gout']]);
});

test('a list loses its qualifiers when it runs into the stem of the next list', () => {
  const text = 'Zorvex is indicated for: Rosacea Psoriasis Gout in adults:\n• as monotherapy';

  expect(readBadgeLabels(text)).toEqual([['Rosacea', 'Psoriasis', 'Gout']]);
});

test.each(['positive', 'negative'])('a hyphen that became "?" still gives the sign %s', (sign) => {
  expect(readBadgeLabels(`Zorvex is indicated for HER2?${sign} breast cancer.`)).toEqual([
    ['Breast cancer', `HER2-${sign}`],
  ]);
});

test('a run-in regimen heading does not hide the condition of the title above it', () => {
  const text = 'Treatment of gout:\nAdd-on therapy Zorvex is indicated in adults.';

  expect(readBadgeLabels(text)).toEqual([['Gout', 'Adults']]);
});

test('a hyphen that opens a line is a bullet without its space too', () => {
  const text = 'Zorvex is indicated for the treatment of:\n-Gout\n-Asthma in adults';
  expect(readBadgeLabels(text)).toEqual([['Gout'], ['Asthma', 'Adults']]);
});

test('a use that has run into the next stem does not take its regimen', () => {
  const text =
    'Zorvex is indicated for:\nTreatment of acne.\nGout, in combination with an inhaler for: treatment of asthma.';
  expect(readBadgeLabels(text).flat()).not.toContain('In combination');
});

test('a hyphen bullet that touches the last word of its stem opens an item', () => {
  const text = 'Zorvex is indicated for- gout in adults,- acne in children.';

  expect(readBadgeLabels(text)).toEqual([
    ['Gout', 'Adults'],
    ['Acne', 'Children'],
  ]);
});

test('a dash bullet that touches the item before it opens an item', () => {
  const text = 'Zorvex is indicated for:– gout in adults– acne in children';

  expect(readBadgeLabels(text)).toEqual([
    ['Gout', 'Adults'],
    ['Acne', 'Children'],
  ]);
});
