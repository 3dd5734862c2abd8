import { loadCaptures } from '@dev/captures/load-captures';
import { readIndicationText, summariseLabel } from '@release/labels/label-summary';
import { matchLabels } from '@release/labels/match-labels';
import { buildEuRecords } from '@release/records/eu/build-eu-records';
import { buildUsRecords } from '@release/records/us/build-us-records';

import { CAPTURES_DIRECTORY } from './support';

let findLabel;

beforeAll(async () => {
  const snapshots = await loadCaptures({ capturesDirectory: CAPTURES_DIRECTORY });
  const input = { snapshots, previousRelease: null, today: '2027-01-08' };
  const records = { EU: buildEuRecords(input), US: buildUsRecords(input) };
  const labels = matchLabels(records.US, records.EU, input);
  findLabel = (region, name) =>
    records[region]
      .filter((record) => record.name.toLowerCase() === name.toLowerCase())
      .map(({ key }) => labels.get(key))
      .find((label) => label?.origin === 'label');
});

function readLabel(region, name) {
  return findLabel(region, name).presentations.map(({ indicationText }) =>
    readIndicationText(indicationText),
  );
}

function findPassage(region, name, pattern) {
  return readLabel(region, name).flatMap(({ indication: { text, passages } }) =>
    passages.filter(({ start, end }) => pattern.test(text.slice(start, end))),
  )[0];
}

test.each([
  ['EU', 'Jylamvo', /disabling/, ['Psoriasis, as specified', 'Psoriatic arthritis']],
  ['US', 'Visipaque', /Intra-arterial/, ['Digital subtraction angiography', '≥12 years']],
  ['US', 'Synagis', /prevention/, ['RSV lower respiratory tract disease', 'Prevention']],
  [
    'EU',
    'Amyvid',
    /neuritic/,
    [
      'Positron emission tomography, as specified',
      'In cognitive impairment',
      "In suspected Alzheimer's disease or other conditions",
      'Adults',
    ],
  ],
  [
    'US',
    'Illuccix',
    /lesions/,
    ['Positron emission tomography, as specified', 'In prostate cancer', 'Men'],
  ],
  [
    'EU',
    'Glivec',
    /interferon/,
    ['Chronic myeloid leukaemia', 'Philadelphia chromosome-positive', 'Adults and children'],
  ],
  ['EU', 'Glivec', /protuberans/, ['Dermatofibrosarcoma protuberans']],
  ['EU', 'Kalydeco', /R117H/, ['Cystic fibrosis', '≥6 years', '≥25 kg if under 18', 'Monotherapy']],
  [
    'EU',
    'Nerlynx',
    /extended/,
    [
      'Breast cancer',
      'HR-positive',
      'HER2 overexpression or amplification',
      'Adults',
      'Early',
      'Adjuvant',
    ],
  ],
  [
    'EU',
    'Vedrop',
    /birth/,
    ['Vitamin E deficiency', 'In digestive malabsorption', 'In cholestasis', 'Birth to 18 years'],
  ],
])('%s %s has no merged or partial badge at %s', (region, name, pattern, labels) => {
  expect(findPassage(region, name, pattern).badges.map(({ label }) => label)).toEqual(labels);
});

test("Fylrevy's two groups of women are two passages", () => {
  expect(readLabel('EU', 'Fylrevy')[0].indication.passages).toHaveLength(2);
});

test("Pradaxa's treatment and prevention in children shows the notice", () => {
  expect(findPassage('EU', 'Pradaxa', /paediatric/).multiIndication).toBe(true);
});

test.each(['Pradaxa', 'Posaconazole Accord'])(
  "%s is for adults in EMA's table and for children in its label",
  (name) => {
    expect(summariseLabel(findLabel('EU', name)).ageMismatch).toMatchObject({
      table: { wording: expect.stringContaining('adult') },
      label: { wording: expect.stringMatching(/paediatric|18 years/) },
    });
  },
);

test.each([
  ['Tecartus', ['Adults', '≥26 years']],
  ['Kymriah', ['≤25 years', 'Adults', 'Adults']],
])('each indication of %s has its own age', (name, ages) => {
  expect(readLabel('EU', name)[0].statedIndications.map(({ age }) => age.label)).toEqual(ages);
});

test("Hemgenix's conditions of use hold the absence of inhibitors", () => {
  expect(readLabel('EU', 'Hemgenix')[0].statedIndications[0].exclusions).toEqual([
    expect.stringMatching(/^without .* inhibitors$/),
  ]);
});
