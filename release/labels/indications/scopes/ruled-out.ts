import { FUNCTION_WORD, SECTION_REFERENCE } from '../../text/grammar';
import { compilePattern, matchFrom } from '../../text/patterns';
import { mergeSpans, shiftSpan, type Span } from '../../text/spans';
import type { Segment } from '../structure/segments';
import { findExclusions } from './exclusions';

// "Without any of the following:" awaits its object; "ineligible for transplant:" has one.
const OPEN_ENDINGS = [
  '\\b(?:following|follows|these|below)\\b',
  `\\b(?:${FUNCTION_WORD}|\\w+(?:ed|ing)|known|if|when|where|unless|lacks?|patients|those)(?: either| any| both)?[\\s(_):,]{0,60}$`,
  '^(?:exc|with the|other than|but not|unless)',
  '^\\S+(?: \\S+)? ?:$',
  '\\n[A-Z]',
];
const AWAITS_OBJECT_PATTERN = compilePattern(OPEN_ENDINGS, '');
const DENIAL_OPENING_PATTERN = /^(?:not?|do not|avoid|contraindicated)\b/i;
const NEGATIVE_ANSWER_PATTERN =
  /^(?:not?|none|nil|never|negative|absent|excluded|unknown)\b(?! ?-?\w+ \w)/i;
const SUBSECTION_REFERENCE_PATTERN = /\(\s?1\.(\d{1,2})\b/;
const LEADING_PUNCTUATION_PATTERN = /[^\w(Α-ω≥≤<>]{0,40}/y;
const CROSS_REFERENCE =
  '\\( ?(?:please )?(?:see|refer)\\b[^()]{0,200}\\)|\\[ ?see\\b[^[\\]]{0,300}\\]';
const NOISE = `[\\s.,;:]|\\b(?:and/or|and|or)|${CROSS_REFERENCE}|${SECTION_REFERENCE}`;
const TRAILING_NOISE_PATTERN = compilePattern(`(?<=((?:${NOISE}){0,40}))`, 'iy');

/** True for a stem or heading that ends inside an exclusion which still awaits its object. */
function excludesItems({ start, end, clause, ruledOut }: Segment): boolean {
  const awaitsObject = (at: number): boolean => AWAITS_OBJECT_PATTERN.test(clause.slice(at - end));
  const openSpans = ruledOut.filter((span) => span.end >= end);
  return openSpans.some((span) => span.start === start || awaitsObject(span.start));
}

/** "Children: not recommended", "EGFR mutation: none". */
function isDenied({ isStem, role, next }: Segment): boolean {
  const pattern = next?.role === 'remark' ? DENIAL_OPENING_PATTERN : NEGATIVE_ANSWER_PATTERN;
  return isStem && role === 'fragment' && pattern.test(next?.clause ?? '');
}

/** The N of the first "( 1.N )" in `segment`, or 0. */
function getReferencedSubsection(segment: Segment | undefined): number {
  return Number(SUBSECTION_REFERENCE_PATTERN.exec(segment?.text ?? '')?.[1] ?? 0);
}

/** "Limitations of Use" has no end mark. It ends where the text clearly returns to indications. */
function endsLimitations(segment: Segment, subsection: number): boolean {
  const { role, text, isStem, next } = segment;
  if (role === 'heading') return /^\d/.test(text) || next?.role === 'statement';
  // A label such as "Asthma:" belongs to what follows it.
  const item = role === 'fragment' && isStem ? next : segment;
  if (item?.role === 'statement')
    return item.clause.includes('indicated') && !/\b(?:only|solely)\b/i.test(item.clause);
  // Highlights put a limitation between two items, and the second points to a later subsection.
  return role === 'fragment' && !!subsection && getReferencedSubsection(item) > subsection;
}

/** Drops the bullet, closing punctuation and cross-references, which should not be underlined. */
function trimSpan(text: string, { start, end }: Span): Span {
  return {
    start: start + (matchFrom(LEADING_PUNCTUATION_PATTERN, text, start)?.[0].length ?? 0),
    end: end - (matchFrom(TRAILING_NOISE_PATTERN, text, end)?.[1]?.length ?? 0),
  };
}

/** Sets `ruledOut` and `isExcluded` of each segment. */
export function markRuledOut(text: string, segments: Segment[]): void {
  let isLimitation = false;
  let subsection = 0;
  for (const segment of segments) {
    const { role, stems, headings, start, previous } = segment;
    isLimitation &&= !endsLimitations(segment, subsection);
    isLimitation ||= [role, previous?.role].includes('limitationsHeading');
    if (!isLimitation) subsection = getReferencedSubsection(segment) || subsection;
    const parents = role === 'fragment' && stems.length === 0 ? headings : stems;
    segment.isExcluded = isLimitation || parents.some(excludesItems) || isDenied(segment);
    if (segment.isExcluded && !segment.isStem && role !== 'heading') continue;
    const exclusions = findExclusions(segment.text, role === 'remark');
    segment.ruledOut = exclusions.map((span) => shiftSpan(span, start));
  }
  for (const segment of segments.filter((each) => each.isExcluded || each.ruledOut.length > 0)) {
    const spans = segment.isExcluded ? [segment] : mergeSpans(segment.ruledOut);
    const trimmed = spans.map((span) => trimSpan(text, span));
    segment.ruledOut = trimmed.filter(({ start, end }) => start < end);
  }
}
