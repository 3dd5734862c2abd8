const CROSS_REFERENCE = /\[see [^\]]*\]|\(see [^)]*\)/gi;
const SENTENCE_BOUNDARY = /(?<=[.:]) (?=[A-Z])| • /;
const CONTENT_WORD = /[a-z]{4,}|\bnot?\b|\d+(?:\.\d+)?/g;
const NUMBER = /\d+(?:,\d{3})*(?:\.\d+)?/g;
const DOSE_AMOUNT = new RegExp(`${NUMBER.source}(?= ?(?:mg|mcg|g|mL|[Uu]nits)\\b)`, 'g');
// Long enough to tell words apart, and short enough to equate "approved" and "approval".
const STEM_LENGTH = 5;

/** The Highlights point to the full text with bare section numbers: "(1.1)", "(2.3, 8.6)". */
export const SECTION_POINTER = /\(1?\d(?:\.\d{1,2})?(?:(?:[,; ]+| and )1?\d(?:\.\d{1,2})?)*\)\.?/g;

/** Blanks "[see Clinical Studies (14)]", which is how the full text points. Offsets are kept. */
export function maskCrossReferences(text: string): string {
  return text.replace(CROSS_REFERENCE, (reference) => ' '.repeat(reference.length));
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

export function listStems(text: string): string[] {
  const words = maskCrossReferences(text).replace(SECTION_POINTER, ' ').toLowerCase();
  return (words.match(CONTENT_WORD) ?? []).map((word) => word.slice(0, STEM_LENGTH));
}

function parseNumber(text: string): number {
  return Number(text.replaceAll(',', ''));
}

export function listDoseAmounts(text: string): number[] {
  return Array.from(text.matchAll(DOSE_AMOUNT), ([amount]) => parseNumber(amount));
}

export function listNumbers(text: string): number[] {
  return Array.from(text.matchAll(NUMBER), ([number]) => parseNumber(number));
}

/** The share of `stems` that are in `otherStems`; 1 when there are none. */
export function measureRepetition(stems: string[], otherStems: Set<string>): number {
  if (stems.length === 0) return 1;
  return stems.filter((stem) => otherStems.has(stem)).length / stems.length;
}
