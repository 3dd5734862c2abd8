import type { Span } from '@/models/label/passage';
import { matchEvery } from '../text/patterns';
import { mergeSpans } from '../text/spans';

// Labels have unclosed brackets. The limit keeps one from pairing with a much later one.
const MAX_BRACKET_LENGTH = 700;

/** The outermost bracket pairs of `text`, brackets included. */
export function findBrackets(text: string): Span[] {
  const openIndexes: number[] = [];
  const contents: Span[] = [];
  for (const { 0: bracket, index } of matchEvery(/[()[\]]/g, text)) {
    if (bracket === '(' || bracket === '[') {
      openIndexes.push(index);
      continue;
    }
    const openIndex = openIndexes.pop();
    if (openIndex !== undefined && index - openIndex <= MAX_BRACKET_LENGTH) {
      contents.push({ start: openIndex + 1, end: index });
    }
  }
  if (contents.length === 0) return [];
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
