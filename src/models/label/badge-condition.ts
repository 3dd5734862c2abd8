import maxBy from 'lodash/maxBy';

import type { Badge } from './passage';
import type { StatedIndication } from './stated-indication';

/** A condition's badge may add words to its name, as in "Distal ulcerative colitis". */
export function findConditionName(
  { category, label }: Badge,
  indications: StatedIndication[],
): string | undefined {
  if (category !== 'condition') return undefined;
  const names = indications
    .flatMap(({ conditions }) => conditions.map(({ name }) => name))
    .filter((name) => label.toLowerCase().includes(name.toLowerCase()));
  return maxBy(names, 'length');
}
