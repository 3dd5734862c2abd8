import { readBadgeLabels } from '../../support/glance-readers';

test.each([
  ['adults and adolescents aged 12 years and older', '≥12 years'],
  ['adults and children aged 6 to 17 years', '≥6 years'],
  ['adults, adolescents and children', 'Adults, adolescents and children'],
  ['infants, children and adults', 'Infants, children and adults'],
  ['adults and children aged 2 to 5 years', 'Adults and 2 to 5 years'],
  ['children from 4 years of age', 'Children ≥4 years'],
  ['adults under 65 years of age', 'Adults <65 years'],
  ['paediatric and young adult patients up to 25 years of age', '≤25 years'],
  ['children, from birth (at term) up to 18 years of age', 'Birth to 18 years'],
  ['patients aged 2 years 6 months and older', '≥30 months'],
  ['patients from 2 years and 6 months of age', '≥30 months'],
  ['patients aged twenty-one years and older', '≥21 years'],
  ['adults and children (aged 13 and older)', '≥13 years'],
  ['adults and adolescents from the age of 12', '≥12 years'],
  ['patients of ages 2 to 11', '2 to 11 years'],
  ['patients aged 2,5 years and older', '≥2.5 years'],
])('%j has the one age badge %j', (patients, label) => {
  expect(readBadgeLabels(`Treatment of gout in ${patients}.`)).toEqual([['Gout', label]]);
});

test('two conditions with their own ages show no age', () => {
  expect(
    readBadgeLabels('Treatment of gout in adults and acne in children aged 9 years and older.'),
  ).toEqual([['Gout', 'Acne']]);
});

test('two age limits without a conjunction show no age', () => {
  expect(
    readBadgeLabels(
      'Treatment of gout in patients under 6 months of age, with tophi under 2 years of age.',
    ),
  ).toEqual([['Gout']]);
});

test('a list of ages before the subject needs no closing comma', () => {
  expect(
    readBadgeLabels('In adults, adolescents and children Zorvex is indicated for gout.'),
  ).toEqual([['Gout', 'Adults, adolescents and children']]);
});

test.each(['up to their ninth birthday', 'until school entry'])(
  'an age that ends "%s" is not shown by its start alone',
  (ending) => {
    expect(
      readBadgeLabels(`Zorvex is indicated for gout in children from 2 years of age ${ending}.`),
    ).toEqual([['Gout']]);
  },
);

test("a heading's age group bounds the limit under it", () => {
  const text = 'Children\nZorvex is indicated for gout in patients over 2 years of age.';
  expect(readBadgeLabels(text)).toEqual([['Gout', 'Children >2 years']]);
});

test('an age group is not shown without a limit in brackets that was not understood', () => {
  const text = 'Zorvex is indicated for gout in children (if frail, from 6 years of age).';
  expect(readBadgeLabels(text)).toEqual([['Gout']]);
});

test('a weight is not shown without the age that it belongs to', () => {
  const patients = 'adults and in children weighing 50 kg or more who are at least 6 years of age';
  expect(readBadgeLabels(`Treatment of gout in ${patients}.`)).toEqual([['Gout']]);
});

test('a weight that a comma sets off holds for adults too', () => {
  const text = 'Zorvex is indicated for gout in adults and children, weighing at least 30 kg.';

  expect(readBadgeLabels(text)).toEqual([['Gout', 'Adults and children', '≥30 kg']]);
});

test.each(['pre-school children', 'school-age children'])('"%s" are not all children', (group) => {
  expect(readBadgeLabels(`Zorvex is indicated for gout in ${group}.`)).toEqual([['Gout']]);
});

test('a title gives no age to a sentence that names other patients', () => {
  const text = 'Children (under 16 years): Zorvex is indicated only for gout in pregnant women.';

  expect(readBadgeLabels(text)).toEqual([['Gout', 'Pregnant women']]);
});

test('a title gives its age to the patients that it names itself', () => {
  const text = 'In adult men: Zorvex is indicated for gout in men.';

  expect(readBadgeLabels(text)).toEqual([['Gout', 'Adults', 'Men']]);
});
