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
}
