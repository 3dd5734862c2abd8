import { readBadgeLabels } from '../../support/glance-readers';

const LIST = 'Zorvex is indicated for:\n• gout.\n• acne.\n';

test.each([
  ['This indication is approved under accelerated approval.', [false, true]],
  ['These indications are approved under accelerated approval.', [true, true]],
  ['Accelerated approval was granted for this indication.', [false, true]],
  ['This indication in children is approved under accelerated approval.', [false, false]],
  ['*This indication is approved under accelerated approval.', [false, false]],
])('%j marks the two items above it as %j', (note, expected) => {
  const passages = readBadgeLabels(LIST + note).slice(0, 2);
  expect(passages.map((labels) => labels.includes('Accelerated approval'))).toEqual(expected);
});

test('a note marks no indication under an earlier heading', () => {
  const text =
    '1.1 Gout\nZorvex is indicated for gout.\n1.2 Acne\nZorvex is indicated for acne. These indications are approved under accelerated approval.';
  expect(readBadgeLabels(text)).toEqual([['Gout'], ['Acne', 'Accelerated approval']]);
});
