import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Presentation } from '@/models/label/label';

/** One presentation for each distinct key, whose `form` lists the forms of all that share it. */
export function mergePresentations(
  presentations: Presentation[],
  getKey: (presentation: Presentation) => unknown,
): Presentation[] {
  return uniqBy(presentations, getKey).map((first) => {
    const forms = presentations
      .filter((other) => getKey(other) === getKey(first))
      .map((other) => other.form);
    return { ...first, form: uniq(compact(forms)).join('; ') || null };
  });
}
