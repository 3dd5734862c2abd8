/** Word writes the characters of its Symbol and Wingdings fonts at U+F000 plus their font code. */
const PRIVATE_USE_OFFSET = 0xf000;
const PRIVATE_USE_CHARACTER = /[\ue000-\uf8ff]/g;
/** A PDF holds one only where it prints a hyphen, but a phone would not show it. */
const SOFT_HYPHEN = '\u00ad';
export const REPLACEMENT_CHARACTER = '\ufffd';

/** The Symbol font has these at their ASCII codes. */
const ASCII_SYMBOL = /[ !#%&()*+,./\d:;<=>?[\]_{|}~]/;
const LATIN_LETTERS = 'abcdefghiklmnopqrstuwxyzDFGLPQSW';
const GREEK_LETTERS = 'αβχδεφγηικλμνοπθρστυωξψζΔΦΓΛΠΘΣΩ';

const SIGNS_BY_CODE: Record<number, string> = {
  0x2d: '–',
  0x95: '•',
  0x9f: '•',
  0xa2: '′',
  0xa3: '≤',
  0xa5: '∞',
  0xa7: '•',
  0xa8: '•',
  0xab: '↔',
  0xad: '↑',
  0xae: '→',
  0xaf: '↓',
  0xb0: '°',
  0xb1: '±',
  0xb3: '≥',
  0xb4: '×',
  0xb7: '•',
  0xb8: '÷',
  0xb9: '≠',
  0xbb: '≈',
  0xcd: '×',
  0xd2: '®',
  0xd4: '™',
  0xd6: '√',
  0xd7: '·',
  0xd8: '•',
  0xfc: '✓',
};

function decodeCharacter(character: string): string {
  const code = character.charCodeAt(0) - PRIVATE_USE_OFFSET;
  const asciiCharacter = String.fromCharCode(code);
  if (ASCII_SYMBOL.test(asciiCharacter)) return asciiCharacter;
  return (
    SIGNS_BY_CODE[code] ??
    GREEK_LETTERS[LATIN_LETTERS.indexOf(asciiCharacter)] ??
    REPLACEMENT_CHARACTER
  );
}

/** An unknown code becomes U+FFFD, so that the reader sees that a sign is missing. */
export function decodeSymbolFont(text: string): string {
  return text.replace(PRIVATE_USE_CHARACTER, decodeCharacter).replaceAll(SOFT_HYPHEN, '-');
}
