import * as fc from 'fast-check';
import chunk from 'lodash/chunk';

import { readPassages } from '@release/labels/indications/read-passages';
import { VOCABULARY } from '@release/labels/vocabulary';
import { isBroad } from '@release/labels/vocabulary/conditions/breadth';
import { isSettingOnly } from '@release/labels/vocabulary/conditions/hierarchy';
import {
  BIOMARKER_NAME_TERMS,
  BIOMARKER_RESULT_TERMS,
} from '@release/labels/vocabulary/biomarkers';

import { readBadgeLabels } from '../../support/glance-readers';
import { EXCLUSION_FRAMES, PLACEHOLDER } from './exclusion-frames';

const SEED = 41;
const TERMS_PER_LIST = 6;

const BADGED_KINDS = 'condition age population purpose line history stage severity regimen'.split(
  ' ',
);
const TERMS = [
  ...VOCABULARY.filter(({ kind }) => BADGED_KINDS.includes(kind)),
  ...BIOMARKER_RESULT_TERMS,
  ...BIOMARKER_NAME_TERMS.map(({ label }) => ({ label: `${label} mutations` })),
  { label: 'patients aged 12 years and older', synonyms: ['a weight of at least 40 kg'] },
];

// A label is capitalised as a badge; within a sentence it starts in lower case.
const toSentenceCase = (label) =>
  label.replace(/^[A-Z](?=[a-z]+\b)/, (letter) => letter.toLowerCase());
const LABELS = TERMS.map(({ label }) => toSentenceCase(label));
const WORDINGS = [
  ...LABELS,
  ...TERMS.flatMap((term) => [...(term.synonyms ?? []), ...(term.abbreviations ?? [])]),
].filter(
  // After "or", a wording such as "have failed" rightly opens a new clause.
  (wording) => !/^(?:with|as|in|to|for|after|has|have|responded) /.test(wording),
);

function findLeaks(frame, excludedText, wrapIndexes = []) {
  const start = frame.indexOf(PLACEHOLDER);
  const end = start + excludedText.length;
  let spaceIndex = 0;
  const text = frame
    .replace(PLACEHOLDER, () => excludedText)
    .replace(/ /g, () => (wrapIndexes.includes(spaceIndex++) ? '\n' : ' '));
  return readPassages(text)
    .flatMap(({ badges }) => badges)
    .filter((badge) => badge.start < end && start < badge.end)
    .map(({ label }) => `${label} from ${JSON.stringify(text)}`);
}

describe.each(EXCLUSION_FRAMES)('under %j', (frame) => {
  test('no vocabulary term gives a badge', () => {
    const lists = chunk(LABELS, TERMS_PER_LIST).map((labels) => labels.join(', '));
    expect(lists.flatMap((list) => findLeaks(frame, list))).toEqual([]);
  });

  test('the indication keeps its badges', () => {
    expect(readBadgeLabels(frame.replace(PLACEHOLDER, 'asthma'))[0]).toEqual(['Gout', 'Adults']);
  });
});

test('no wording gives a badge under an exclusion, however it is listed and wrapped', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...EXCLUSION_FRAMES),
      fc.array(fc.constantFrom(...WORDINGS), { minLength: 1, maxLength: 4 }),
      fc.constantFrom(', ', ' or ', ' and ', ', or ', ' and/or ', '/'),
      fc.array(fc.nat(30), { maxLength: 3 }),
      (frame, wordings, separator, wrapIndexes) => {
        expect(findLeaks(frame, wordings.join(separator), wrapIndexes)).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 10_000 },
  );
});

test('every condition gives its badge when nothing excludes it', () => {
  const unbadgedLabels = VOCABULARY.filter(({ kind }) => kind === 'condition')
    .map(({ label }) => label)
    .filter((label) => !isSettingOnly(label))
    .filter((label) => {
      const [badges] = readBadgeLabels(`Zorvex is indicated in ${label}.`);
      return (
        !badges.includes(label) && !(isBroad(label) && badges.includes(`${label}, as specified`))
      );
    });
  expect(unbadgedLabels).toEqual([]);
});
