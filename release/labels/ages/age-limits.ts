import sum from 'lodash/sum';

import { PERSON } from '../text/grammar';
import type { Span } from '@/models/label/passage';
import {
  buildAlternation,
  compilePattern,
  HYPHEN,
  matchBefore,
  matchEvery,
  matchFrom,
} from '../text/patterns';
import { findSpans, getMatchSpan, mergeSpans } from '../text/spans';
import { shiftSpan } from '@/models/label/spans';
import { ADULT_AGE_DAYS, DAYS_PER_UNIT, formatAge, type AgeRange, type AgeUnit } from './age-range';
import { COMPARATOR_PREFIX, COMPARATOR_SUFFIX, parseComparator } from './comparators';

interface LabelledRange extends AgeRange {
  /** Short text for a badge. A limit keeps the numbers of its wording. */
  label: string;
}

export type AgeWording = LabelledRange & Span;

interface Age {
  count: number;
  unit: AgeUnit;
}

type LimitParts = Partial<
  Record<'prefix' | 'from' | 'fromUnit' | 'connector' | 'count' | 'unit' | 'suffix', string>
>;

const NUMBER_WORDS = (
  'birth one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const PLAIN_NUMBER = buildAlternation(
  '\\d{1,2}(?:[.,]\\d| ?½| 1/2)?',
  `${buildAlternation(...TENS_WORDS)}(?:(?:${HYPHEN}| )${buildAlternation(...NUMBER_WORDS.slice(1, 10))})?`,
  ...NUMBER_WORDS,
);
// In "2 years 6 months", all that precedes the last unit is its number.
const NUMBER = `(?:${PLAIN_NUMBER} years?,? (?:and )?(?=\\w+ months?))?${PLAIN_NUMBER}`;
const UNIT = buildAlternation(...Object.keys(DAYS_PER_UNIT));
// A number after "aged" or "the age of" needs no unit.
const AGE_WORD = '\\bage[ds]? (?:of )?';
const IMPLIED_UNIT = `(?<=${AGE_WORD}\\d+(?: to \\d+)?)(?! ?(?:[\\d½]|[.,]\\d|${HYPHEN}|to\\b|hour))`;
const UNIT_PATTERN = compilePattern(`${UNIT}|${AGE_WORD}(?=\\d)`, 'gi');
/** How far the wording of a limit reaches before and after its unit. */
const MAX_REACH = { before: 80, after: 45 };
const OF_AGE = '(?: (?:of ages?|age|old)\\b)?';
const PREFIX = `(?<prefix>(?:${buildAlternation('(?:the )?age of', '(?:of )?age[ds]?', 'between', COMPARATOR_PREFIX)} ?){0,4})`;
// A bare space or "?" between two numbers is a hyphen that EMA's table lost.
const CONNECTOR = buildAlternation(
  ` ?${buildAlternation('(?:and )?up to(?: and including)?', 'to', 'through', '(?!(?<=years? )and \\w+ months?)and', `(?<!ty)${HYPHEN}`)} ?(?:(?:<|≤|less than|under|below|younger than) ?)?`,
  '(?<=(?<![.\\d])\\d{1,2})[\\s?\u00ad](?=\\d)',
);
const RANGE_START = `(?:(?<from>${NUMBER}|newborn)(?: ?(?<fromUnit>${UNIT})s?${OF_AGE})?(?:(?<=birth) \\([^()\\d]{1,40}\\))?(?<connector>${CONNECTOR}))?`;
const LIMIT_PATTERN = compilePattern(
  `(?<![\\w.]|\\d[,/])${PREFIX}${RANGE_START}(?<count>${NUMBER})` +
    `(?: ?${HYPHEN}?(?<unit>${UNIT})s?\\b|${IMPLIED_UNIT})` +
    `${OF_AGE}(?:,? (?<suffix>${COMPARATOR_SUFFIX})${OF_AGE})?`,
  'gi',
);

const AGE_WORD_PATTERN =
  /\b(?:age[ds]?|old|older|younger|birth|newborn)\b|years and (?:above|over)/i;
const PERSON_BEFORE_PATTERN = compilePattern(`\\b${PERSON}(?: of)?[\\s,(]*$`);
const OTHER_AGE_BEFORE_PATTERN = compilePattern('\\b(?:gestational|bone|menstrual|by|at) $');
const OTHER_AGE_AFTER_PATTERN = compilePattern(
  ' (?:of )?(?:gestation|pregnancy|amenorrh|after|post|prior|before|following)',
  'iy',
);
// "From 2 years until school entry" is not every age from 2 years.
const UNREAD_END_PATTERN = compilePattern(',? (?:and )?(?:up to|until|through) (?!\\S+ kg)', 'y');

export function followsPersonNoun(text: string, index: number): boolean {
  return matchBefore(PERSON_BEFORE_PATTERN, text, index) !== null;
}

/** Tells a patient's age from a duration ("for at least 6 months") or a gestational age. */
function isPatientAge(text: string, { start, end }: Span): boolean {
  if (matchBefore(OTHER_AGE_BEFORE_PATTERN, text, start)) return false;
  if (matchFrom(UNREAD_END_PATTERN, text, end)) return false;
  if (AGE_WORD_PATTERN.test(text.slice(start, end))) return true;
  return followsPersonNoun(text, start) && !matchFrom(OTHER_AGE_AFTER_PATTERN, text, end);
}

function parseNumber(wording: string): number {
  const [years = '', months] = wording.split(/\s+years?,?\s+(?:and\s+)?/);
  if (months) return parseNumber(years) * 12 + parseNumber(months);
  if (/^\d/.test(wording)) return Number(wording.replace(',', '.').replace(/\s*(?:½|1\/2)/, '.5'));
  const values = wording
    .split(/[^a-z]+/)
    .map((word) =>
      TENS_WORDS.includes(word)
        ? (TENS_WORDS.indexOf(word) + 2) * 10
        : Math.max(0, NUMBER_WORDS.indexOf(word)),
    );
  return sum(values);
}

function parseAge(count = '', unit = 'year'): Age {
  return { count: parseNumber(count.toLowerCase()), unit: unit.toLowerCase() as AgeUnit };
}

function toDays({ count, unit }: Age): number {
  return count * DAYS_PER_UNIT[unit];
}

/** "To 17 years" includes the 17-year-olds, but labels write "to 18 years" for all minors. */
function toExclusiveDays(age: Age): number {
  const days = toDays(age);
  return days === ADULT_AGE_DAYS ? days : days + DAYS_PER_UNIT[age.unit];
}

function formatRangeStart(from: Age, to: Age): string {
  if (from.count === 0) return 'Birth';
  return from.unit === to.unit ? String(from.count) : formatAge(from.count, from.unit);
}

function parseRange(parts: LimitParts): LabelledRange | null {
  const from = parseAge(parts.from, parts.fromUnit ?? parts.unit);
  const to = parseAge(parts.count, parts.unit);
  if (toDays(from) >= toDays(to)) return null;
  const isExclusive = parseComparator(parts.connector) === '<';
  return {
    label: `${formatRangeStart(from, to)} to ${isExclusive ? '<' : ''}${formatAge(to.count, to.unit)}`,
    minimumDays: toDays(from),
    maximumDays: isExclusive ? toDays(to) : toExclusiveDays(to),
  };
}

function parseSingleBound(parts: LimitParts): LabelledRange | null {
  const comparator = parseComparator(parts.prefix, parts.suffix);
  if (!comparator) return null;
  const age = parseAge(parts.count, parts.unit);
  const label = `${comparator}${formatAge(age.count, age.unit)}`;
  if (comparator === '<') return { label, minimumDays: null, maximumDays: toDays(age) };
  if (comparator === '≤') return { label, minimumDays: null, maximumDays: toExclusiveDays(age) };
  return { label, minimumDays: toDays(age), maximumDays: null };
}

function findLimitsWithin(text: string, { start, end }: Span): AgeWording[] {
  return matchEvery(LIMIT_PATTERN, text.slice(start, end)).flatMap((match) => {
    const span = shiftSpan(getMatchSpan(match), start);
    const parts: LimitParts = match.groups ?? {};
    const range = parts.from ? parseRange(parts) : parseSingleBound(parts);
    return range && isPatientAge(text, span) ? [Object.assign(range, span)] : [];
  });
}

/** Ages given in numbers: "aged 2 years and older", "6 to 17 years". */
export function findAgeLimits(text: string): AgeWording[] {
  // LIMIT_PATTERN is slow, so it reads only the text around a unit.
  const surroundings = findSpans(UNIT_PATTERN, text).map(({ start, end }) => ({
    start: Math.max(0, start - MAX_REACH.before),
    end: end + MAX_REACH.after,
  }));
  return mergeSpans(surroundings).flatMap((span) => findLimitsWithin(text, span));
}
