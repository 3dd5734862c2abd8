import { readPassages } from '@release/labels/indications/read-passages';

import { readBadgeLabels } from '../../support/glance-readers';

const STEM = 'Zorvex is indicated for';

test.each([
  [
    'orders badges by category',
    'the first-line treatment, as monotherapy, of adults with metastatic KRAS G12C-mutated colorectal cancer.',
    ['Colorectal cancer', 'KRAS G12C', 'Adults', 'Metastatic', 'First line', 'Monotherapy'],
  ],
  [
    'gives age and weight limits their own badges',
    'asthma in children aged 6 to 11 years weighing at least 20 kg.',
    ['Asthma', '6 to 11 years', '≥20 kg'],
  ],
  ['keeps a negative sign', 'HER2-negative breast cancer.', ['Breast cancer', 'HER2-negative']],
  [
    'keeps a whole list of stages',
    'stage IIB, IIC or III melanoma.',
    ['Melanoma', 'Stage IIB, IIC or III'],
  ],
  ['shows a label once', 'non-small cell lung cancer (NSCLC).', ['Non-small cell lung cancer']],
  [
    'does not read "non-" as the term after it',
    'pain in non-cancer patients.',
    ['Pain, as specified'],
  ],
  [
    'does not read an earlier treatment as the line or regimen',
    'melanoma after first-line therapy given in combination with surgery.',
    ['Melanoma'],
  ],
  [
    'says that the patients were treated before',
    'melanoma in adults who have failed systemic therapy.',
    ['Melanoma', 'Adults', 'Previously treated'],
  ],
  [
    'does not badge a risk factor',
    'atrial fibrillation with a risk factor such as hypertension or age ≥ 70 years.',
    ['Atrial fibrillation'],
  ],
  [
    'does not badge a list of risk factors',
    'atrial fibrillation with one of these risk factors:\n• hypertension\n• age ≥ 70 years',
    ['Atrial fibrillation, as specified'],
  ],
  [
    'reads a history as context',
    'gout with a history of asthma.',
    ['Gout', 'With a history of asthma'],
  ],
  [
    'does not promote the history when no other condition is named',
    'adults with a history of gout.',
    ['With a history of gout', 'Adults'],
  ],
  [
    'badges a severity only of a condition',
    'severe asthma with mild symptoms.',
    ['Asthma', 'Severe'],
  ],
  [
    'keeps both lines of a choice',
    'first- or second-line use in melanoma.',
    ['Melanoma', 'First or second line'],
  ],
  ['keeps both severities of a choice', 'moderate/severe acne.', ['Acne', 'Moderate to severe']],
  [
    'keeps both regimens of a choice',
    'gout, as monotherapy or as an adjunct to colchicine.',
    ['Gout', 'Monotherapy or add-on'],
  ],
  [
    'drops initial therapy beside later therapy',
    'gout as initial therapy or after prior therapy.',
    ['Gout'],
  ],
  [
    'keeps every organ of a list',
    'kidney or liver allograft recipients.',
    ['In kidney or liver transplant'],
  ],
  [
    'reads "newborn and older" as no age limit',
    'gout in patients newborn and older.',
    ['Gout', 'From birth'],
  ],
  ['reads "non" before a lost hyphen', 'pain in non?cancer patients.', ['Pain, as specified']],
  [
    'badges the condition that follows a history',
    "adults receiving chemotherapy for melanoma, at the patient's request, for the treatment of anaemia.",
    ['Anaemia, as specified', 'Adults'],
  ],
  [
    'reads an item that holds an infinitive',
    ': Rhinitis, to include sinusitis.',
    ['Rhinitis, as specified', 'Sinusitis'],
  ],
  [
    'drops an age that a later sentence changes',
    'acne in adults. It can be used in children aged 9 to 14 years.',
    ['Acne'],
  ],
  [
    'does not read a prevented recurrence as a stage',
    'the prevention of recurrent gout.',
    ['Recurrent gout', 'Prevention'],
  ],
  ['does not read ordinary words as abbreviations', 'all adults who met the criteria.', ['Adults']],
  [
    'drops an abbreviation that the text defines otherwise',
    'adults with a chronic lung lesion (CLL).',
    ['Adults'],
  ],
])('%s', (_, ending, labels) => {
  expect(readBadgeLabels(`${STEM} ${ending}`)).toEqual([labels]);
});

test('a badge spans its evidence', () => {
  const text = `${STEM} multiple\nmyeloma.`;
  const [{ start, end }] = readPassages(text)[0].badges;
  expect(text.slice(start, end)).toBe('multiple\nmyeloma');
});

test.each([
  ['ulcerative colitis', 'Ulcerative colitis'],
  ['urothelial carcinoma', 'Urothelial carcinoma'],
])('UC means %s where the text defines it so', (longForm, label) => {
  const text = `${STEM} ${longForm} (UC). ${STEM} UC in children.`;
  expect(readBadgeLabels(text)[1]).toEqual([label, 'Children']);
});

test('the class of the drug gives no badge', () => {
  expect(readBadgeLabels('ZORVEX is a hepatitis C protease inhibitor indicated for gout.')).toEqual(
    [['Gout']],
  );
});

test('guidance gives no badge', () => {
  expect(readBadgeLabels(`${STEM} gout. Children with asthma should be monitored.`)).toEqual([
    ['Gout'],
  ]);
});

test('a sentence that widens the indication adds its badges', () => {
  expect(readBadgeLabels(`${STEM} gout. It can be used in all age groups.`)).toEqual([
    ['Gout', 'All ages'],
  ]);
});

test('an indication in plain prose gives badges', () => {
  expect(readBadgeLabels('Zorvex has proved effective in gout.')).toEqual([['Gout']]);
});

test.each([
  ['an example in brackets', `${STEM} gout. It can be used abroad (e.g. where measles is common).`],
  ['a subgroup in brackets', `${STEM} gout (particularly in overweight patients).`],
  ['a history that does not matter', `${STEM} previously treated and untreated gout.`],
  ['an included subgroup', `${STEM} gout, including patients with asthma.`],
  ['the origin of the condition', `${STEM} gout arising from untreated leukaemia.`],
  ['an optional condition', `${STEM} gout without cirrhosis or with stable cirrhosis.`],
  ['an event that ends treatment', `${STEM} gout up to the time of kidney transplant.`],
  ['an age group given as an example', `${STEM} gout in frail patients, such as the elderly.`],
  ['an age group in a comparison', `${STEM} gout (urate corresponding to 7 mg/dL for adults).`],
  ['an outcome', `${STEM} gout, which may lead to chronic kidney disease.`],
  [
    'a regimen that fell short',
    `${STEM} gout in patients for whom monotherapy gives little relief.`,
  ],
  ['the line of an earlier therapy', `${STEM} gout progressing within a year of adjuvant therapy.`],
  ['the line of a current therapy', `${STEM} gout in patients on maintenance steroid therapy.`],
  ['a report of a study', `${STEM} gout. Results of one trial demonstrated an effect on asthma.`],
  ['a warning after a list', `${STEM}: gout. These products increase the risk of asthma.`],
  ['the substitution of separate tablets', 'Zorvex is indicated as substitution therapy in gout.'],
])('%s gives no badge', (_, text) => {
  expect(readBadgeLabels(text)).toEqual([['Gout']]);
});

test('the regimen of an earlier therapy gives no badge', () => {
  expect(readBadgeLabels(`${STEM} gout after oral therapy as monotherapy.`)).toEqual([
    ['Gout, as specified'],
  ]);
});
