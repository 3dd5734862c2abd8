import sortedUniq from 'lodash/sortedUniq';

import { FUNCTION_WORD, LEAD_IN, SECTION_REFERENCE } from '../../text/grammar';
import { buildAlternation, compileAlternatives, compilePattern } from '../../text/patterns';
import { findBrackets, findSpans, findOverlap } from '../../text/spans';
import { ANSWER_CUE } from '../scopes/exclusion-cues';
import * as layout from './layout-patterns';
import { findParagraphStarts } from './paragraphs';

const ABBREVIATED_WORD = '(?:e\\.g|i\\.e|U\\.S|vs|approx|incl|excl|var|subsp|St|No|cf)';
const TRAILING_REFERENCE = `(?: ?${SECTION_REFERENCE}(?: ?\\.)?){0,3}`;
const SENTENCE_END = buildAlternation(
  `\\.(?<!\\b${ABBREVIATED_WORD}\\.)["”)*]?${TRAILING_REFERENCE} (?![a-z(\\s])`,
  // US text has lost many bullets, so a list item may follow a full stop in lower case.
  `\\.(?<!\\b(?:${ABBREVIATED_WORD}|etc|spp?|\\w)\\.)${TRAILING_REFERENCE} (?=[a-z])`,
  // EMA's table joins paragraphs without a space.
  '\\.(?<=[a-z]{4}\\.|[)\\s]\\.)(?=[A-Z][a-z])',
);
const CONTINUATION = '(?:and|or|in(?! combination)|with|who|when|caused|due|that)\\b';
const HIGHLIGHT_END = buildAlternation(
  `${SECTION_REFERENCE}(?: ?\\])? (?=[A-Z])`,
  `(?=\\( ?1\\.)${SECTION_REFERENCE} (?!${CONTINUATION})(?=[a-z])`,
);
const COLON = `(?!${ANSWER_CUE}):${TRAILING_REFERENCE} `;
// Three or more uses in one sentence are a list.
const LIST_SEMICOLON = '; (?=(?:for|to|as) )(?:(?=[^.;]{1,300};)|(?<=;[^.;]{1,300}; ))';

const HEADING_WORD = buildAlternation('(?:[^a-z\\s]|[a-z][A-Z])\\S{0,40}', FUNCTION_WORD, 'due');
const NEXT_BLOCK = buildAlternation(layout.BULLET_GLYPH, layout.SUBSECTION_NUMBER);
// A run-in heading ends before its last capitalised word, which starts the sentence.
const NUMBERED_HEADING =
  `(?<![\\w.,]|(?:[Ss]ections?|and) )${layout.SUBSECTION_NUMBER}` +
  `(?:(?:(?!(?:is|are)\\b|${NEXT_BLOCK})${HEADING_WORD}(?: |$)){1,30}(?=[A-Z]|${NEXT_BLOCK}|$))?`;

const AFTER_CONTENT_WORD = `(?<=(?:\\b[a-z]{2,30}|[a-z] [A-Z]{2,6}|[)\\]]) )(?<!\\b(?:${FUNCTION_WORD}|when|if|because|which) )`;
const PRODUCT_AND_VERB = '(?:[A-Z][\\w-]{2,30} ){1,2}(?:[®™] )?(?:is|are)';
const CAPITALISED_OPENING = buildAlternation(
  '(?:Treatment|Prevention|Prophylaxis|Reduction|Management|Maintenance|Relief|Adjunctive) [a-z]',
  '(?:For|To|As|In|The|This) [a-z]',
  '(?:Adults?|Pa?ediatric|Patients|Children) [a-z]',
  `${PRODUCT_AND_VERB} an?\\b`,
  // A product name may hold lower-case words, so this needs an earlier, unfinished statement.
  `${PRODUCT_AND_VERB} (?<=indicated[^.]{1,600})(?:also |not )?indicated\\b`,
);

const END_PATTERN = compileAlternatives('g', SENTENCE_END, HIGHLIGHT_END, COLON, LIST_SEMICOLON);
const START_PATTERN = compileAlternatives(
  'g',
  layout.BULLET_GLYPH,
  `${layout.BULLET_CHARACTER}(?<=(?:\\n[^\\S\\n]{0,40}|[:;]|[:;,.] |[;,] (?:and|or) |\\d ?\\) |indicated ).)(?=\\s)`,
  '[2-9](?<=[a-z)] .)\\. [A-Z](?<=\\b1\\. [A-Z][a-z][^]{1,4000})',
  '\\bo(?<=\\so)(?=\\s)|The(?<=[A-Z][a-z]{3,30} The) [a-z]',
  '\\b[a-h]\\)(?<=[;:] (?:and )?..) ',
  `(?:Adult|Pa?ediatric)(?<!\\b${FUNCTION_WORD} \\w+|[\\d•] \\w+) Patients(?= ?(?:\\([^()]{1,60}\\) ?)?[:•])`,
  '\\(?[2-4]\\)(?<=\\b1\\) [^.]{1,300} and \\(?..) (?=the )',
  `[A-Z](?<=\\b(?:adults|patients|older|children|neonates) .)[a-z]`,
  `${LEAD_IN}(?<=\\b(?:adults|patients|older|children) ${LEAD_IN})`,
  `\\b(?=[A-Z])${AFTER_CONTENT_WORD}${CAPITALISED_OPENING}`,
);
const HEADINGS = [layout.SECTION_TITLE, NUMBERED_HEADING, layout.LIMITATIONS_HEADING];
const HEADING_PATTERNS = HEADINGS.map((source) => compilePattern(source, 'g'));

/** Offsets at which a heading, sentence or list item starts, in order. */
export function findBoundaries(text: string): number[] {
  const offsets = findParagraphStarts(text);
  for (const { end } of findSpans(END_PATTERN, text)) offsets.push(end);
  for (const { start } of findSpans(START_PATTERN, text)) offsets.push(start);
  for (const pattern of HEADING_PATTERNS)
    for (const { start, end } of findSpans(pattern, text)) offsets.push(start, end);
  const brackets = findBrackets(text);
  const outside = offsets.filter((start) => !findOverlap({ start, end: start }, brackets));
  return sortedUniq(outside.sort((first, second) => first - second));
}
