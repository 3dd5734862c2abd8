import sortBy from 'lodash/sortBy';
import sortedUniq from 'lodash/sortedUniq';

import { findBrackets } from '../brackets';
import { AUXILIARY, FUNCTION_WORD, SECTION_REFERENCE } from '../grammar';
import { anyOf, compilePattern, matchBefore, matchFrom } from '../patterns';
import { hasExclusionCue } from '../scopes/exclusion-cues';
import { findSpans, overlapsAny } from '../spans';
import {
  BULLET_CHARACTER,
  BULLET_GLYPH,
  LIMITATIONS_HEADING,
  LIST_NUMBER,
  SECTION_TITLE,
  SUBSECTION_NUMBER,
} from './layout-patterns';

const ABBREVIATED_WORD = anyOf('e\\.g|i\\.e|U\\.S|vs|approx|incl|excl|spp?|var|subsp|St|No|cf');
const TRAILING_REFERENCE = `(?: ?${SECTION_REFERENCE}(?: ?\\.)?){0,3}`;
const SENTENCE_END = anyOf(
  `\\.(?<!\\b${ABBREVIATED_WORD}\\.)${TRAILING_REFERENCE} (?![a-z(\\s])`,
  // US text has lost many bullets, so a list item may follow a full stop in lower case.
  `\\.(?<!\\b(?:${ABBREVIATED_WORD}|etc|\\w)\\.)${TRAILING_REFERENCE} (?=[a-z])`,
);
const CONTINUATION = '(?:and|or|in(?! combination)|with|who|when|caused|due|that)\\b';
const HIGHLIGHT_END = anyOf(
  `${SECTION_REFERENCE} (?=[A-Z])`,
  `(?=\\( ?1\\.)${SECTION_REFERENCE} (?!${CONTINUATION})(?=[a-z])`,
);
const COLON = `:${TRAILING_REFERENCE} `;

const HEADING_WORD = anyOf('(?:[^a-z\\s]|[a-z][A-Z])\\S{0,40}', FUNCTION_WORD, 'due');
const NEXT_BLOCK = anyOf(BULLET_GLYPH, SUBSECTION_NUMBER);
// A run-in heading ends before its last capitalised word, which starts the sentence.
const NUMBERED_HEADING =
  `(?<![\\w.,]|(?:[Ss]ections?|and) )${SUBSECTION_NUMBER}` +
  `(?:(?:(?!(?:is|are)\\b|${NEXT_BLOCK})${HEADING_WORD}(?: |$)){1,30}(?=[A-Z]|${NEXT_BLOCK}|$))?`;

const AFTER_CONTENT_WORD = `(?<=(?:\\b[a-z]{2,30}|[)\\]]) )(?<!\\b(?:${FUNCTION_WORD}|when|if|because|which) )`;
const PRODUCT_AND_VERB = '(?:[A-Z][\\w-]{2,30} ){1,2}(?:[®™] )?(?:is|are)';
const CAPITALISED_OPENING = anyOf(
  '(?:Treatment|Prevention|Prophylaxis|Reduction|Management|Maintenance|Relief|Adjunctive) [a-z]',
  '(?:For|To|As|In|The|This) [a-z]',
  '(?:Adults?|Pa?ediatric|Patients|Children) [a-z]',
  `${PRODUCT_AND_VERB} an?\\b`,
  // A product name may hold lower-case words, so this needs an earlier, unfinished statement.
  `${PRODUCT_AND_VERB} (?<=indicated[^.]{1,600})(?:also |not )?indicated\\b`,
);

const BOUNDARY_AFTER_PATTERN = compilePattern(anyOf(SENTENCE_END, HIGHLIGHT_END, COLON), 'g');
const BOUNDARY_BEFORE_PATTERN = compilePattern(
  anyOf(
    BULLET_GLYPH,
    `${BULLET_CHARACTER}(?<=(?:\\n[^\\S\\n]{0,40}|[:;,.] |[;,] (?:and|or) |\\d ?\\) |indicated ).)(?=\\s)`,
    '\\bo(?<=\\so)(?=\\s)',
    '\\b[a-h]\\)(?<=[;:] (?:and )?..) ',
    `[A-Z](?<=\\b(?:adults|patients|older|children|neonates) .)[a-z]`,
    `\\b(?=[A-Z])${AFTER_CONTENT_WORD}${CAPITALISED_OPENING}`,
  ),
  'g',
);
const HEADING_PATTERNS = [SECTION_TITLE, NUMBERED_HEADING, LIMITATIONS_HEADING].map((source) =>
  compilePattern(source, 'g'),
);

const MAX_HEADING_LINE_LENGTH = 80;
const MAX_LINE_LENGTH = 600;
const NUMBERED_ITEM_PATTERN = compilePattern(`${LIST_NUMBER} \\S`, 'y');
const UNFINISHED_LINE_PATTERN = compilePattern(`(?:\\b${FUNCTION_WORD}|[-,/])$`, '');
const VERB_PATTERN = compilePattern(`\\b(?:${AUXILIARY}|indicated)\\b`);
const HEADING_LINE_PATTERN = new RegExp(
  `(?:^|[.:\\n]\\s{0,9}\\n)[^\\n]{1,${MAX_HEADING_LINE_LENGTH}}$`,
);

/** Tells the end of a paragraph or heading from a line wrap, which a page break can double. */
function isParagraphBreak(text: string, start: number, end: number): boolean {
  if (matchFrom(NUMBERED_ITEM_PATTERN, text, end)) return true;
  const before = text.slice(Math.max(0, start - MAX_LINE_LENGTH), start).trimEnd();
  const after = text.slice(end, end + MAX_LINE_LENGTH);
  if (!/^[A-Z]/.test(after) || matchBefore(UNFINISHED_LINE_PATTERN, before, before.length, 20)) {
    return false;
  }

  const lastLine = before.slice(before.lastIndexOf('\n') + 1);
  const [nextSentence = ''] = after.split(/(?<=\.)\s|\n\s*\n/, 1);
  const startsSentence = VERB_PATTERN.test(nextSentence);
  const isBlankLine = text.slice(start + 1, end).includes('\n');
  if (isBlankLine)
    return startsSentence || !nextSentence.endsWith('.') || !hasExclusionCue(lastLine);
  return (
    startsSentence &&
    HEADING_LINE_PATTERN.test(before) &&
    !VERB_PATTERN.test(lastLine) &&
    !hasExclusionCue(lastLine)
  );
}

/** Offsets at which a heading, sentence or list item starts, in order. */
export function findBoundaries(text: string): number[] {
  const offsets = [
    ...findSpans(BOUNDARY_AFTER_PATTERN, text).map(({ end }) => end),
    ...findSpans(BOUNDARY_BEFORE_PATTERN, text).map(({ start }) => start),
    ...HEADING_PATTERNS.flatMap((pattern) => findSpans(pattern, text)).flatMap(({ start, end }) => [
      start,
      end,
    ]),
    ...findSpans(/\n\s*/g, text)
      .filter(({ start, end }) => isParagraphBreak(text, start, end))
      .map(({ end }) => end),
  ];
  const brackets = findBrackets(text);
  return sortedUniq(sortBy(offsets)).filter(
    (offset) => !overlapsAny({ start: offset, end: offset }, brackets),
  );
}
