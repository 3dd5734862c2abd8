import uniq from 'lodash/uniq';

import { findAgeMentions } from '../age/age-mentions';
import type { Badge } from './passage';
import { overlapsAny } from './spans';
import type { Indication, Label } from './label';

export interface ConditionsOfUse {
  ageLimit: string | null;
  conditions: string[];
}

/** A population badge may also be a weight limit, so ages are told by their spans. */
function listConditionBadges({ text, passages }: Indication): Badge[] {
  const ages = findAgeMentions(text);
  const isAge = (badge: Badge): boolean =>
    badge.category === 'population' && overlapsAny(badge, ages);
  return passages
    .flatMap((passage) => passage.badges)
    .filter((badge) => badge.category !== 'purpose' && !isAge(badge));
}

/** The distinct badges of all presentations, other than ages and purpose, in the label's order. */
export function listConditions(label: Label): string[] {
  const badges = label.presentations.flatMap(({ indication }) => listConditionBadges(indication));
  return uniq(badges.map((badge) => badge.label));
}
