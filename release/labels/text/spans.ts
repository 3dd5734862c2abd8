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

/** The first of the `sorted` spans that overlaps the given one. They must not overlap each other. */
export function findOverlap({ start, end }: Span, sorted: Span[]): Span | undefined {
  const next = sorted.find((span) => span.end > start);
  return next && next.start < end ? next : undefined;
}

// Labels have unclosed brackets. The limits keep one from pairing with a much later one.
const PLAIN = '[^()[\\]]{0,450}';
const enclose = (inner: string): string => `[([]${PLAIN}(?:${inner}${PLAIN}){0,20}[)\\]]`;
const BRACKETS_PATTERN = new RegExp(enclose(enclose(`[([]${PLAIN}[)\\]]`)), 'g');

/** Replaces bracketed text with `(___)` of the same length, so that patterns see one clause level. */
export function maskBrackets(text: string): string {
  return text.replace(BRACKETS_PATTERN, (match) =>
    /\n.* indicated for /.test(match) ? match : `(${'_'.repeat(match.length - 2)})`,
  );
}
