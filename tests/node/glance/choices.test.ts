import { readBadgeLabels } from '../../support/glance-readers';

const STEM = 'Zorvex is indicated for';

describe('one alternative alone gives no badge', () => {
  test.each([
    ['a stage before "or"', 'refractory or idiopathic gout.'],
    ['a stage after "or"', 'tophaceous or refractory gout.'],
    ['a list of stages', 'refractory, recurrent or worsening gout.'],
    ['a stage before a second clause', 'gout that is unresectable or where surgery would maim.'],
    ['a stage before a second predicate', 'gout that relapsed on, or is resistant to, colchicine.'],
    [
      'a stage with a clause of its own',
      'gout: advanced where surgery is impractical, or diffuse.',
    ],
    ['a stage before its noun', 'gout with advanced (or diffuse) disease or large tophi.'],
    ['a biomarker', 'gout with a BRCA mutation and/or a family tendency.'],
    ['a biomarker in a second clause', 'gout in patients who are frail or who have a RET fusion.'],
    [
      'an earlier treatment beside a biomarker',
      'gout in patients who have a KRAS mutation or who have received one prior therapy.',
    ],
    ['a stage before a list of phrases', 'gout that is refractory, in relapse or in crisis.'],
    ['an age limit', 'gout in patients 70 years or older, or who are frail.'],
    ['a regimen', 'gout, as an alternative or adjunct to surgery.'],
    [
      'a partner that some patients cannot take',
      'gout in combination with colchicine, or in patients who are colchicine-intolerant.',
    ],
    [
      'an earlier treatment before its contraindication',
      'gout in patients who have failed colchicine or for whom it is contraindicated.',
    ],
    [
      'an earlier treatment after its unsuitability',
      'gout in patients who are unsuitable for or have failed colchicine.',
    ],
    [
      'an earlier treatment in a list of criteria',
      'gout in patients who:\n• have received prior colchicine, or\n• have not received it',
    ],
  ])('%s', (_, ending) => {
    expect(readBadgeLabels(`${STEM} ${ending}`)).toEqual([['Gout']]);
  });
});

test.each([
  [
    'keeps a choice whose members all have a badge',
    'persistent, recurrent or metastatic melanoma.',
    ['Melanoma', 'Persistent, recurrent or metastatic'],
  ],
  [
    'keeps a choice between a line and a stage',
    'newly diagnosed or relapsed melanoma.',
    ['Melanoma', 'Newly diagnosed or relapsed'],
  ],
  [
    'drops half a choice in brackets, but not the stage before it',
    'resectable (ulcerated or node-positive) melanoma.',
    ['Melanoma', 'Resectable'],
  ],
  [
    'reads failure or intolerance as an earlier treatment',
    'gout in patients who have failed or are intolerant to colchicine.',
    ['Gout', 'Previously treated'],
  ],
  [
    'does not read intolerance alone as an earlier treatment',
    'gout in patients who are intolerant to colchicine.',
    ['Gout'],
  ],
  [
    'drops an earlier treatment beside an unread choice',
    'gout in patients who have failed colchicine and who refuse or are unsuitable for surgery.',
    ['Gout'],
  ],
  [
    'keeps a list of stages past a detail',
    'stage I with large lesions, II or III melanoma.',
    ['Melanoma', 'Stage I with large lesions, II or III'],
  ],
  [
    'drops a stage in a second predicate',
    'melanoma that resists surgery or has relapsed.',
    ['Melanoma'],
  ],
  ['drops the severity of a later condition', 'gout or severe asthma.', ['Gout', 'Asthma']],
  [
    'drops the biomarker of a later condition',
    'melanoma or ALK-positive glioma.',
    ['Melanoma', 'Glioma'],
  ],
  [
    'drops the first of two cut-offs',
    'melanoma with PD-L1 expression ≥ 25% TC or ≥ 5% IC.',
    ['Melanoma'],
  ],
  [
    'keeps both kinds of result around a slash',
    'HER2-overexpressed/amplified glioma.',
    ['Glioma', 'HER2 overexpression or amplification'],
  ],
  [
    'keeps both kinds of gene change',
    'glioma with a RET fusion or rearrangement.',
    ['Glioma', 'RET fusion or rearrangement'],
  ],
  [
    'completes conditions that share their last word',
    'breast, small intestine, or pancreatic cancer.',
    ['Breast cancer', 'Small intestine cancer', 'Pancreatic cancer'],
  ],
  [
    'completes stages that share their last word',
    'accelerated or blast phase leukaemia.',
    ['Leukaemia, as specified', 'Accelerated phase or blast phase'],
  ],
  ['completes no list under an exclusion', 'gout without breast or pancreatic cancer.', ['Gout']],
  [
    'shows no regimen when an item and its stem differ in it',
    'use alone or in combination in:\n• gout, in combination with colchicine',
    ['Gout'],
  ],
])('%s', (_, ending, labels) => {
  expect(readBadgeLabels(`${STEM} ${ending}`)).toEqual([labels]);
});

test('"unless" makes a regimen optional, and leaves the age', () => {
  const text =
    'Zorvex is indicated for gout in adults in combination with colchicine, unless it is unsuitable.';

  expect(readBadgeLabels(text)).toEqual([['Gout', 'Adults']]);
});
