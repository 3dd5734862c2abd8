import deburr from 'lodash/deburr';
import { z } from 'zod';

import { MAX_SEARCH_LENGTH } from '../search-text';
import { trialStatusSchema } from './trial';

export const liveListSchema = z.enum(['pma', '510k', 'deNovo', 'recalls', 'trials']);
export type LiveList = z.infer<typeof liveListSchema>;

export const liveQuerySchema = z.object({
  list: liveListSchema,
  term: z
    .string()
    .max(MAX_SEARCH_LENGTH, `A search can have up to ${MAX_SEARCH_LENGTH} characters.`),
  /** Applies to trials only. */
  status: trialStatusSchema.nullable(),
});
export type LiveQuery = z.infer<typeof liveQuerySchema>;

const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2013\u2212]/g;

const ALPHANUMERIC_RUN = String.raw`[\p{L}\p{N}]+`;
const INNER_PUNCTUATION = "[.'-]";
const BIOMARKER_SIGN = '[+-]';
const SEARCH_WORD = new RegExp(
  `${ALPHANUMERIC_RUN}(?:${INNER_PUNCTUATION}${ALPHANUMERIC_RUN})*${BIOMARKER_SIGN}?`,
  'gu',
);

/**
 * The words of `term`, without accents. A word holds no quote, bracket or backslash, so between
 * double quotes it is plain text in both providers' query languages.
 */
export function splitQueryWords(term: string): string[] {
  const plainTerm = deburr(term.normalize('NFD'))
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(TYPOGRAPHIC_HYPHENS, '-');
  return plainTerm.match(SEARCH_WORD) ?? [];
}
