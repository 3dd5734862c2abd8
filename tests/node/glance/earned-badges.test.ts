import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated ${ending}.`).flat();
}

test.each([
  ['after its verb', 'for gout. Zorvex isnot indicated for asthma'],
  ['before its object', 'for gout withoutcirrhosis or asthma'],
])('an exclusion cue counts when it has lost the space %s', (_, ending) => {
  expect(readLabels(ending)).toEqual(['Gout']);
});

test('"adjuvant" is a line of treatment for a cancer', () => {
  expect(readLabels('as adjuvant therapy for melanoma')).toEqual(['Melanoma', 'Adjuvant']);
});

test('"adjuvant" means add-on outside oncology', () => {
  expect(readLabels('as adjuvant therapy for gout')).toEqual(['Gout', 'Add-on']);
});

test('a state that the medicine produces is not shown as treated', () => {
  expect(readLabels('for mydriasis')).toEqual(['Mydriasis', 'Induction']);
});

test('a weight after adults and children is shown for minors only', () => {
  expect(readLabels('for gout in adults and children who weigh at least 30 kg')).toEqual([
    'Gout',
    'Adults and children',
    '≥30 kg if under 18',
  ]);
});

test('a stage has no badge when an exclusion runs over its alternative', () => {
  expect(
    readLabels('for melanoma that is recurrent, not amenable to surgery, or metastatic'),
  ).toEqual(['Melanoma']);
});

test('a repeated condition does not join the list of its contexts', () => {
  expect(readLabels('for pain due to gout and pain due to cirrhosis').join()).not.toContain(
    'and pain',
  );
});

test('a use resumes after an example of its patients', () => {
  expect(readLabels('in children, including neonates, as therapy in hypothyroidism')).toContain(
    'Hypothyroidism',
  );
});

test('a heading with a purpose names the use of a statement that has only a context', () => {
  const text = 'Prevention of stroke\nZorvex is indicated in adults with gout.';

  expect(readBadgeLabels(text)).toEqual([['Stroke', 'Prevention', 'In gout', 'Adults']]);
});

test.each([
  ['In stroke', 'Treatment of high-stroke-risk adults with gout.'],
  [
    'Asthma',
    'Zorvex is indicated for the treatment of: Suppurative Otitisin patients with asthma.',
  ],
  ['Cancer', 'Treatment of cancer patients after chemotherapy.'],
  ['Add-on', 'In addition to the indications above, Zorvex is indicated for gout.'],
  ['Add-on', 'In addition to the above uses, Zorvex is indicated for gout.'],
  ['In childhood lymphoma', 'Treatment of acne of childhood Lymphomas in adults.'],
  [
    'Children ≥40 kg',
    'Treatment of gout in adults and children (aged 8 to 11 years weighing at least 40 kg and those aged 12 years and older regardless of weight).',
  ],
])('does not show "%s" for "%s"', (label, text) => {
  expect(readBadgeLabels(text).flat()).not.toContain(label);
});
