import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated for ${ending}.`).flat();
}

describe('a broad name has a caveat', () => {
  test.each([
    ['before an unknown cause', 'pneumonia due to moulds', 'Pneumonia'],
    ['before an unknown setting', 'hypertension during space flight', 'Hypertension'],
    ['before an unread clause', 'tachycardia that starts at altitude', 'Tachycardia'],
    ['in patients with an unknown trait', 'wounds in patients with brittle skin layers', 'Wounds'],
    [
      'before the cause of the next name',
      'obesity and gout associated with a rare allele',
      'Obesity',
    ],
    [
      'after a name whose cause it may share',
      'fungal keratitis and conjunctivitis',
      'Conjunctivitis',
    ],
    ['after a member with unknown words', 'the treatment of sham gout or apnoea', 'Apnoea'],
    ['when it has one word and is not listed as specific', 'ileitis due to moulds', 'Ileitis'],
    [
      'when only the name itself suggests bacteria',
      'bacteraemia due to any of these',
      'Bacteraemia',
    ],
    ['as an example', 'pelvic infections such as abscess', 'Abscess'],
    [
      'under a stem that names its cause',
      'the following Candida infections: peritonitis',
      'Peritonitis',
    ],
  ])('%s', (_, ending, name) => {
    expect(readLabels(ending)).toContain(`${name}, as specified`);
  });
});

describe('a specific name has a caveat', () => {
  test.each([
    ['after an adjective that it may share', 'facial eczema and psoriasis', 'Psoriasis'],
    [
      'as the last of a choice of forms',
      'relief of severe or plaque psoriasis',
      'Plaque psoriasis',
    ],
    ['before an unread case', 'insomnia when dawn wakes the sleeper', 'Insomnia'],
    ['when one strain is prevented', 'prevention of influenza caused by strain Q7', 'Influenza'],
  ])('%s', (_, ending, name) => {
    expect(readLabels(ending)).toContain(`${name}, as specified`);
  });
});

describe('a broad name has no caveat', () => {
  test.each([
    ['when nothing limits it', 'hypertension in adults', ['Hypertension', 'Adults']],
    ['beside its context', 'anaemia due to cirrhosis', ['Anaemia', 'In cirrhosis']],
    ['before a bacterial cause', 'pneumonia due to streptococci', ['Pneumonia']],
    [
      'beside a context that two symptoms share',
      'fever and cough associated with asthma',
      ['Fever', 'Cough', 'In asthma'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

describe('a name gives no badge', () => {
  test.each([
    ['unlike the example before it', 'disorders such as iritis, acne', ['Iritis']],
    ['when general and defined by its outcome', 'poisoning which leads to gout', []],
    ['when a cause may change its meaning', 'depression due to lead', []],
    ['before an unknown complement', 'flushing of feeding tubes', []],
    ['as an example from another subject', 'atrial flutter, including goitre', ['Atrial flutter']],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

test('a name does not take in the end of the list before it', () => {
  const ending = 'cystitis caused by cocci, or Pseudomonas and acute pyelonephritis';

  expect(readLabels(ending)).toEqual(['Cystitis', 'Pyelonephritis']);
});

test('a bacterial infection without a site has a caveat for its unread limit', () => {
  expect(readLabels('control of bacterial infection when sprayed on burns')).toEqual([
    'Bacterial infections, as specified',
  ]);
});

test('the title of a group of infections has a caveat above a narrower item', () => {
  const text = 'Sexually transmitted diseases: Cervicitis due to Chlamydia trachomatis.';
  expect(readBadgeLabels(text)).toEqual([['Sexually transmitted infections, as specified']]);
});

test.each([
  [
    'the zygosity of a mutation',
    'cystic fibrosis in patients who are homozygous for the F508del mutation',
    'CFTR F508del homozygous',
  ],
  [
    'the serogroup of a vaccine',
    'immunisation against disease caused by Neisseria meningitidis serogroup B',
    'Meningococcal group B disease',
  ],
  [
    'a caveat for the clause that limits a mutation',
    'cystic fibrosis in patients with a CFTR mutation that is responsive to it',
    'CFTR mutation, as specified',
  ],
  ['the menopause of its patients', 'migraine in menopausal women', 'Menopausal women'],
])('a badge keeps %s', (_, ending, expected) => {
  expect(readLabels(ending)).toContain(expected);
});
