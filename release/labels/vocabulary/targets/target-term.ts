import type { Term } from '../term';

export interface TargetTerm extends Term {
  /** The label of a broader term. A search for the family finds its members. */
  family?: string;
}
