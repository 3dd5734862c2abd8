import type { Medicine } from '../medicine';
import { foldText } from '../text-folding';

export const MINIMUM_MOLECULAR_QUERY_LENGTH = 2;

/** In the order of a search's groups. */
export const MATCH_KINDS = ['target', 'biomarker', 'negativeBiomarker'] as const;

export interface MolecularMatch {
  kind: (typeof MATCH_KINDS)[number];
  /** A biomarker's label carries its sign. */
  label: string;
}

export interface MolecularSearchResult {
  medicine: Medicine;
  /** The first kind among `matches`. Negative biomarkers never share a result with other kinds. */
  group: MolecularMatch['kind'];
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

/** Words around a target's name that say what is done to it, or what is found in it. */
const ROLE_WORDS = `activators agonists alterations amplification antagonists anti antibodies
  antibody blockers degraders directed expression fusions genes inhibition inhibitors modulators
  mutant mutated mutations overexpression positive rearrangements targeted targeting
  therapy`.split(/\s+/);
// A role word counts from its third letter, so that results stay while it is typed.
const MIN_ROLE_WORD_LENGTH = 3;

/** Replaces each Greek letter with its name as a word of its own. */
export function spellGreekLettersAsWords(text: string): string {
  // NFKC turns the micro sign into μ, and subscripts into digits.
  return text
    .normalize('NFKC')
    .replace(/[α-ω]/gi, (letter) => ` ${GREEK_LETTER_NAMES[letter.toLowerCase()] ?? letter} `);
}

/** The form in which names are compared: "TNF-α", "TNF alpha" and "tnfalpha" share one key. */
export function getMolecularKey(name: string): string {
  return foldText(spellGreekLettersAsWords(name)).replace(/ /g, '');
}

/** The key of the name in "anti-CD20", "PD-1 inhibitor" or "KRAS mutation". */
export function getTargetKey(search: string): string {
  return foldText(spellGreekLettersAsWords(search))
    .split(' ')
    .filter((word) => !isRoleWord(word))
    .join('');
}

function isRoleWord(word: string): boolean {
  return word.length >= MIN_ROLE_WORD_LENGTH && ROLE_WORDS.some((role) => role.startsWith(word));
}
