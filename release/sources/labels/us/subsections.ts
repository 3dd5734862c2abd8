import { endsInConnective } from '../sentence-boundaries';

/** Labels skip a number now and then, where a protected indication was carved out. */
const MAX_NUMBER_STEP = 3;
const CROSS_REFERENCE_START = /(?:[([]|\d[,;]|\b(?:[Ss]ections?|Table|Figure|Step|[Ss]ee))\s?$/;
const LOOKBEHIND_LENGTH = 12;

const MINOR_WORD =
  /^(?:a|an|and|and\/or|as|at|by|due|for|from|in|of|on|or|the|to|via|with|without|after|before|during|than|who|are|not|[-–—&/]|[^A-Za-z]+)$/;
const TITLE_WORD = /^[^a-z]|[A-Z]/;

function findHeadingOffsets(text: string, sectionNumber: number): number[] {
  const heading = new RegExp(
    String.raw`(?<=^| )${sectionNumber}\. ?(\d{1,2})\.? (?=\w*[A-Z])`,
    'g',
  );
  const offsets: number[] = [];
  let previousNumber = 0;
  for (const match of text.matchAll(heading)) {
    const step = Number(match[1]) - previousNumber;
    const textBefore = text.slice(Math.max(0, match.index - LOOKBEHIND_LENGTH), match.index);
    const isInSentence =
      CROSS_REFERENCE_START.test(textBefore) || endsInConnective(textBefore.trimEnd());
    if (step < 1 || step > MAX_NUMBER_STEP || isInSentence) continue;
    offsets.push(match.index);
    previousNumber += step;
  }
  return offsets;
}

/** Cuts a section at its numbered headings, such as "1.2 Psoriatic Arthritis". */
export function splitSubsections(
  text: string,
  sectionNumber: number,
): { preamble: string; subsections: string[] } {
  const offsets = findHeadingOffsets(text, sectionNumber);
  return {
    preamble: text.slice(0, offsets[0]).trim(),
    subsections: offsets.map((offset, index) =>
      separateHeading(text.slice(offset, offsets[index + 1]).trim()),
    ),
  };
}

/**
 * A heading is in title case, so the last capitalised word before the first lower-case one opens
 * the first sentence. Where that word follows a connective the heading's end is unknown.
 */
function separateHeading(subsection: string): string {
  const words = subsection.split(' ');
  const proseIndex = words.findIndex((word) => !TITLE_WORD.test(word) && !MINOR_WORD.test(word));
  const titleWords = words.slice(0, Math.max(proseIndex, 0));
  const sentenceIndex = titleWords.findLastIndex(
    (word, index) =>
      /^[A-Z]/.test(word) &&
      !MINOR_WORD.test(words[index - 1] ?? '') &&
      !(isCapitals(word) && isCapitals(words[index - 1] ?? '')),
  );
  const heading = words.slice(0, sentenceIndex).join(' ');
  if (sentenceIndex < 2 || /[•\ufffc[]|,$/.test(heading)) return subsection;
  return `${heading}\n${words.slice(sentenceIndex).join(' ')}`;
}
function isCapitals(word: string): boolean {
  return /^[A-Z]{2,}[®™,]*$/.test(word);
}
