import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated for the treatment of ${ending}.`).flat();
}

test.each([
  ['attacks of migraine', 'Migraine attacks'],
  ['recurrence of melanoma', 'Melanoma recurrence'],
  ['exacerbations of asthma', 'Asthma exacerbations'],
  ['gout flares', 'Gout flares'],
  ['relapses of malaria', 'Malaria relapse'],
])('the event in %j is quoted after the name', (ending, expected) => {
  expect(readLabels(ending)).toEqual([expected]);
});

test.each([
  ['psoriasis of the scalp', 'Psoriasis of the scalp'],
  ['psoriasis of the scalp and face', 'Psoriasis of the scalp and face'],
])('the site in %j is quoted after the name', (ending, expected) => {
  expect(readLabels(ending)).toEqual([expected]);
});

test('the site of a broad name is quoted before its caveat', () => {
  expect(readLabels('burns of the eye')).toEqual(['Burns of the eye, as specified']);
});

test.each([
  ['cause', 'gout caused by lead'],
  ['complication', 'gout with brittle tophi'],
  ['list of complications', 'gout with asthma, acne of any origin, and psoriasis'],
])('a specific name has a caveat for a %s that no badge shows', (_, ending) => {
  expect(readLabels(ending)).toEqual(['Gout, as specified']);
});

test('the line of a therapy that causes the condition gives no badge', () => {
  expect(readLabels('gout caused by adjuvant hormone therapy')).toEqual(['Gout, as specified']);
});

test('a cancer has no caveat for an unknown feature', () => {
  expect(readLabels('melanoma with brittle margins')).toEqual(['Melanoma']);
});

test('a name that is itself an event takes no second one', () => {
  expect(readLabels('grand mal attacks')).toEqual(['Generalised tonic-clonic seizures']);
});

test('an infection of a site has a caveat for a pathogen that its name does not suggest', () => {
  expect(readLabels('pulmonary infections caused by susceptible strains of M. zorvae')).toEqual([
    'Pulmonary infection, as specified',
  ]);
});

test('an item names the event that stands before its patients', () => {
  expect(readBadgeLabels('Joint Diseases: Acute attacks in patients with gout.')).toEqual([
    ['Gout attacks'],
  ]);
});
