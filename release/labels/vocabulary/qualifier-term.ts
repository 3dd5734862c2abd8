import type { Term } from './term';

export interface QualifierTerm extends Term {
  /**
   * For a label that is also an everyday word: a pattern that the text after it must match.
   * Synonyms are exempt.
   */
  labelFollowedBy?: string;
}
