import { findWeightMentions } from '@release/labels/ages/weight-mentions';

test.each([
  ['weighing at least 12.5 kg', ['≥12.5 kg']],
  ['weighing 40 kg or more', ['≥40 kg']],
  ['with a minimum body weight of 18 kg', ['≥18 kg']],
  ['under 30 kg', ['<30 kg']],
  ['from 10 kg to less than 25 kg', ['10 to <25 kg']],
  ['a BMI of at least 30 kg/m²', []],
  ['more than 5 mg/kg', []],
])('reads %j', (text, labels) => {
  expect(findWeightMentions(text).map(({ label }) => label)).toEqual(labels);
});
