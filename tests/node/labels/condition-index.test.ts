import { buildConditionIndex, needsIndex } from '@/models/label/condition-index';
import { listExcerpts, listNewLeadIns } from '@/models/label/excerpts';
import { listIndications, readHierarchy } from '@/storage/release/indication-repository';
import { writeLabels } from '@release/labels/write-labels';

import { buildPresentation, buildRecordLabel } from '../../support/label-builders';
import { createReleaseDatabase } from '../../support/release-database';
import { findLabel } from '../../support/label-detail';

const GOUT = 'Velmora is indicated for the treatment of gout in adults.';
const ASTHMA =
  'Velmora is indicated for the treatment of asthma in patients aged 12 years and older.';
const CHILD_ASTHMA =
  'Velmora is indicated for the treatment of asthma in children aged 6 to 11 years.';
const PSORIASIS = 'Velmora is indicated for the treatment of plaque psoriasis in adults.';
const LIMITATION = 'Limitations of Use\nVelmora is not indicated for acute bronchospasm.';

/** Each argument holds the lines of one presentation. */
async function readIndex(...texts) {
  const database = await createReleaseDatabase();
  const presentations = texts.map((lines, index) =>
    buildPresentation({ form: `Form ${'ABC'[index]}`, indicationText: lines.join('\n') }),
  );
  await writeLabels(database, new Map([['eu-1', buildRecordLabel({ presentations })]]));
  const label = await findLabel(database, 'eu-1');
  const indications = (await listIndications(database, ['eu-1'])).get('eu-1');
  const entries = buildConditionIndex(indications, await readHierarchy(database, indications));
  const findEntry = (title) => entries.find((entry) => entry.title === title);
  const getExcerpts = (title) => listExcerpts(label, indications, findEntry(title));
  const getTexts = (title, part = 'passages') =>
    getExcerpts(title).flatMap((excerpt) => sliceSpans(excerpt.text, excerpt[part]));
  return { label, entries, findEntry, getExcerpts, getTexts };
}

const sliceSpans = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

describe('an entry', () => {
  test('holds every passage of its condition', async () => {
    const { getTexts } = await readIndex([ASTHMA, GOUT, CHILD_ASTHMA]);
    expect(getTexts('Asthma')).toEqual([ASTHMA, CHILD_ASTHMA]);
  });

  test('lists its ages youngest first, and an unknown age last', async () => {
    const { findEntry } = await readIndex([
      'Velmora is indicated for the treatment of severe asthma.',
      ASTHMA,
      CHILD_ASTHMA,
    ]);
    expect(findEntry('Asthma').ages.map((age) => age && age.label)).toEqual([
      '6 to 11 years',
      '≥12 years',
      null,
    ]);
  });

  test('names a purpose other than treatment', async () => {
    const { entries } = await readIndex([
      'Velmora is indicated for the prevention of migraine in adults.',
      GOUT,
      'Velmora is indicated for the prevention of gout in adults.',
    ]);
    expect(entries.map(({ title }) => title)).toEqual([
      'Migraine (prevention)',
      'Gout (treatment, prevention)',
    ]);
  });

  test('includes the passages of narrower conditions', async () => {
    const narrower = 'Velmora is indicated for the treatment of gastric adenocarcinoma in adults.';
    const { getTexts } = await readIndex([
      'Velmora is indicated for the treatment of gastric cancer in adults.',
      GOUT,
      narrower,
    ]);
    expect(getTexts('Gastric cancer', 'relatedPassages')).toEqual([narrower]);
  });

  test('does not read "Adults" alone when a broader condition covers children', async () => {
    const { findEntry } = await readIndex([
      'Velmora is indicated for the treatment of deep vein thrombosis in adults.',
      'Velmora is indicated for the treatment of venous thromboembolism in children.',
    ]);
    expect(findEntry('Deep vein thrombosis').ages).toMatchObject([{ label: 'Adults' }, null]);
  });

  test('without a title holds a use whose condition is unknown', async () => {
    const unknown = 'Velmora is indicated for the treatment of zorbulosis in adults.';
    const { getTexts } = await readIndex([GOUT, unknown]);
    expect(getTexts(null)).toEqual([unknown]);
  });

  test('has one excerpt for the presentations that word it alike', async () => {
    const { getExcerpts } = await readIndex([ASTHMA, GOUT], [CHILD_ASTHMA], [ASTHMA, PSORIASIS]);
    expect(getExcerpts('Asthma').map(({ form }) => form)).toEqual(['Form A; Form C', 'Form B']);
  });
});

describe('a list item', () => {
  const STEM = 'Velmora is indicated in adults for the treatment of:';
  const LIST = [STEM, '• gout;', '• asthma.'];

  test('is shown with its stem', async () => {
    const [{ text, passages }] = (await readIndex(LIST)).getExcerpts('Asthma');
    expect(sliceSpans(text, listNewLeadIns(passages[0], []))).toEqual([STEM]);
  });

  test('does not repeat a stem that is already shown', async () => {
    const [first, second] = (await readIndex(LIST)).label.presentations[0].indication.passages;
    expect(listNewLeadIns(second, [first])).toEqual([]);
  });
});

describe('a limitation of use', () => {
  const SUBSECTIONS = ['1.1 Asthma', ASTHMA, LIMITATION, '1.2 Gout', GOUT];

  test('follows the passage that it limits', async () => {
    const { getTexts } = await readIndex(SUBSECTIONS);
    expect(getTexts('Asthma')).toEqual([`1.1 Asthma\n${ASTHMA}`, LIMITATION]);
  });

  test("under one condition's heading is left out of another's entry", async () => {
    const { getTexts } = await readIndex(SUBSECTIONS);
    expect(getTexts('Gout', 'otherRemarks')).toEqual([]);
  });

  test('under no heading is in every entry', async () => {
    const { getTexts } = await readIndex([ASTHMA, LIMITATION, GOUT]);
    expect(getTexts('Gout', 'otherRemarks')).toEqual([LIMITATION]);
  });

  test('that ends the text is in every entry', async () => {
    const { getTexts } = await readIndex(['1.1 Gout', GOUT, '1.2 Asthma', ASTHMA, LIMITATION]);
    expect(getTexts('Gout', 'otherRemarks')).toEqual([LIMITATION]);
  });
});

test.each([
  ['a short label', [GOUT, ASTHMA, PSORIASIS], false],
  ['a long label with one condition', Array(8).fill([ASTHMA, CHILD_ASTHMA]).flat(), false],
  ['a long label with several conditions', Array(5).fill([GOUT, ASTHMA, PSORIASIS]).flat(), true],
])('whether %s opens as an index', async (_, lines, expected) => {
  const { label, entries } = await readIndex(lines);
  expect(needsIndex(label, entries)).toBe(expected);
});
