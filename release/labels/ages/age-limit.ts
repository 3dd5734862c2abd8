import { ADULT_AGE_DAYS, formatAgeRange, getDayRange } from './age-range';
import { mergeSpans } from '../text/spans';
import { listDistinctAges, type PatientAge, type TextAges } from './text-ages';

/** "Adults" and "from birth" are exact. Where "children" or "adolescents" start is a convention. */
function isStartStated(ages: PatientAge[], startDays: number): boolean {
  const isExactInWords = startDays === 0 || startDays === ADULT_AGE_DAYS;
  return ages.some(
    (age) => age.minimumDays === startDays && (age.kind === 'limit' || isExactInWords),
  );
}

/**
 * The ages that a text covers, such as `≥12 years`. Null unless they are one range whose ends the
 * text states, and which holds every age that the text, or `otherAges`, mentions.
 */
export function formatAgeLimit(ages: TextAges, otherAges: PatientAge[] = []): string | null {
  const [range] = mergeSpans(ages.indicatedAges.map(getDayRange));
  if (!range || !ages.isComplete || !isStartStated(ages.indicatedAges, range.start)) return null;
  const holdsEveryAge = [...listDistinctAges(ages), ...otherAges]
    .map(getDayRange)
    .every(({ start, end }) => start >= range.start && end <= range.end);
  if (!holdsEveryAge) return null;

  if (range.end === Infinity)
    return formatAgeRange({ minimumDays: range.start, maximumDays: null });
  const limits = ages.indicatedAges.filter((age) => age.kind === 'limit');
  if (range.end === ADULT_AGE_DAYS && limits.length > 0) {
    return formatAgeRange({ minimumDays: range.start, maximumDays: range.end });
  }
  // Any other end keeps the text's own number: "to 24 weeks" must not read "to <25 weeks".
  const wholeRange = limits.find(
    (age) => age.minimumDays === range.start && age.maximumDays === range.end,
  );
  return wholeRange?.label.includes(' to ') ? wholeRange.label : null;
}
