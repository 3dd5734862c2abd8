import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { Span } from '@/models/label/passage';
import { matchEvery } from './patterns';

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function findSpans(pattern: RegExp, text: string): Span[] {
  return matchEvery(pattern, text).map(getMatchSpan);
}

export function getCoveringSpan(sortedSpans: Span[]): Span {
  return { start: sortedSpans[0]?.start ?? 0, end: sortedSpans.at(-1)?.end ?? 0 };
}

export function sortSpans<T extends Span>(spans: T[]): T[] {
  return [...spans].sort((first, second) => first.start - second.start);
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

/** `sortedSpans` must be in order and must not overlap each other. */
export function overlapsAny(span: Span, sortedSpans: Span[]): boolean {
  if (sortedSpans.length === 0) return false;
  const index = sortedLastIndexBy(
    sortedSpans,
    { start: span.start, end: span.start },
    ({ end }) => end,
  );
  const candidate = sortedSpans[index];
  return candidate !== undefined && candidate.start < span.end;
}

function countSpansBefore(offset: number, sortedSpans: Span[]): number {
  return sortedIndexBy(sortedSpans, { start: offset, end: offset }, ({ start }) => start);
}

/** The members of `sortedSpans` that lie inside `container`. */
export function selectSpansWithin<T extends Span>(container: Span, sortedSpans: T[]): T[] {
  if (sortedSpans.length === 0) return [];
  return sortedSpans
    .slice(
      countSpansBefore(container.start, sortedSpans),
      countSpansBefore(container.end, sortedSpans),
    )
    .filter(({ end }) => end <= container.end);
}
