import type { WordingParagraph } from '@/models/label/label-change';

import { getWordingKey } from '../../../labels/changes/wording-key';
import { joinWithout } from '../../../sources/eu/opinion-wording';

/** The final label often adds or renumbers these. */
const CROSS_REFERENCE = /\([^()]*\bsee sections?\b[^()]*\)/gi;

/** Whether section 4.1 has every paragraph that `wording` changes in its new form, and not in its old. */
export function hasNewWording(indicationText: string, wording: WordingParagraph[]): boolean {
  const labelKey = getComparisonKey(indicationText);
  const changes = wording
    .map((paragraph) => ({
      oldKey: getComparisonKey(joinWithout(paragraph, 'added')),
      newKey: getComparisonKey(joinWithout(paragraph, 'removed')),
    }))
    .filter(({ oldKey, newKey }) => oldKey !== newKey);
  // After a deletion at either end, the old paragraph still contains the new one.
  const isApplied = ({ oldKey, newKey }: (typeof changes)[number]): boolean =>
    labelKey.includes(newKey) && !(oldKey.includes(newKey) && labelKey.includes(oldKey));
  return changes.length > 0 && changes.every(isApplied);
}

function getComparisonKey(text: string): string {
  return getWordingKey(text.replace(/\s+/g, ' ').replace(CROSS_REFERENCE, ''));
}
