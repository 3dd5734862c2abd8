import { createTermMatcher } from '../text/term-matcher';
import { AGE_GROUP_TERMS } from '../vocabulary/age-groups';
import type { AgeWording } from './age-limits';

const matchAgeGroups = createTermMatcher(AGE_GROUP_TERMS);

/** Ages given in words: "adults", "paediatric", "all age groups". */
export function findAgeGroups(text: string): AgeWording[] {
  return matchAgeGroups(text).map(({ start, end, term: { label, minimumDays, maximumDays } }) => ({
    start,
    end,
    label,
    minimumDays,
    maximumDays,
  }));
}
