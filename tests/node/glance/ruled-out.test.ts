import { readBadgeLabels, readRuledOutTexts } from '../../support/glance-readers';

const STEM = 'Zorvex is indicated for';

test('"excluding patients with EGFR mutations" gives no EGFR badge', () => {
  expect(readBadgeLabels(`${STEM} NSCLC, excluding patients with EGFR mutations.`)).toEqual([
    ['Non-small cell lung cancer'],
  ]);
});

// The expected scope stands between braces.
test.each([
  ['at a closing bracket', 'adults ({except pregnant women}) with gout.'],
  ['where the sentence resumes', 'melanoma, {excluding uveal melanoma}, in adults.'],
  ['after a list of phrases', 'gout, {except in children, in adolescents and in the elderly}.'],
  ['before the population', 'melanoma {without BRAF, NRAS or KIT mutations} in adults.'],
  ['before an alternative', 'CML {without prior therapy}, or in blast phase.'],
  ['before a relative clause', 'adults {without cirrhosis} who have gout.'],
  ['after the relative clause of those excluded', 'gout {except adults who smoke and who cough}.'],
  ['before an age', 'children {without asthma}, aged 6 to 11 years, with gout.'],
  ['before the next verb', 'adults who {do not have asthma} and have gout.'],
  ['before a cross-reference', 'gout {without asthma} (see section 5.1).'],
  ['with its predicate', 'gout when {colchicine is inappropriate} in adults.'],
  ['beyond a gene named like a verb', 'gout with {no SMN1 or WAS mutation}.'],
  ['before the condition of the patients', 'adults {not eligible for transplant} with:\n• gout'],
  [
    'at a colon when it has its object',
    'gout in adults {ineligible for surgery}:\n• as monotherapy',
  ],
  ['with the item that holds it', ':\n- gout. {Data in men are not available},\n- asthma.'],
])('an exclusion ends %s', (_, ending) => {
  const text = `${STEM} ${ending.replace(/[{}]/g, '')}`;
  expect(readRuledOutTexts(text)).toEqual([/\{(.*)\}/.exec(ending)[1]]);
});

test.each([
  'migraine with or without aura in adults.',
  'asthma not adequately controlled by other therapy.',
  'lymphoma not otherwise specified in adults.',
  'pain including but not limited to migraine.',
  'gout after no more than two flares.',
])('nothing is ruled out in %j', (ending) => {
  expect(readRuledOutTexts(`${STEM} ${ending}`)).toEqual([]);
});

test('a subject is found whatever text was read before', () => {
  readRuledOutTexts(
    'Treatment of gout in adults and in adolescents when colchicine is not an option.',
  );
  expect(readRuledOutTexts(`${STEM} gout if diet is not an option.`)).toEqual([
    'diet is not an option',
  ]);
});

test.each(['\n\n', ' '])('a heading followed by %j and a denial gives no badge', (gap) => {
  const text = `${STEM} gout.\n\nPaediatric population${gap}The dose is not established.`;
  expect(readBadgeLabels(text)).toEqual([['Gout'], []]);
});

test('an item that is answered with a denial gives no badge', () => {
  const text = `${STEM} gout in:\n• adults\n• children: not recommended.`;
  expect(readBadgeLabels(text)).toEqual([['Gout', 'Adults']]);
});

describe('Limitations of Use', () => {
  test.each([
    ['a numbered heading', '1.2 Asthma ZORVEX is indicated for asthma.'],
    ['a new statement', 'ZORVEX is an antibody indicated for asthma. ( 1 )'],
    ['the label of a new statement', 'Limited Population: ZORVEX is indicated for asthma.'],
    ['an item that points to a later subsection', 'asthma. ( 1.2 )'],
  ])('end at %s', (_, continuation) => {
    const text = `${STEM}: gout. ( 1.1 ) Limitations of Use: May worsen psoriasis. ${continuation}`;
    expect(readBadgeLabels(text)).toEqual([['Gout'], [], ['Asthma']]);
  });

  test('go on through a statement that restricts the use', () => {
    const text = `${STEM} gout. Limitations of Use: Keep it short. It is indicated only after asthma.`;
    expect(readBadgeLabels(text)).toEqual([['Gout'], []]);
  });
});

test('a contraindications section that was cut into the text gives no badge', () => {
  const text = `${STEM} gout.\n\n4.3        n Contraindications\n\nAsthma.\n\nPatients with:\n- heart failure.`;
  expect(readBadgeLabels(text)).toEqual([['Gout'], []]);
});
