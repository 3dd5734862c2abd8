const PLAIN_CHARACTERS = '0123456789-−–';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁻⁻';
const INTEGER = /^\s*[-−–]?\d*\s*$/;

/** Raised text that is no integer, such as the "nd" of "2nd", is returned as it is. */
export function formatSuperscript(raisedText: string): string {
  if (!INTEGER.test(raisedText)) return raisedText;
  return raisedText.replace(/\S/g, (character) =>
    SUPERSCRIPT_CHARACTERS.charAt(PLAIN_CHARACTERS.indexOf(character)),
  );
}
