import type { Term } from '../term';

export interface ConditionTerm extends Term {
  /** The labels of the next broader conditions. A search for a parent also finds this condition. */
  parents?: string[];
  /** Too broad for a badge when an unknown word narrows it: "vulvovaginal cancer" is not `Cancer`. */
  isGeneral?: boolean;
  /** True for what no medicine treats, and which is therefore only ever a context. */
  isSettingOnly?: boolean;
}
