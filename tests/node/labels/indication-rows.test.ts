import { eq } from 'drizzle-orm';

import { listIndications } from '@/storage/release/indication-repository';
import {
  conditionAncestors,
  conditions,
  statedIndications,
} from '@/storage/release/schema/indications';
import { listUses } from '@release/labels/stated-indications';
import { writeLabels } from '@release/labels/write-labels';

import { buildPresentation, buildRecordLabel } from '../../support/label-builders';
import { createReleaseDatabase } from '../../support/release-database';

async function writeTexts(...texts: string[]) {
  const database = await createReleaseDatabase();
  const presentations = texts.map((indicationText) => buildPresentation({ indicationText }));
  await writeLabels(database, new Map([['eu-1', buildRecordLabel({ presentations })]]));
  return database;
}

async function readRows(...texts: string[]) {
  return (await listIndications(await writeTexts(...texts), ['eu-1'])).get('eu-1');
}

test('stores what an indication says', async () => {
  expect(
    await readRows(
      'Prevention of anaemia in adults with HER2-negative breast cancer without brain metastases.',
    ),
  ).toEqual([
    {
      conditions: [{ name: 'Anaemia', purpose: 'Prevention' }],
      contexts: ['Breast cancer'],
      age: { label: 'Adults', minimumDays: 6574.5, maximumDays: null },
      biomarkers: [{ name: 'HER2', label: 'HER2-negative', sign: 'negative' }],
      qualifiers: [
        { label: 'In breast cancer', category: 'context' },
        { label: 'HER2-negative', category: 'biomarker' },
      ],
      exclusions: ['without brain metastases'],
      isAccelerated: false,
      isUnderstood: true,
      passages: [[0, 0]],
    },
  ]);
});

test('gives each indication its own age', async () => {
  const rows = await readRows(
    'Treatment of gout in adults.\nTreatment of acne in adults from 26 years of age.',
  );
  expect(rows.map(({ age }) => age.label)).toEqual(['Adults', '≥26 years']);
});

test('stores once an indication that two presentations state', async () => {
  expect(await readRows('Treatment of gout.', 'Zorvex is indicated for gout.')).toMatchObject([
    {
      passages: [
        [0, 0],
        [1, 0],
      ],
    },
  ]);
});

test('keeps only the conditions of a passage that shows the notice', async () => {
  expect(await readRows('Treatment of gout in adults and prevention of asthma.')).toMatchObject([
    {
      conditions: [
        { name: 'Gout', purpose: null },
        { name: 'Asthma', purpose: 'Prevention' },
      ],
      age: null,
      isUnderstood: false,
    },
  ]);
});

test('stores every member of a choice of biomarkers', async () => {
  const [{ biomarkers }] = await readRows('Treatment of MSI-H or dMMR colorectal cancer.');
  expect(biomarkers.map(({ label }) => label)).toEqual(['MSI-H', 'dMMR']);
});

test('stores no biomarker from an exclusion', async () => {
  expect(await readRows('Treatment of lung cancer without EGFR mutations.')).toMatchObject([
    { biomarkers: [] },
  ]);
});

test.each([
  ['in children', true],
  ['in adults and adolescents', true],
  ['in adults', false],
  ['in women under 65 years of age', false],
  ['after surgery', false],
])('gout %s includes children: %s', async (patients, expected) => {
  const database = await writeTexts(`Treatment of gout ${patients}.`);
  expect(await database.select().from(statedIndications)).toMatchObject([
    { includesChildren: expected },
  ]);
});

test('links a condition to itself and to every broader one', async () => {
  const database = await writeTexts('Treatment of NSCLC.');
  const rows = await database
    .select()
    .from(conditionAncestors)
    .where(eq(conditionAncestors.condition, 'Non-small cell lung cancer'));
  expect(rows.map(({ ancestor }) => ancestor).sort()).toEqual([
    'Cancer',
    'Lung cancer',
    'Non-small cell lung cancer',
    'Solid tumours',
  ]);
});

test('stores the parents and synonyms of a named condition', async () => {
  const database = await writeTexts('Treatment of multiple myeloma.');
  expect(await database.select().from(conditions)).toContainEqual({
    name: 'Multiple myeloma',
    parents: ['Haematological malignancies'],
    synonyms: expect.arrayContaining(['myeloma']),
  });
});

test.each([
  ['To treat adults with plaque psoriasis', ['Plaque psoriasis']],
  ['To treat melanoma other than uveal melanoma', ['Melanoma']],
  ['To reduce the risk of stroke in atrial fibrillation', ['Stroke (risk reduction)']],
  ['To treat daytime yawning in Fabry disease', ['In Fabry disease']],
  ['The agency today approved Zorvex tablets for the treatment of gout in adults.', ['Gout']],
  ['It is indicated for Children with Fabry Disease', ['Fabry disease']],
  ['The agency has not approved Zorvex for gout.', []],
  ['Zorvex may worsen gout.', []],
])('the uses of %j are %j', (text, uses) => {
  expect(listUses(text)).toEqual(uses);
});
