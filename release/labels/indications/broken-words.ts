import sortedIndex from 'lodash/sortedIndex';

import type { Span } from '@/models/label/passage';

import { VOCABULARY } from '../vocabulary';
import { ABSENCE_CUE, EXCEPTION_CUE, PREDICATE_CUE } from './scopes/exclusion-cues';

const KNOWN_WORDS = new Set(
  [EXCEPTION_CUE, ABSENCE_CUE, PREDICATE_CUE, 'without contraindicated limitations']
    .concat(VOCABULARY.map(({ label }) => label.toLowerCase()))
    .flatMap((source) => source.match(/[a-z]+/g) ?? []),
);
// An invisible character in a word, or a hyphen that may be left from the end of a line.
const BREAK_PATTERN =
  /[\u00ad\u200b-\u200d\u2060](?<=[a-z].)\s{0,9}(?=[a-z])|[-‐](?<=([a-z]{2,20}).)\s{1,40}(?=([a-z]+))/gi;

/** Joins "exclud- ing". The function turns offsets of the joined text into those of `source`. */
export function joinBrokenWords(source: string): [string, <T extends Span>(span: T) => T] {
  const removals: number[] = [];
  const text = source.replace(BREAK_PATTERN, (gap, first, second, offset: number) => {
    if (first && !KNOWN_WORDS.has(`${first}${second}`.toLowerCase())) return gap;
    removals.push(...Array<number>(gap.length).fill(offset - removals.length));
    return '';
  });
  if (text === source) return [text, (span) => span];
  const restore = (offset: number): number => offset + sortedIndex(removals, offset);
  return [text, (span) => ({ ...span, start: restore(span.start), end: restore(span.end) })];
}
