import { AUXILIARY, FUNCTION_WORD, SECTION_REFERENCE } from '../../text/grammar';
import { buildAlternation, compilePattern, matchBefore, matchFrom } from '../../text/patterns';
import { findSpans, maskBrackets, type Span } from '../../text/spans';
import { ANSWER_CUE } from '../scopes/exclusion-cues';
import { findExclusions } from '../scopes/exclusions';

// The private-use characters are bullets from the Symbol and Wingdings fonts of a PDF.
export const BULLET_GLYPH = '[•●▪■◦○‣·˗₋\uf0a7\uf0b7\uf09f\uf02d\uf0d8]';
export const BULLET_CHARACTER = '[-‐‑‒–—−*o]';
export const LIST_NUMBER = buildAlternation('\\d{1,2}[.)]', '\\(?[a-h]\\)', '\\(?i{1,3}\\)');

export const SECTION_TITLE = '(?:INDICATIONS? (?:AND|&) USAGE|^Indications? (?:and|&) Usage)';
export const SUBSECTION_NUMBER = '1 ?\\. ?\\d{1,2}\\.? (?=[a-z]?[A-Z])';

// Text extraction leaves stray spaces inside these words.
export const LIMITATIONS_HEADING = buildAlternation(
  '(?:Important [Ll]|L)imitation ?s? [Oo]f (?:[Uu] ?se|[Uu]sage)\\b',
  '(?:IMPORTANT )?LIMITATIONS? OF USE|limitations? of use(?= ?:)',
  'Important Limitations?|4\\.[23] .{0,9}(?:Posology|Contraindications)',
  '(?:Limitations?|Contraindications?|Exceptions?|Exclusions?|Exclusion criteria)(?= ?:|\\n)',
);

const MAX_INSPECTED_LENGTH = 600;

const NUMBERED_ITEM_PATTERN = compilePattern(`${LIST_NUMBER} \\S|${SUBSECTION_NUMBER}`, 'y');
const LINE_START_PATTERN = /[A-Z]|as (?:\S+ ){0,2}(?:mono)?therapy[^\n]{0,40}\n\s{0,40}[^\w\s] /y;
const UNFINISHED_LINE_PATTERN = compilePattern(`(?:\\b${FUNCTION_WORD}|[-,/])$`, '');
const VERB_PATTERN = compilePattern(`\\b(?:${AUXILIARY}|indicated)\\b`, '');
const TITLE_PATTERN = /(?:^|[.:\n]\s{0,9}\n)[^\n]{1,80}$/;
// A full printed line, after which the sentence goes on.
const LINE_WRAP_PATTERN = /\n[a-z]{2}(?<=^.{60,130}\w\n..)/m;
const OPEN_LIST_PATTERN = /(?:\b(?:and|or|an?|the|Limitations?\s+of)|[-,/])$/;
const CAPITAL_PATTERN = /^[A-Z][a-z]+\b(?!['’])/;

/** True for a line break that ends a paragraph or heading, as opposed to a line wrap. */
function isParagraphBreak(text: string, { start, end }: Span, isUnwrapped: boolean): boolean {
  if (matchFrom(NUMBERED_ITEM_PATTERN, text, end)) return true;
  const textBefore = text.slice(Math.max(0, start - MAX_INSPECTED_LENGTH), start).trimEnd();
  if (isUnwrapped && /(?:\w\w\.|(?:is|are) indicated)$/.test(textBefore.slice(-20))) return true;
  const lastLine = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  if (!matchFrom(LINE_START_PATTERN, text, end)) return false;
  const unfinishedPattern = isUnwrapped ? OPEN_LIST_PATTERN : UNFINISHED_LINE_PATTERN;
  if (matchBefore(unfinishedPattern, textBefore, textBefore.length)) return false;

  const [next = ''] = text.slice(end, end + MAX_INSPECTED_LENGTH).split(/(?<=[.:])\s|\n\s*\n/, 1);
  const hasVerb = VERB_PATTERN.test(next);
  const isBlank = text.slice(start + 1, end).includes('\n');
  if (isBlank && (hasVerb || !next.endsWith('.'))) return true;
  const isTitle = hasVerb && !VERB_PATTERN.test(lastLine) && TITLE_PATTERN.test(textBefore);
  const mayEnd = isBlank || isTitle || (isUnwrapped && (hasVerb || CAPITAL_PATTERN.test(next)));
  // A wrong cut could part a term from its cue, as at the blank line that a page break leaves.
  const exclusions = mayEnd && findExclusions(`${lastLine} ${next}`);
  const cut = lastLine.length;
  return exclusions && exclusions.every((span) => span.end <= cut || span.start >= cut);
}

const ABBREVIATED_WORD = '(?:e\\.g|i\\.e|U\\.S|vs|approx|incl|excl|var|subsp|St|No|cf)';
const TRAILING_REFERENCE = `(?: ?${SECTION_REFERENCE}(?: ?\\.)?){0,3}`;
const SENTENCE_END = buildAlternation(
  `\\.(?<!\\b${ABBREVIATED_WORD}\\.)["”)*]?${TRAILING_REFERENCE} (?![a-z\\s]|\\((?!\\d+ \\w))`,
  // US text has lost many bullets, so a list item may follow a full stop in lower case.
  `\\.(?<!\\b(?:${ABBREVIATED_WORD}|etc|spp?|\\w)\\.)${TRAILING_REFERENCE} (?=[a-z])`,
  // EMA's table joins paragraphs without a space.
  '\\.(?<=[a-z]{4}\\.|[)\\s]\\.|[45]\\.\\d\\.)(?=[A-Z][A-Za-z]{2}|[AI][a-z] |(?:as|for|to|in|the) |1\\.\\d{1,2} [A-Z])',
);
const CONTINUATION = '(?:and|or|in(?! combination)|with|who|when|caused|due|that)\\b';
const HIGHLIGHT_END = buildAlternation(
  `${SECTION_REFERENCE}(?: ?\\])? ?(?=[A-Z])`,
  `(?=\\( ?1\\.)${SECTION_REFERENCE} (?!${CONTINUATION})(?=[a-z])`,
);
const COLON = `(?!${ANSWER_CUE}):${TRAILING_REFERENCE}(?: |(?=[A-Z][a-z]))`;
// Three or more uses in one sentence are a list.
const LIST_SEMICOLON =
  '; (?=(?:also )?indicated)|; ?(?=(?:for|to|as|in the) )(?:(?=[^.;]{1,300};)|(?<=;[^.;]{1,300}; ?))';

const HEADING_WORD = buildAlternation('(?:[^a-z\\s]|[a-z][A-Z])\\S{0,40}', FUNCTION_WORD, 'due');
const NEXT_BLOCK = buildAlternation(BULLET_GLYPH, SUBSECTION_NUMBER);
// A run-in heading ends before its last capitalised word, which starts the sentence.
const NUMBERED_HEADING =
  `(?<![\\w.,]|(?:[Ss]ections?|and) )${SUBSECTION_NUMBER}` +
  `(?:(?:(?! (?:is|are) )[^\\n•:.]){1,160}(?=\\n ?[A-Z])|(?:(?!(?:is|are)\\b|${NEXT_BLOCK})${HEADING_WORD}(?: |$)){1,30}(?=[A-Z]|${NEXT_BLOCK}|$))?`;

const AFTER_CONTENT_WORD = `(?<=(?:\\b[a-z]{2,30}|[a-z] [A-Z]{2,6}|[)\\]]) )(?<!\\b(?:${FUNCTION_WORD}|when|if|because|which) )`;
const PRODUCT_AND_VERB = '(?:[A-Z][\\w-]{2,30} ){1,2}(?:[®™] |as monotherapy )?(?:is|are)';
const CAPITALISED_OPENING = buildAlternation(
  '(?:Treatment|Prevention|Prophylaxis|Reduction|Management|Maintenance|Relief|Adjunctive) [a-z]',
  '(?:For|To|As|In|The|This) [a-z]',
  '(?:Adults?|Pa?ediatric|Patients|Children) [a-z]',
  `${PRODUCT_AND_VERB} an?\\b`,
  // A product name may hold lower-case words, so this needs an earlier, unfinished statement.
  `${PRODUCT_AND_VERB} (?<=indicated[^.]{1,600})(?:also |not )?indicated\\b`,
);

const END_PATTERN = compilePattern([SENTENCE_END, HIGHLIGHT_END, COLON, LIST_SEMICOLON], 'g');
const STARTS = [
  BULLET_GLYPH,
  `${BULLET_CHARACTER}(?<=(?:\\n[^\\S\\n]{0,40}|[:;]|[:;,.] |[,.](?=-)|\\)(?=- [A-Z])|[;,] (?:and|or) |\\d ?\\) |indicated |\\b(?:with|for|of)(?=- (?!and|or))).)(?=\\s)`,
  '-(?<=\\n-)(?=[A-Z][a-z])|-(?= [A-Z][a-z])(?<=:- [^.\\n]{1,600}[a-z]-)',
  '[–—](?= )(?<=: ?[–—] [^.\\n]{1,600}[a-z)].)',
  '[2-9](?<=[a-z)] .)\\. [A-Z](?<=\\b1\\. [A-Z][a-z][^]{1,4000})',
  '\\bo(?<=\\so)(?=\\s)|(?:The|As)(?<=[A-Z][a-z]{3,30} ?[A-Z][a-z]+)(?<!• \\d.{0,50}) [a-z]',
  `(?:Adult|Pa?ediatric)(?<!\\b${FUNCTION_WORD} \\w+|[\\d•] \\w+) Patients(?= ?(?:\\([^()]{1,60}\\) ?)?[:•])`,
  '\\(?[2-4]\\)(?<=\\b1\\) [^.]{1,300} and \\(?..) (?=the )',
  `[A-Z](?<=\\b(?:adults|patients|older|children|neonates) .)[a-z]`,
  `\\b(?=[A-Z])${AFTER_CONTENT_WORD}${CAPITALISED_OPENING}`,
];
const START_PATTERN = compilePattern(STARTS, 'g');
const HEADING_PATTERN = compilePattern([SECTION_TITLE, LIMITATIONS_HEADING], 'g');
const NUMBERED_HEADING_PATTERN = compilePattern(NUMBERED_HEADING, 'g');

/** Offsets at which a heading, sentence or list item starts, in order. */
export function findBoundaries(text: string): number[] {
  const isUnwrapped = !LINE_WRAP_PATTERN.test(text);
  const offsets: number[] = [];
  for (const lineBreak of findSpans(/\n\s*/g, text))
    if (isParagraphBreak(text, lineBreak, isUnwrapped)) offsets.push(lineBreak.end);
  for (const { end } of findSpans(END_PATTERN, text)) offsets.push(end);
  for (const { start } of findSpans(START_PATTERN, text)) offsets.push(start);
  for (const pattern of [HEADING_PATTERN, NUMBERED_HEADING_PATTERN])
    for (const { start, end } of findSpans(pattern, text)) offsets.push(start, end);
  const masked = maskBrackets(text);
  const outside = offsets.filter((offset) => !matchFrom(/(?<=[(_])_*\)/y, masked, offset));
  return outside.sort((first, second) => first - second);
}
