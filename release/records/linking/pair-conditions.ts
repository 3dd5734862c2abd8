import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { readIndicationText } from '../../labels/label-summary';
import type { RecordLabel } from '../../labels/record-label';
import { isNarrower } from '../../labels/vocabulary/conditions/hierarchy';
import type { CompareConditions } from './record-pair';

interface LabelConditions {
  conditions: string[];
  contexts: string[];
}

/** Reads only the labels that a rule asks about. */
export function createConditionComparer(
  labels: Map<string, RecordLabel>,
  readText: typeof readIndicationText,
): CompareConditions {
  const getConditions = memoize((recordKey: string) =>
    readConditions(labels.get(recordKey), readText),
  );
  return (pair) => {
    const [us, eu] = [getConditions(pair.us.key), getConditions(pair.eu.key)];
    if (hasRelatedCondition(us.conditions, eu.conditions)) return 'shared';
    const isDisjoint =
      us.conditions.length > 0 &&
      eu.conditions.length > 0 &&
      !hasRelatedCondition([...us.conditions, ...us.contexts], [...eu.conditions, ...eu.contexts]);
    return isDisjoint ? 'disjoint' : 'unknown';
  };
}

function readConditions(
  label: RecordLabel | undefined,
  readText: typeof readIndicationText,
): LabelConditions {
  const texts = uniq(label?.presentations.map(({ indicationText }) => indicationText));
  const indications = compact(texts.flatMap((text) => readText(text).statedIndications));
  return {
    conditions: uniq(indications.flatMap(({ conditions }) => conditions.map(({ name }) => name))),
    contexts: uniq(indications.flatMap(({ contexts }) => contexts)),
  };
}

function hasRelatedCondition(conditions: string[], otherConditions: string[]): boolean {
  return conditions.some((condition) =>
    otherConditions.some(
      (other) =>
        condition === other || isNarrower(condition, other) || isNarrower(other, condition),
    ),
  );
}
