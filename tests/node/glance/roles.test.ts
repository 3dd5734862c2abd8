import { readPassages } from '@release/labels/indications/read-passages';

import { readBadgeLabels } from '../../support/glance-readers';

const STEM = 'Zorvex is indicated for';

test('a setting has the category context', () => {
  expect(
    readPassages(`${STEM} anaemia in patients with chronic hepatitis B.`)[0].badges,
  ).toMatchObject([
    { label: 'Anaemia', category: 'condition' },
    { label: 'In chronic hepatitis B', category: 'context' },
  ]);
});

test.each([
  ['treats what the patients have', 'the treatment of patients with gout.', ['Gout']],
  ['treats the condition behind its symptoms', 'relief of symptoms due to gout.', ['Gout']],
  [
    'treats the condition behind its measure',
    'use to improve glycaemic control in patients with type 1 diabetes.',
    ['Type 1 diabetes'],
  ],
  [
    'does not promote the context of a use without a term',
    'yawning associated with autism.',
    ['In autism spectrum disorder'],
  ],
  [
    'does not promote the context of specified symptoms',
    'psychotic symptoms in patients with dementia.',
    ['In dementia'],
  ],
  [
    'does not prevent what the patients have',
    'prophylaxis in patients with haemophilia A.',
    ['In haemophilia A'],
  ],
  [
    'gives an example of a cause no badge',
    'pain such as that due to burns or stroke.',
    ['Pain, as specified'],
  ],
  [
    'keeps a cause that stands before the name in the name',
    'HIV-associated lipodystrophy.',
    ['HIV-associated lipodystrophy, as specified'],
  ],
  [
    'keeps the severity with its context',
    'bleeding in patients with severe haemophilia B.',
    ['Bleeding', 'In severe haemophilia B'],
  ],
  [
    'keeps the capital of a name',
    'pain in patients with Fabry disease.',
    ['Pain', 'In Fabry disease'],
  ],
  [
    'says that a past event is past',
    'pain following cataract surgery.',
    ['Pain', 'After cataract surgery'],
  ],
  [
    'joins a choice of contexts',
    'oedema due to cirrhosis or heart failure.',
    ['Oedema', 'In cirrhosis or heart failure'],
  ],
  [
    'prevents the infection that causes a disease',
    'the prevention of pneumonia caused by measles.',
    ['Pneumonia, as specified', 'Measles, as specified', 'Prevention'],
  ],
  [
    'names different purposes beside their conditions',
    'the treatment of osteoporosis to reduce the risk of hip fractures.',
    ['Osteoporosis', 'Hip fractures (risk reduction)'],
  ],
  ['gives an outcome no badge', 'the treatment of gout to reduce pain.', ['Gout']],
  [
    'keeps both purposes of one condition',
    'use to prevent or correct hypokalaemia.',
    ['Hypokalaemia', 'Prevention or treatment'],
  ],
  [
    'shows the exact name and not the broad one',
    'psoriasis:\n• plaque psoriasis',
    ['Plaque psoriasis'],
  ],
  [
    'shows the broad name when the exact one is a case of it',
    'pain, including neuropathic pain.',
    ['Pain, as specified'],
  ],
  [
    'does not treat an unrelated item under a condition',
    'oedema in these settings:\n• cirrhosis',
    ['Oedema, as specified'],
  ],
])('%s', (_, ending, labels) => {
  expect(readBadgeLabels(`${STEM} ${ending}`)).toEqual([labels]);
});

test('the patients may stand before what is prevented', () => {
  expect(readBadgeLabels('Zorvex is indicated in patients with gout to prevent stroke.')).toEqual([
    ['Stroke', 'Prevention', 'In gout'],
  ]);
});

test.each([
  ['a side effect with a known verb', 'Rapid injection may cause severe depression.'],
  ['a side effect with an unknown verb', 'Overdose provokes seizures.'],
  ['a caution on a line of its own', '\nIn some patients with asthma, wheezing rapidly worsened.'],
  ['a row of a table', '\nHypertension | 12 | 14'],
])('%s gives no badge', (_, sentence) => {
  expect(readBadgeLabels(`${STEM} gout. ${sentence}`).flat()).toEqual(['Gout']);
});

test('a list without a colon or bullets gives each item its badges', () => {
  expect(readBadgeLabels(`${STEM} the prevention of\nGout\nAsthma\nAcne`)).toEqual([
    ['Gout', 'Prevention'],
    ['Asthma', 'Prevention'],
    ['Acne', 'Prevention'],
  ]);
});

test.each([
  ' with these criteria:\n• KRAS mutation: none\n• RET fusion: no',
  ', KRAS mutation: none, RET fusion: no.',
  ' (KRAS mutation: absent).',
])('a criterion that is answered in the negative gives no badge in %j', (criteria) => {
  expect(readBadgeLabels(`${STEM} melanoma${criteria}`).flat()).toEqual(['Melanoma']);
});

test('offsets after a broken word index the text as given', () => {
  const text = `${STEM} mela\u00adnoma, exclud-\ning gout, in adults.`;
  const [{ badges, ruledOut }] = readPassages(text);
  expect([...badges, ...ruledOut].map(({ start, end }) => text.slice(start, end))).toEqual([
    'mela\u00adnoma',
    'adults',
    'exclud-\ning gout',
  ]);
});

test('a condition that is listed after an unread use is no context', () => {
  const text = `${STEM} use in sham acne, asthma, as an adjunct in the treatment of gout.`;
  expect(readBadgeLabels(text).flat()).toEqual(['Gout', 'Add-on']);
});

test('an adjective that starts the label of a synonym is not doubled', () => {
  expect(readBadgeLabels(`${STEM} superficial external ocular infections.`)).toEqual([
    ['Superficial eye infections'],
  ]);
});

test('an alternative to a normal value is not treated', () => {
  const text = 'Zorvex is indicated for use in patients with normal or hypokalaemia.';
  expect(readBadgeLabels(text).flat()).toEqual([]);
});

test.each([
  ['the treatment of patients with cirrhosis, and mild gout', 'Cirrhosis'],
  ['the treatment of patients with cirrhosis and gout to reduce the rate of flares', 'Cirrhosis'],
  ['replacement therapy in multiple myeloma', 'Multiple myeloma'],
  ['the treatment of gout and following myocardial infarction', 'After myocardial infarction'],
  ['the treatment of gout when diet and exercise have failed', 'Previously treated'],
  ['the treatment of gout in adults who have failed dietary measures', 'Previously treated'],
])('a use for "%s" has no badge "%s"', (ending, label) => {
  const labels = readBadgeLabels(`Zorvex is indicated for ${ending}.`).flat();
  expect(labels.filter((each) => each.startsWith(label))).toEqual([]);
});

test('of patients with a disease and a symptom, the disease is not shown as treated', () => {
  const text = 'Zorvex is indicated for the treatment of patients with cirrhosis and pruritus.';

  expect(readBadgeLabels(text)).toEqual([['Pruritus, as specified']]);
});
