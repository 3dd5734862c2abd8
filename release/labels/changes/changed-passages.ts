import { diffArrays } from 'diff';
import compact from 'lodash/compact';

import type { ChangedPassage } from '@/models/label/label-change';

import { getWordingKey } from './wording-key';

type Segment = ChangedPassage['segments'][number];

/** A stretch of both texts that is either the same wording or a replacement. */
interface Hunk {
  oldText: string;
  newText: string;
  isChanged: boolean;
}

const SENTENCE_START = /(?<=\n|\. (?=[A-Z]))/;
const WORD_START = /(?<=\s)(?=\S)/;
/** The diff takes quadratic time in this count. Past it, the whole text counts as replaced. */
const MAX_EDIT_COUNT = 1_000;
/** A word such as "to" between two replacements joins them: "6 to 11" becomes "1 to 5". */
const MAX_JOINING_KEY_LENGTH = 4;

/** The sentences whose words differ. `isHeading` tells which lines of the texts are headings. */
export function findChangedPassages(
  oldText: string,
  newText: string,
  isHeading: (line: string) => boolean,
): ChangedPassage[] {
  if (getWordingKey(oldText) === getWordingKey(newText)) return [];
  const passages: ChangedPassage[] = [];
  let heading: string | null = null;
  for (const hunk of diffTexts(oldText, newText, SENTENCE_START)) {
    if (hunk.isChanged) {
      const [firstLine = ''] = (hunk.newText || hunk.oldText).split('\n');
      const segments = buildSegments(hunk.oldText.trim(), hunk.newText.trim());
      passages.push({ form: null, heading: isHeading(firstLine) ? null : heading, segments });
    }
    heading = hunk.newText.split('\n').findLast(isHeading) ?? heading;
  }
  return passages;
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_START);
}

function buildSegments(oldText: string, newText: string): Segment[] {
  // The last word needs a trailing space too, since a removed word may follow it.
  const [oldWords = '', newWords = ''] = [oldText, newText].map((text) => text && `${text} `);
  const segments = joinCloseHunks(diffTexts(oldWords, newWords, WORD_START))
    .flatMap((hunk): Segment[] =>
      hunk.isChanged
        ? [
            { kind: 'removed', text: hunk.oldText },
            { kind: 'added', text: hunk.newText },
          ]
        : [{ kind: 'unchanged', text: hunk.newText }],
    )
    .filter(({ text }) => text !== '');
  return segments.map((segment) =>
    segment === segments.at(-1) ? { ...segment, text: segment.text.trimEnd() } : segment,
  );
}

/** Changed and unchanged hunks alternate. `boundary` splits the texts into the compared tokens. */
function diffTexts(oldText: string, newText: string, boundary: RegExp): Hunk[] {
  const oldTokens = compact(oldText.split(boundary));
  const newTokens = compact(newText.split(boundary));
  const edits = diffArrays(oldTokens.map(getWordingKey), newTokens.map(getWordingKey), {
    maxEditLength: MAX_EDIT_COUNT,
  });
  if (!edits) return [{ oldText, newText, isChanged: true }];
  const hunks = edits.map(({ added, removed, count }) => ({
    oldText: added ? '' : oldTokens.splice(0, count).join(''),
    newText: removed ? '' : newTokens.splice(0, count).join(''),
    isChanged: added || removed,
  }));
  // Spacing moves the boundaries of tokens, so a replacement may still be the same wording.
  return mergeAdjacentHunks(
    mergeAdjacentHunks(hunks).map((hunk) => ({
      ...hunk,
      isChanged: hunk.isChanged && getWordingKey(hunk.oldText) !== getWordingKey(hunk.newText),
    })),
  );
}

function joinCloseHunks(hunks: Hunk[]): Hunk[] {
  const isReplacement = (hunk: Hunk): boolean => hunk.oldText !== '' && hunk.newText !== '';
  return mergeAdjacentHunks(
    hunks.map((hunk, index) => {
      const [previous, next] = [hunks[index - 1], hunks[index + 1]];
      const isJoining =
        previous &&
        next &&
        [previous, next].some(isReplacement) &&
        getWordingKey(hunk.newText).length <= MAX_JOINING_KEY_LENGTH;
      return isJoining ? { ...hunk, isChanged: true } : hunk;
    }),
  );
}

function mergeAdjacentHunks(hunks: Hunk[]): Hunk[] {
  const mergedHunks: Hunk[] = [];
  for (const hunk of hunks) {
    const previous = mergedHunks.at(-1);
    if (previous?.isChanged === hunk.isChanged) {
      previous.oldText += hunk.oldText;
      previous.newText += hunk.newText;
    } else {
      mergedHunks.push({ ...hunk });
    }
  }
  return mergedHunks;
}
