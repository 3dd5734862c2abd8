import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { IsNarrower } from '../compare/condition-rows';
import { indexByKeys } from '../key-index';
import type { Label } from './label';
import { formatCondition, type IndicationAge, type RecordIndication } from './stated-indication';

/** About one screen of text with its badges. */
const MAX_UNINDEXED_TEXT_LENGTH = 800;
const MIN_INDEXED_INDICATION_COUNT = 3;

export interface IndexEntry {
  /** Null for the uses whose condition was not recognised. */
  title: string | null;
  /** Distinct and youngest first; null where the label may cover other ages too. */
  ages: (IndicationAge | null)[];
  indications: RecordIndication[];
  /** Those that name only a narrower or broader condition, which has its own entry too. */
  relatedIndications: RecordIndication[];
}

/** One entry for each condition of a label, in the label's order. */
export function buildConditionIndex(
  labelIndications: RecordIndication[],
  isNarrower: IsNarrower,
): IndexEntry[] {
  const indicationsByName = indexByKeys(labelIndications, ({ conditions }) =>
    conditions.map(({ name }) => name),
  );
  const entries = Array.from(indicationsByName, ([name, indications]): IndexEntry => {
    const relatedIndications = difference(labelIndications, indications).filter(({ conditions }) =>
      conditions.some((other) => isNarrower(other.name, name) || isNarrower(name, other.name)),
    );
    return {
      title: formatTitle(name, indications),
      ages: listAges(indications, relatedIndications),
      indications,
      relatedIndications,
    };
  });
  const unrecognised = labelIndications.filter(({ conditions }) => conditions.length === 0);
  if (unrecognised.length === 0) return entries;
  return [
    ...entries,
    {
      title: null,
      ages: listAges(unrecognised),
      indications: unrecognised,
      relatedIndications: [],
    },
  ];
}

/** A short label, or one with a single condition, is quicker to read whole. */
export function needsIndex(label: Label, entries: IndexEntry[]): boolean {
  const texts = uniq(label.presentations.map(({ indication }) => indication.text));
  const indications = uniq(entries.flatMap((entry) => entry.indications));
  return (
    entries.length > 1 &&
    indications.length >= MIN_INDEXED_INDICATION_COUNT &&
    sumBy(texts, 'length') > MAX_UNINDEXED_TEXT_LENGTH
  );
}

/** A bare name means plain treatment, so any other purpose is named. */
function formatTitle(name: string, indications: RecordIndication[]): string {
  const purposes = uniq(
    indications
      .flatMap(({ conditions }) => conditions)
      .filter((condition) => condition.name === name)
      .map(({ purpose }) => purpose),
  );
  if (purposes.every((purpose) => purpose === null)) return name;
  return formatCondition({ name, purpose: purposes.map((each) => each ?? 'Treatment').join(', ') });
}

/** "Adults" alone would mislead where a broader condition's indication may cover children. */
function listAges(
  indications: RecordIndication[],
  relatedIndications: RecordIndication[] = [],
): IndexEntry['ages'] {
  const ages = indications.map(({ age }) => age);
  const mayCoverYounger = relatedIndications.some((related) =>
    ages.every((age) => getMinimumDays(related.age) < getMinimumDays(age)),
  );
  const distinctAges = uniqBy(mayCoverYounger ? [...ages, null] : ages, (age) => age?.label);
  return sortBy(distinctAges, (age) => (age ? getMinimumDays(age) : Infinity));
}

function getMinimumDays(age: IndicationAge | null): number {
  return age?.minimumDays ?? 0;
}
