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

// Labels have unclosed brackets. The limit keeps one from pairing with a much later one.
const MAX_BRACKET_LENGTH = 450;

/** The outermost bracket pairs of `text`, brackets included. */
export function findBrackets(text: string): Span[] {
  if (!/[)\]]/.test(text)) return [];
  const openIndexes: number[] = [];
  const contents: Span[] = [];
  for (const { 0: bracket, index } of matchEvery(/[()[\]]/g, text)) {
    if (bracket === '(' || bracket === '[') {
      openIndexes.push(index);
      continue;
    }
    const openIndex = openIndexes.pop();
    if (
      openIndex !== undefined &&
      index - openIndex <= MAX_BRACKET_LENGTH &&
      !/\n.* indicated for /.test(text.slice(openIndex, index))
    ) {
      contents.push({ start: openIndex + 1, end: index });
    }
  }
  return mergeSpans(contents).map(({ start, end }) => ({ start: start - 1, end: end + 1 }));
}

/** Replaces bracketed text with `(___)` of the same length, so that patterns see one clause level. */
export function maskBrackets(text: string, brackets = findBrackets(text)): string {
  let masked = '';
  for (const { start, end } of brackets) {
    masked += `${text.slice(masked.length, start)}(${'_'.repeat(end - start - 2)})`;
  }
  return masked + text.slice(masked.length);
}
