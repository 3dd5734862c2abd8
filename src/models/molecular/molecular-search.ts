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
  κ: 'kappa',
  μ: 'mu',
};

/** The form in which names are compared: "TNF-α", "TNF alpha" and "tnfalpha" share one key. */
export function getMolecularKey(name: string): string {
  const latinName = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[α-ω]/g, (letter) => GREEK_LETTER_NAMES[letter] ?? letter);
  return foldText(latinName).replace(/ /g, '');
}
