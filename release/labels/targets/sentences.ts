// A full stop ends a sentence before a capital or a name such as "mTOR", but not in "e.g. EGFR".
const SENTENCE_BOUNDARY = /\n+|(?<=\.)(?<!\b(?:e\.g|i\.e|vs)\.) +(?=[a-z]?[A-Z])/;

/** Also splits at line breaks, which in label text separate paragraphs, headings and bullets. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}
