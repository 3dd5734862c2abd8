// openFDA joins a section's parts with no marker, in this order: the text above its first
// subsection, its summary from the Highlights of Prescribing Information, and its subsections.

const CROSS_REFERENCE = /\[[^\]]*\]/g;
/** The Highlights point to the full text with bare section numbers: "(1.1)", "(2.3, 8.6)". */
const SECTION_POINTER = /\((?:1?\d(?:\.\d{1,2})?[,; ]*)+\)/g;
const LIMITATIONS_OF_USE = /limitations? of us/i;
const SENTENCE_START = /(?<=[.\])\ufffc]) (?=[A-Z•\ufffc])/g;
/** As in "BRAND is a kinase inhibitor indicated for", with which Highlights of indications open. */
const CLASS_STATEMENT_START = / (?=(?:[A-Z][A-Z\d-]+[®™]? )+(?:\([^)]*\) )?is an? )/g;
const STEM_LENGTH = 5;
const MIN_REPEATED_RATIO = 0.8;

function listStems(text: string): string[] {
  const words = text
    .replace(CROSS_REFERENCE, ' ')
    .replace(SECTION_POINTER, ' ')
    .replace(/\b(?:is|are|,) an? .{0,250}?\bindicated\b/, ' ')
    .toLowerCase()
    .match(/[a-z]{4,}|\d+(?:\.\d+)?/g);
  return (words ?? []).map((word) => word.slice(0, STEM_LENGTH));
}

/** The share of the words of `text` that `otherText` has too. */
function measureRepetition(text: string, otherText: string): number {
  const otherStems = new Set(listStems(otherText));
  const stems = listStems(text);
  return stems.length === 0
    ? 1
    : stems.filter((stem) => otherStems.has(stem)).length / stems.length;
}

export function removeHighlights(preamble: string, subsectionText: string): string {
  const offsets = [
    0,
    ...[...preamble.matchAll(SENTENCE_START), ...preamble.matchAll(CLASS_STATEMENT_START)].map(
      (m) => m.index,
    ),
  ].sort((a, b) => a - b);
  const offset = offsets.find((o) => {
    const kept = `${preamble.slice(0, o)} ${subsectionText}`;
    const dropped = preamble.slice(o);
    return (
      measureRepetition(dropped, kept) >= MIN_REPEATED_RATIO &&
      (o === 0 || /^ .{0,250}indicated/.test(dropped)) &&
      (!LIMITATIONS_OF_USE.test(dropped) || LIMITATIONS_OF_USE.test(kept))
    );
  });
  return preamble.slice(0, offset);
}
