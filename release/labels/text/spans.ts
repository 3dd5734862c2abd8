import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Span } from '@/models/label/passage';
import { matchEvery } from './patterns';

export type { Span };
export { shiftSpan } from '@/models/label/spans';

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function findSpans(pattern: RegExp, text: string): Span[] {
  return matchEvery(pattern, text).map(getMatchSpan);
}

export function sortSpans<T extends Span>(spans: T[]): T[] {
  return spans.slice().sort((first, second) => first.start - second.start);
}

/** Sorts `spans` and joins those that overlap. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of sortSpans(spans)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

const countSpansBefore = (offset: number, sorted: Span[]): number =>
  sortedIndexBy(sorted, { start: offset, end: offset }, (span) => span.start);

/** The `sorted` spans must not overlap each other. */
export function findOverlap({ start, end }: Span, sorted: Span[]): Span | undefined {
  const last = sorted.length > 0 && sorted[Math.max(0, countSpansBefore(end, sorted) - 1)];
  return last && last.start < end && start < last.end ? last : undefined;
}

/** The `sorted` spans that start inside the given span. */
export function selectSpansWithin<T extends Span>({ start, end }: Span, sorted: T[]): T[] {
  return sorted.slice(countSpansBefore(start, sorted), countSpansBefore(end, sorted));
}

// Labels have unclosed brackets. The limit keeps one from pairing with a much later one.
const enclose = (content: string): string => `[([](?:[^()[\\]]|${content}){0,450}[)\\]]`;
const HOLDS_STATEMENT = '[([][^)\\]]{0,450}\\n[^)\\]\\n]{0,450} indicated for ';
/** The outermost of up to three levels of brackets. */
export const BRACKETS = new RegExp(`(?!${HOLDS_STATEMENT})${enclose(enclose(enclose('[]')))}`, 'g');

/** Replaces bracketed text with `(___)` of the same length, so that patterns see one clause level. */
export function maskBrackets(text: string): string {
  return text.replace(BRACKETS, (brackets) => `(${'_'.repeat(brackets.length - 2)})`);
}
