import { ACCEPTED, FILLER, readRelease } from './read-dates';

const readWithLaterText = (text) => readRelease(`${ACCEPTED}\nCosts fell.\n${text}`);

test.each([
  'On August 20, 2026, the FDA postponed its decision by two months.',
  'The FDA has deferred action until it can inspect the factory.',
  'The decision has since been delayed.',
  'The agency told us that it needs more time.',
  'The FDA said that it will not meet this goal.',
])('takes no date before the paragraph "%s"', (text) => {
  expect(readWithLaterText(text)).toEqual([]);
});

test('takes no date before a distant delay that names its medicine', () => {
  const text = `${FILLER.repeat(4)}The FDA postponed its decision on veltranib.`;
  expect(readWithLaterText(text)).toEqual([]);
});

test.each([
  'The FDA may postpone its decision.',
  'The FDA postponed its decision on quorzelimab.',
  'We also develop quorzelimab. The FDA postponed its decision.',
  'In 2023, the FDA postponed its decision on veltranib.',
])('keeps a date before the paragraph "%s"', (text) => {
  expect(readWithLaterText(text)).toEqual(['veltranib 2027-03-18']);
});
