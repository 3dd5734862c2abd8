import { z } from 'zod';

import { parseCalendarDate } from '@/models/calendar-date';
import type { LiveRecord } from '@/models/live/live-record';
import { collapseWhitespace } from '@/models/text-folding';

import { createInvalidBodyError } from '../request-error';

const MISSING_VALUES = ['', 'N/A', 'Unknown'];

// FDA's data has a control character in place of each ™, ®, dash or ≥ that it has lost.
const LOST_CHARACTER = /\p{Cc}/gu;
const LOST_SIGN_BEFORE_NUMBER = /\p{Cc}(?=\d)|(?<!\p{L})\p{Cc}(?= \d)/gu;
const LOST_CHARACTER_BEFORE_WORD = /\p{Cc}(?=\p{L})/gu;

/** A lost sign before a number stays visible: without it, "2–21 years" would read "2 21 years". */
function cleanText(text: string): string {
  return collapseWhitespace(
    collapseWhitespace(text)
      .replace(LOST_SIGN_BEFORE_NUMBER, '[?]')
      .replace(LOST_CHARACTER_BEFORE_WORD, ' ')
      .replace(LOST_CHARACTER, ''),
  );
}

export const requiredTextSchema = z
  .string()
  .transform(cleanText)
  .refine((text) => !MISSING_VALUES.includes(text));

export const requiredDateSchema = z
  .string()
  .transform((text) => parseCalendarDate(text, ['YYYY-MM-DD', 'YYYYMMDD']))
  .pipe(z.string());

export const optionalTextSchema = requiredTextSchema.nullable().catch(null);
export const optionalDateSchema = requiredDateSchema.nullable().catch(null);

/** Converts a provider's record; the output is null for a valid record that is out of scope. */
export type WireSchema = z.ZodType<LiveRecord | null>;

/**
 * Skips invalid records. Several records of which none is valid mean that the format has changed,
 * which must not read as "no results".
 */
export function parseRecords(
  wireRecords: unknown[],
  wireSchema: WireSchema,
  providerName: string,
): LiveRecord[] {
  const results = wireRecords.map((wireRecord) => wireSchema.safeParse(wireRecord));
  if (results.length > 1 && results.every((result) => !result.success)) {
    throw createInvalidBodyError(providerName);
  }
  return results.flatMap((result) => result.data ?? []);
}
