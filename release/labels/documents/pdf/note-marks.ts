import { formatSuperscript } from '../superscripts';

const PLAIN_CHARACTERS = 'abcdefghijklmnop0123456789()';
const RAISED_CHARACTERS = 'ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖ⁰¹²³⁴⁵⁶⁷⁸⁹⁽⁾';
/** Such as "a", "b,c", "(1)" or "2*". */
const NOTE_REFERENCES = /^[\s*†‡,]*(?:\(?(?:[a-p]|\d{1,2}[a-p]?)\)?(?:[\s*†‡,.]+|$))+$/;

/** The mark that a footnote starts with. */
export const NOTE_MARK = new RegExp(`^(?:[*∗†‡§¶#^ª${RAISED_CHARACTERS}]+|[a-h](?::| $))`);

/** A footnote's mark stays raised, so that "5 m" with the note "g" never reads "5 mg". */
export function formatRaisedText(text: string): string {
  if (!NOTE_REFERENCES.test(text)) return formatSuperscript(text);
  return text.replace(/./g, (mark) => RAISED_CHARACTERS[PLAIN_CHARACTERS.indexOf(mark)] ?? mark);
}
