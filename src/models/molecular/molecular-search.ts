import type { Medicine } from '../medicine';
import { foldText } from '../text-folding';

export const MINIMUM_MOLECULAR_QUERY_LENGTH = 2;

export interface MolecularMatch {
  kind: 'target' | 'biomarker';
  /** A biomarker's label carries its sign. */
  label: string;
}

export interface MolecularSearchResult {
  medicine: Medicine;
  matches: MolecularMatch[];
}

const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  ε: 'epsilon',
  ζ: 'zeta',
  κ: 'kappa',
  μ: 'mu',
};

/** Replaces each Greek letter with its name as a word of its own. */
export function spellGreekLetters(text: string): string {
  // NFKC turns the micro sign into μ, and subscripts into digits.
  return text
    .normalize('NFKC')
    .replace(/[α-ω]/gi, (letter) => ` ${GREEK_LETTER_NAMES[letter.toLowerCase()] ?? letter} `);
}

/** The form in which names are compared: "TNF-α", "TNF alpha" and "tnfalpha" share one key. */
export function getMolecularKey(name: string): string {
  return foldText(spellGreekLetters(name)).replace(/ /g, '');
}
