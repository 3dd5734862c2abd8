import { findConditionName } from '@/models/label/badge-condition';

const indications = ['Colitis', 'Ulcerative colitis', 'Pain'].map((name) => ({
  conditions: [{ name, purpose: null }],
}));

test.each([
  ['Colitis', 'Colitis'],
  ['Pain (prevention)', 'Pain'],
  ['Pain, as specified', 'Pain'],
  ['Distal ulcerative colitis', 'Ulcerative colitis'],
])('the badge "%s" belongs to the condition "%s"', (label, expected) => {
  expect(findConditionName({ category: 'condition', label }, indications)).toBe(expected);
});

test('a context badge belongs to no condition', () => {
  const badge = { category: 'context', label: 'In ulcerative colitis' };
  expect(findConditionName(badge, indications)).toBeUndefined();
});
