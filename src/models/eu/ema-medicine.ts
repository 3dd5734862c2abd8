import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { euRecordSchema, euStatusSchema } from './eu-record';

/** One human row of EMA's medicines table, as published. */
export const emaMedicineSchema = euRecordSchema
  .pick({
    productNumber: true,
    name: true,
    ingredient: true,
    company: true,
    opinionDate: true,
    authorisationDate: true,
    isOrphan: true,
    isPrime: true,
    isAtmp: true,
    isGeneric: true,
    isBiosimilar: true,
    atcCodes: true,
  })
  .extend({
    status: euStatusSchema.exclude(['positiveOpinion', 'negativeOpinion']),
    opinionOutcome: z.enum(['positive', 'negative']).nullable(),
    /** The day of the refusal, withdrawal, suspension or expiry that `status` names. */
    endDate: calendarDateSchema.nullable(),
    /** The Commission's latest decision of any kind. */
    latestDecisionDate: calendarDateSchema.nullish(),
    lastUpdatedDate: calendarDateSchema.nullable(),
    isConditional: z.boolean(),
    isExceptional: z.boolean(),
    /** The table's wording, which is not section 4.1 of the label. */
    indication: z.string().nullable(),
    url: z.url({ protocol: /^https?$/ }),
  });
export type EmaMedicine = z.infer<typeof emaMedicineSchema>;

// EMA also writes `EMEA/H/C005201` and `H/C/005084`; the Register writes `EMEA/H/C/71/II/3`.
const PRODUCT_NUMBER_PATTERN = /\bH\/C\/?(\d{1,6})\b/;
const PRODUCT_NUMBER_DIGIT_COUNT = 6;

/** The record key of the EMA product number in `text`, or null when it holds none. */
export function findEuRecordKey(text: string): string | null {
  const digits = PRODUCT_NUMBER_PATTERN.exec(text)?.[1];
  return digits ? `eu-${digits.padStart(PRODUCT_NUMBER_DIGIT_COUNT, '0')}` : null;
}

export function getEuRecordKey(productNumber: string): string {
  const key = findEuRecordKey(productNumber);
  if (key === null) throw new Error(`"${productNumber}" is not an EMA product number`);
  return key;
}
