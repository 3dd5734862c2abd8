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

/** The number of `sorted` spans that start before `offset`. */
function countSpansBefore(offset: number, sorted: Span[]): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle]?.start ?? offset) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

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
const MAX_BRACKET_LENGTH = 450;

/** The outermost bracket pairs of `text`, brackets included. */
export function findBrackets(text: string): Span[] {
  if (!/[)\]]/.test(text)) return [];
  const openIndexes: number[] = [];
  const contents: Span[] = [];
  for (const { 0: bracket, index } of matchEvery(/[()[\]]/g, text)) {
    const start = '(['.includes(bracket) ? undefined : openIndexes.pop();
    if ('(['.includes(bracket)) openIndexes.push(index);
    if (start === undefined || index - start > MAX_BRACKET_LENGTH) continue;
    const holdsStatement = /\n.* indicated for /.test(text.slice(start, index));
    if (!holdsStatement) contents.push({ start: start + 1, end: index });
  }
  return mergeSpans(contents).map(({ start, end }) => ({ start: start - 1, end: end + 1 }));
}

/** Replaces bracketed text with `(___)` of the same length, so that patterns see one clause level. */
export function maskBrackets(text: string, brackets: Span[]): string {
  let masked = '';
  for (const { start, end } of brackets)
    masked += `${text.slice(masked.length, start)}(${'_'.repeat(end - start - 2)})`;
  return masked + text.slice(masked.length);
}
