import { buildAlternation } from '@release/labels/text/patterns';

import { endsInConnective, isOpeningWord } from '@release/labels/documents/sentence-boundaries';

/** Labels skip a number now and then, where a protected indication was carved out. */
const MAX_NUMBER_STEP = 3;
const CROSS_REFERENCE_START = /(?:[([]|\d[,;]|\b(?:[Ss]ections?|Table|Figure|Step)) ?$/;
const LOOKBEHIND_LENGTH = 16;

/** What a title leaves in lower case. */
export const MINOR_WORD = buildAlternation(
  'a|an|the|and|or|and/or|than|who|are|not|due',
  'as|at|by|for|from|in|of|on|to|via|with|without|after|before|during',
);
const WHOLE_MINOR_WORD = new RegExp(`^${MINOR_WORD}$`);
const LOWER_CASE_WORD = /^[a-z][^A-Z]*$/;
/** A bullet, a table or a cross-reference. */
const NON_HEADING_CHARACTER = /[•\ufffc[]/;

function findHeadingOffsets(text: string, sectionNumber: number): number[] {
  const heading = new RegExp(String.raw`(?<!\S)${sectionNumber}\. ?(\d{1,2})\.? (?=\w*[A-Z])`, 'g');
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

function getLeadingLetters(text: string): string | undefined {
  return /^[a-z]+/i.exec(text)?.[0].toLowerCase();
}

/** As "to Administration" does after "Prior". */
function continuesTitle(words: string[]): boolean {
  return /^[A-Z][a-z]/.test(words.find((word) => !WHOLE_MINOR_WORD.test(word)) ?? '');
}

/**
 * A heading is in title case, so its end lies before the first lower-case word. The line is broken
 * only where the sentence opens with the brand or with a common opening word.
 */
function separateHeading(subsection: string, brandNames: string[]): string {
  const words = subsection.split(' ');
  const proseIndex = words.findIndex(
    (word) => LOWER_CASE_WORD.test(word) && !WHOLE_MINOR_WORD.test(word),
  );
  const brandWords = brandNames.flatMap((brandName) => getLeadingLetters(brandName) ?? []);
  const sentenceIndex = words.slice(0, Math.max(proseIndex, 0)).findLastIndex((word, index) => {
    const previousWord = words[index - 1] ?? '';
    if (WHOLE_MINOR_WORD.test(previousWord) || endsInConnective(previousWord)) return false;
    if (isOpeningWord(word)) return !continuesTitle(words.slice(index + 1, proseIndex));
    // "Administer BRAND" opens a sentence, while "Patients BRAND" spans the end of a heading.
    const isObject = isOpeningWord(previousWord) && previousWord !== 'Patients';
    return brandWords.includes(getLeadingLetters(word) ?? '') && !isObject;
  });
  const heading = words.slice(0, sentenceIndex).join(' ');
  if (sentenceIndex < 2 || NON_HEADING_CHARACTER.test(heading)) return subsection;
  return `${heading}\n${words.slice(sentenceIndex).join(' ')}`;
}

/** Cuts a section at its numbered headings, such as "1.2 Psoriatic Arthritis". */
export function splitSubsections(
  text: string,
  sectionNumber: number,
  brandNames: string[],
): { preamble: string; subsections: string[] } {
  const offsets = findHeadingOffsets(text, sectionNumber);
  return {
    preamble: text.slice(0, offsets[0]).trim(),
    subsections: offsets.map((offset, index) =>
      separateHeading(text.slice(offset, offsets[index + 1]).trim(), brandNames),
    ),
  };
}
