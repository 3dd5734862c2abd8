const PLAIN_CHARACTERS = '0123456789-−–';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁻⁻';
const INTEGER = /^\s*[-−–]?\d*\s*$/;
const FRACTIONAL_EXPONENT = /^\d\.\d+$/;

/** Raised text that is no number, such as the "nd" of "2nd", is returned as it is. */
export function formatSuperscript(raisedText: string): string {
  // Unicode has no raised decimal point.
  if (FRACTIONAL_EXPONENT.test(raisedText)) return `^${raisedText}`;
  if (!INTEGER.test(raisedText)) return raisedText;
  return raisedText.replace(/\S/g, (character) =>
    SUPERSCRIPT_CHARACTERS.charAt(PLAIN_CHARACTERS.indexOf(character)),
  );
}

/** Each of `powerPatterns` is global, and captures a base and then its exponent. */
export function formatExponents(text: string, powerPatterns: RegExp[]): string {
  const formatPower = (_: string, base: string, exponent: string): string =>
    base + formatSuperscript(exponent);
  return powerPatterns.reduce((result, pattern) => result.replace(pattern, formatPower), text);
}
