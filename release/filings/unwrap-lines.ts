import sumBy from 'lodash/sumBy';

/** Plain text is wrapped at a width within this range, in characters. */
const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 135;
/** A wrapped line falls short of the next by a long word at most. */
const MAX_WORD_LENGTH = 20;

const OPEN_ENDING = /(?:,|\b(?:[Tt]he|an?|of|for|to|(?<!; )and|with|by|is|has|its|that|[OoIi]n))$/;
const SENTENCE_ENDING = /[.:;!?]["”]?$/;
/** An ingredient's heading starts in lower case, as the rest of a sentence does. */
const TITLE = /^[a-z-]{7,}(?: \(.*\))?$/;
const LIST_ITEM = /^(?:[-–—*]+|o) /;
/** Empty lines, with any page number and running header among them, or a single line break. */
const LINE_BREAK =
  /((?: ?\n){2,}(?:(?:[-– ]*\d{1,3}[-– ]*| ?Table of Contents)(?: ?\n)+)* ?| ?\n ?)/i;

/** Joins the lines of hard-wrapped paragraphs, and a sentence that a page break interrupts. */
export function unwrapLines(text: string): string {
  const parts = text.split(LINE_BREAK);
  const longLines = parts.filter((part) => part.length > MAX_WRAP_WIDTH);
  const isWrapped = sumBy(longLines, 'length') < text.length / 4;

  const getSeparator = (lineBreak: string, line = '', nextLine = ''): string => {
    if (!line || !nextLine || LIST_ITEM.test(nextLine)) return '\n';
    const ending = line.slice(-MAX_WORD_LENGTH);
    const isLong = line.length >= MIN_WRAP_WIDTH;
    const isFull = isWrapped && isLong && line.length >= nextLine.length - MAX_WORD_LENGTH;
    const isUnfinished =
      OPEN_ENDING.test(ending) || (/^[a-z(),.]/.test(nextLine) && !SENTENCE_ENDING.test(ending));
    const isInterrupted = isLong && isUnfinished && !TITLE.test(nextLine);
    const isJoined = /\n ?\n/.test(lineBreak) ? isInterrupted : isFull || isUnfinished;
    if (!isJoined) return '\n';
    return /\w-$/.test(ending) ? '' : ' ';
  };
  return parts
    .map((part, index) =>
      part.includes('\n') ? getSeparator(part, parts[index - 1], parts[index + 1]) : part,
    )
    .join('');
}
