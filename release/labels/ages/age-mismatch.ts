import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { ADULT_AGE_DAYS, DAYS_PER_UNIT } from './age-range';
import {
  getEndDays,
  listDistinctAges,
  selectConditionAges,
  type PatientAge,
  type TextAges,
} from './text-ages';

/** "Children" start at an unstated age before adolescence. */
const LATEST_CHILDHOOD_START_DAYS = 12 * DAYS_PER_UNIT.year;
/** Equates "4 weeks" and "1 month". */
const TOLERANCE_DAYS = 3;

interface AgeMismatch {
  tableWording: string;
  labelWording: string;
  /** The condition whose ages differ, where both texts name it. */
  condition?: string;
}

/** The wording of the text that reaches further, and then that of the other text. */
type Wordings = [string, string] | null;

function getLatestStartDays(age: PatientAge): number {
  const includesAdults = getEndDays(age) > ADULT_AGE_DAYS;
  return (
    age.minimumDays ??
    Math.min(getEndDays(age), includesAdults ? ADULT_AGE_DAYS : LATEST_CHILDHOOD_START_DAYS)
  );
}

/** Finds an indication in `ages` that certainly starts below all that `otherAges` mentions. */
function findYoungerAge(ages: TextAges, otherAges: TextAges): Wordings {
  const youngest = minBy(ages.indicatedAges, getLatestStartDays);
  const otherYoungest = minBy(listDistinctAges(otherAges), (age) => age.minimumDays ?? 0);
  if (!youngest || !otherYoungest || !otherAges.isComplete) return null;
  const isYounger =
    getLatestStartDays(youngest) + TOLERANCE_DAYS < (otherYoungest.minimumDays ?? 0);
  return isYounger ? [youngest.wording, otherYoungest.wording] : null;
}

/** Finds an indication in `ages` that ends above all that `otherAges` mentions. */
function findOlderAge(ages: TextAges, otherAges: TextAges): Wordings {
  const oldest = maxBy(ages.indicatedAges, getEndDays);
  const otherOldest = maxBy(otherAges.mentionedAges, getEndDays);
  if (!oldest || !otherOldest || !otherAges.isComplete) return null;
  const isOlder = getEndDays(oldest) > getEndDays(otherOldest) + TOLERANCE_DAYS;
  return isOlder ? [oldest.wording, otherOldest.wording] : null;
}

/** The narrower text must be complete: an indication without an age may cover the other's patients. */
function compareAges(
  tableAges: TextAges,
  labelAges: TextAges,
  mayHaveOtherPresentations: boolean,
): AgeMismatch | null {
  const widerLabel =
    findYoungerAge(labelAges, tableAges) ??
    (mayHaveOtherPresentations ? null : findOlderAge(labelAges, tableAges));
  if (widerLabel) return { labelWording: widerLabel[0], tableWording: widerLabel[1] };
  // The table may describe a presentation that is not held.
  if (mayHaveOtherPresentations) return null;
  const widerTable = findYoungerAge(tableAges, labelAges) ?? findOlderAge(tableAges, labelAges);
  return widerTable && { tableWording: widerTable[0], labelWording: widerTable[1] };
}

/** False for the age of an indication that is only for a related or an unrecognised condition. */
function isAgeOfCondition({ indications }: TextAges, wording: string, condition: string): boolean {
  return indications.some(
    ({ conditions, ages }) =>
      conditions.includes(condition) && ages.some((age) => age.wording === wording),
  );
}

/** Compares EMA's table with all held presentations: for each shared condition, and then as a whole. */
export function findAgeMismatch(
  tableAges: TextAges,
  labelAges: TextAges,
  mayHaveOtherPresentations: boolean,
): AgeMismatch | null {
  const sharedConditions = intersection(
    ...[tableAges, labelAges].map(({ indications }) =>
      indications.flatMap(({ conditions }) => conditions),
    ),
  );
  const [conditionMismatch = null] = sharedConditions.flatMap((condition) => {
    const mismatch = compareAges(
      selectConditionAges(tableAges, condition),
      selectConditionAges(labelAges, condition),
      mayHaveOtherPresentations,
    );
    const isOfCondition =
      mismatch &&
      isAgeOfCondition(tableAges, mismatch.tableWording, condition) &&
      isAgeOfCondition(labelAges, mismatch.labelWording, condition);
    return isOfCondition ? { ...mismatch, condition } : [];
  });
  return conditionMismatch ?? compareAges(tableAges, labelAges, mayHaveOtherPresentations);
}
