import uniq from 'lodash/uniq';

import type { Label } from './label';

export interface ConditionsOfUse {
  ageLimit: string | null;
  conditions: string[];
}

/** The distinct badges of all presentations, other than ages and purpose, in the label's order. */
export function listConditions(label: Label): string[] {
  const badges = label.presentations
    .flatMap((presentation) => presentation.indication.passages)
    .flatMap((passage) => passage.badges)
    .filter((badge) => badge.category !== 'purpose' && badge.category !== 'population');
  return uniq(badges.map((badge) => badge.label));
}
