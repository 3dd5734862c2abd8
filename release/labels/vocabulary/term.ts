/** One entry of the controlled vocabulary. */
export interface Term {
  /** The badge's text, in British spelling. It is also matched as a phrase. */
  label: string;
  /**
   * Other wordings. Phrases match whole words whatever their case, accents, hyphens, line wraps,
   * possessive or plural `s`, and British or American spelling. The longest match wins.
   */
  synonyms?: string[];
  /** Matched in exactly this letter case, so that `ALL` never matches "all". */
  abbreviations?: string[];
  /** What the reader takes the term for, where that is not one of its wordings. */
  meaning?: string;
  /** For a term that is also an everyday word: a pattern that must match at its end. */
  requiredContext?: string;
}

/** A term with many plain synonyms, which `synonymList` separates by commas. */
export function defineTerm(label: string, synonymList: string): Term {
  return { label, synonyms: synonymList.split(/,\s+/) };
}

/** One term for each meaning, whose wordings are separated by commas. */
export function defineMeanings(wordingsByMeaning: Record<string, string>): Term[] {
  return Object.entries(wordingsByMeaning).map(([meaning, wordings]) => {
    const [label = '', ...synonyms] = wordings.split(/,\s+/);
    return { label, synonyms, meaning };
  });
}

/** One term for single words that behave alike, which `wordList` separates by white space. */
export function defineWords(wordList: string): Term {
  const [label = '', ...synonyms] = wordList.split(/\s+/);
  return { label, synonyms };
}
