import { findAgeMentions } from '@release/labels/ages/age-mentions';
import { formatAgeRange } from '@release/labels/ages/age-range';

test.each([
  ['patients aged 12 years and older', ['≥12 years']],
  ['from the age of six weeks', ['≥6 weeks']],
  ['individuals from 12 months of age', ['≥1 year']],
  ['patients 6 to 17 years of age', ['6 years to <18 years']],
  ['patients from 6 months to less than 12 years', ['6 months to <12 years']],
  ['from birth to 18 years', ['<18 years']],
  ['24 months of age or younger', ['<25 months']],
  ['adults', ['≥18 years']],
  ['adolescents', ['12 years to <18 years']],
  ['all age groups', ['All ages']],
  ['adults and adolescents aged 15 years or over', ['≥15 years']],
  ['children and adolescents from 6 years', ['6 years to <18 years']],
  ['adults and children aged 6 to 11 years', ['≥18 years', '6 years to <12 years']],
  // EMA's table loses signs and hyphens.
  ['adults ?21 years', ['≥21 years']],
  ['children 6 11 years old', ['6 years to <12 years']],
])('normalises %j', (text, ranges) => {
  expect(findAgeMentions(text).map(formatAgeRange)).toEqual(ranges);
});

test.each([
  'stable for at least 6 months',
  'a life expectancy ≥ 10 years',
  'a gestational age of less than 34 weeks',
  'no growth by 4 years of age',
])('finds no age in %j', (text) => {
  expect(findAgeMentions(text)).toEqual([]);
});

test('a mention spans the group and its limit', () => {
  expect(findAgeMentions('in children aged 2 years and older.')).toMatchObject([
    { start: 3, end: 34, kind: 'limit' },
  ]);
});

test('marks the age in a risk factor', () => {
  const mentions = findAgeMentions('adults with a risk factor such as age ≥ 70 years');
  expect(mentions.map(({ isRiskFactor }) => isRiskFactor)).toEqual([false, true]);
});
