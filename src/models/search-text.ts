import uniq from 'lodash/uniq';

import { foldText } from './text-folding';

export const MAX_SEARCH_LENGTH = 100;

/** A row matches a search when its search text contains every one of these words. */
export function splitSearchWords(text: string): string[] {
  return uniq(foldText(text).split(' ').filter(Boolean));
}
