import { collapseWhitespace } from '@/models/text-folding';

import { endsInConnective, startsSentence } from '../sentence-boundaries';
import { groupConsecutive } from './grouping';
import { LIST_MARKER, type TextLine } from './text-line';

const SENTENCE_END = /[.:]$/;
const LOWER_CASE_WORD = /^[a-z]+\b/;
export const CAPITALISED_WORD = /^[A-Z][a-z]/;
const ATTACHED_JOINER = /\S[-‑‐–/]$/;
/** As in "low- and high-risk", where the space after the hyphen belongs to the text. */
const AFTER_SUSPENDED_HYPHEN = /^(?:and|or|to|and\/or|nor|versus|vs) /;
/** In "CD34- cells" the hyphen is a minus sign. */
const NEGATIVE_MARKER = /[A-Z]\d+[-‑] (?:cells?|component|fraction|tumours?|disease|breast)\b/;
const JOINT_CONTEXT_LENGTH = 12;
/** A wrapped range such as "10\n- 20 mg" starts with what looks like a bullet. */
const RANGE_END = /^[-–] \d/;

export function continuesParagraph(previousLine: TextLine, line: TextLine): boolean {
  if (LIST_MARKER.test(line.text)) {
    return previousLine.isFull && /\d$/.test(previousLine.text) && RANGE_END.test(line.text);
  }
  if (line.separator === 'gap') return false;
  if (SENTENCE_END.test(previousLine.text)) {
    return previousLine.isFull && line.separator === 'none';
  }
  if (LOWER_CASE_WORD.test(line.text) || endsInConnective(previousLine.text)) return true;
  if (line.separator === 'pageBreak' && CAPITALISED_WORD.test(line.text)) return false;
  return previousLine.isFull && !startsSentence(line.text);
}

/** SmPCs are not hyphenated automatically, so a hyphen at a line's end belongs to the word. */
function splitsWord(previousText: string, text: string): boolean {
  const lineEnd = previousText.slice(-JOINT_CONTEXT_LENGTH);
  return (
    ATTACHED_JOINER.test(lineEnd) &&
    !AFTER_SUSPENDED_HYPHEN.test(text) &&
    !NEGATIVE_MARKER.test(`${lineEnd} ${text.slice(0, JOINT_CONTEXT_LENGTH)}`)
  );
}

export function joinWrappedLines(texts: string[]): string {
  return texts
    .map((text, index) =>
      index === 0 || splitsWord(texts[index - 1] ?? '', text) ? text : ` ${text}`,
    )
    .join('');
}

/** Removes line wraps: the result has one line for each paragraph, heading and list item. */
export function unwrapLines(lines: TextLine[]): string {
  return groupConsecutive(lines, (line, previousLine) => !continuesParagraph(previousLine, line))
    .map((paragraph) => collapseWhitespace(joinWrappedLines(paragraph.map((line) => line.text))))
    .join('\n');
}
