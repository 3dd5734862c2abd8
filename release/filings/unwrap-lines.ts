import sumBy from 'lodash/sumBy';

/** Plain text is wrapped at a width within this range, in characters. */
const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 135;
/** A wrapped line falls short of the next by a long word at most. */
const MAX_WORD_LENGTH = 20;

const OPEN_ENDING = /(?:,|\b(?:[Tt]he|an?|of|for|to|and|with|by|is|has|its|that|[OoIi]n))$/;
const SENTENCE_ENDING = /[.:;!?]["”]?$/;
const LIST_ITEM = /^(?:[-–—*]+|o) /;

/** Joins the lines of hard-wrapped paragraphs. An empty line always ends a paragraph. */
export function unwrapLines(text: string): string {
  const lines = text.split(/ ?\n ?/);
  const longLines = lines.filter((line) => line.length > MAX_WRAP_WIDTH);
  const isWrapped = sumBy(longLines, 'length') < sumBy(lines, 'length') / 4;

  const getSeparator = (line: string, nextLine: string): string => {
    if (!line || !nextLine || LIST_ITEM.test(nextLine)) return '\n';
    const ending = line.slice(-MAX_WORD_LENGTH);
    const isFull =
      isWrapped && line.length >= Math.max(MIN_WRAP_WIDTH, nextLine.length - MAX_WORD_LENGTH);
    const isUnfinished =
      OPEN_ENDING.test(ending) || (/^[a-z(),.]/.test(nextLine) && !SENTENCE_ENDING.test(ending));
    if (!isFull && !isUnfinished) return '\n';
    return /\w-$/.test(ending) ? '' : ' ';
  };
  return lines
    .map((line, index) => (index === 0 ? line : getSeparator(lines[index - 1] ?? '', line) + line))
    .join('');
}
