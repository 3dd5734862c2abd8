import { readStatements } from '@release/labels/indications/read-passages';
import { describeIndication } from '@release/labels/stated-indications';

import { readBadgeLabels } from '../../support/glance-readers';

function readLabels(ending) {
  return readBadgeLabels(`Zorvex is indicated for ${ending}.`).flat();
}

describe('a context is dropped', () => {
  test.each([
    [
      'beside a rival setting',
      'gout after cataract surgery in adults, and after hysterectomy',
      ['Gout, as specified', 'Adults'],
    ],
    [
      'beside a rival cause of the same symptom',
      'pain associated with gout, at any age, and pain associated with psoriasis',
      ['Pain, as specified'],
    ],
    [
      'when it is a setting that may hold for one condition only',
      'gout and acne after liver transplant',
      ['Gout', 'Acne, as specified'],
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(ending)).toEqual(expected);
  });
});

describe('a context of one of several conditions', () => {
  test.each(['due to', 'associated with'])('names that condition after "%s"', (connective) => {
    expect(readLabels(`acne and oedema ${connective} cirrhosis`)).toEqual([
      'Acne',
      'Oedema',
      'Oedema in cirrhosis',
    ]);
  });

  test('says when the condition is also listed without it', () => {
    expect(readLabels('gout or gout associated with asthma')).toEqual([
      'Gout',
      'Gout in asthma or other listed cases',
    ]);
  });
});

describe('"and" between contexts', () => {
  test.each([
    ['is "or" between causes', 'due to cirrhosis and asthma', 'In cirrhosis or asthma'],
    [
      'is "or" between diseases of one family',
      'in patients with melanoma and breast cancer',
      'In melanoma or breast cancer',
    ],
    [
      'stays between diseases that a patient may have together',
      'in patients with cirrhosis and asthma',
      'In cirrhosis and asthma',
    ],
  ])('%s', (_, ending, expected) => {
    expect(readLabels(`the treatment of anaemia ${ending}`)).toEqual(['Anaemia', expected]);
  });
});

describe('"patients with A who have B"', () => {
  test('treats B when it is a specific disease', () => {
    expect(readLabels('the treatment of patients with cirrhosis who have gout')).toEqual([
      'Gout',
      'In cirrhosis',
    ]);
  });

  test('treats A when B only names the patients', () => {
    const ending = 'the treatment of patients with gout who are liver transplant recipients';

    expect(readLabels(ending)).toEqual(['Gout']);
  });

  test('treats A when B is a broad name', () => {
    expect(readLabels('the treatment of patients with gout who have renal impairment')).toEqual([
      'Gout',
      'In renal impairment',
    ]);
  });
});

test('a general name of what is treated is no context', () => {
  expect(readLabels('ringworm due to infections')).toEqual(['Ringworm']);
});

test('a stage has no badge beside a context alone', () => {
  expect(readLabels('the treatment of metastatic disease in patients with cirrhosis')).toEqual([
    'In cirrhosis',
  ]);
});

test('two phases of treatment leave the disease of the patients a context', () => {
  const ending = 'induction and maintenance treatment of gout in patients with cirrhosis';

  expect(readLabels(ending)).toEqual(['Gout', 'In cirrhosis', 'Induction and maintenance']);
});

test('a context without a badge keeps its row', () => {
  const text = 'Zorvex is indicated for the relief of wobbling due to cirrhosis or overexertion.';
  const [reading] = readStatements(text);

  expect(reading.passage.badges).toEqual([]);
  expect(describeIndication(reading).contexts).toEqual(['Cirrhosis']);
});
