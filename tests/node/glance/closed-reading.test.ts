import { readBadgeLabels } from '../../support/glance-readers';

const USE = 'Zorvex is indicated for gout.';

test.each([
  [
    'a sentence with an unknown verb',
    'Mean migraine scores stayed stable over twelve blinded weeks.',
  ],
  ['advice on monitoring', 'A blood test is recommended for all patients who develop anaemia.'],
  ['a word with spaced letters', 'N o n- small cell lung cancer: in adults'],
])('%s gives no badge', (_, sentence) => {
  expect(readBadgeLabels(`${USE}\n${sentence}`).flat()).toEqual(['Gout']);
});

test.each([
  ['surgery is never treated', 'Zorvex is indicated for surgery.', ['In surgery']],
  [
    'a diagnosis that the patients have is not the purpose',
    'Zorvex is indicated for the treatment of patients with a clinical, molecular, and genetically confirmed diagnosis of Fabry disease.',
    ['Fabry disease'],
  ],
  [
    'a relapse is not required where refractory disease is its alternative',
    'Zorvex is indicated for melanoma in patients who relapsed within 6 months from completion of, or are refractory to, chemotherapy.',
    ['Melanoma'],
  ],
  [
    'an outcome is no context',
    'Zorvex is indicated for use in the treatment of gout for a gain in mobility and a fall in pain.',
    ['Gout'],
  ],
  [
    'an earlier treatment is not required where it may be no option',
    'Zorvex is indicated for gout in patients who have had an inadequate response to colchicine, or for whom colchicine is not an option.',
    ['Gout'],
  ],
  [
    'the heading of an organ system is no condition',
    'Renal diseases: lupus nephritis.',
    ['Lupus nephritis'],
  ],
  [
    'a purpose does not spread over a list that no conjunction closes',
    'Diagnosis of acromegaly, gout, psoriasis.',
    ['Acromegaly', 'Diagnosis'],
  ],
  [
    'an adjunct of the medicine does not make it an add-on',
    'Zorvex is indicated for migraine with adjunctive antiemetics.',
    ['Migraine, as specified'],
  ],
  [
    'the setting that a stem names is not treated',
    'Zorvex is indicated in anaesthesia:\n• to counteract vagal reflexes',
    ['In anaesthesia'],
  ],
  [
    'the end of a range of severity is not its only value',
    'Zorvex is indicated for moderate to moderately severe acne.',
    ['Acne', 'Moderate to moderately severe'],
  ],
  [
    'the weight of the first group of patients does not limit the second',
    'Zorvex is indicated for gout in children weighing less than 40 kg, and in patients who cannot swallow.',
    ['Gout'],
  ],
  [
    'a list of risk factors goes on after an age',
    'Prevention of stroke in patients with risk factors, such as obesity; age ≥ 70 years; gout; asthma.',
    ['Stroke', 'Prevention'],
  ],
  [
    'a heading names the disease that a passage only calls active',
    'Gout\n\nZorvex is indicated for the relief of symptoms in adults with active disease.',
    ['Gout', 'Adults'],
  ],
])('%s', (_, text, expected) => {
  expect(readBadgeLabels(text).flat()).toEqual(expected);
});

test('a sentence after an inline list does not inherit its stem', () => {
  const text = '1. As adjunctive therapy in: gout; bursitis. For the treatment of psoriasis.';

  expect(readBadgeLabels(text).at(-1)).toEqual(['Psoriasis']);
});

test('a lower-case item stays in the inner list whose bullets were lost', () => {
  const text =
    'Zorvex is indicated in: Adults for prevention of: acute migraine. ( 1 ) cluster headache. ( 1 )';

  expect(readBadgeLabels(text).at(-1)).toEqual(['Cluster headache', 'Prevention', 'Adults']);
});

test('a line before the next numbered part is no stem of it', () => {
  const text = '1. Skin\nPemphigus\nEczema\nSevere psoriasis\n2. Allergic States\nSerum sickness.';

  expect(readBadgeLabels(text)).toContainEqual(['Psoriasis', 'Severe']);
});

test('a list of side effects with their frequencies gives no badge', () => {
  const text = `${USE}\nNervous system: headache (12%), tremor (3%).`;

  expect(readBadgeLabels(text).flat()).toEqual(['Gout']);
});

test('a purpose after the patients makes their condition a context', () => {
  const text =
    'Zorvex is indicated in patients with cirrhosis for short-term use to reduce ascites.';

  expect(readBadgeLabels(text).flat()).toEqual(['Ascites', 'Reduction', 'In cirrhosis']);
});

test('"and up to" keeps the start of an age range', () => {
  const text = 'Zorvex is indicated for croup in infants 8 weeks and up to 30 weeks of age.';

  expect(readBadgeLabels(text).flat()).toContain('8 to 30 weeks');
});
