import { z } from 'zod';

import { FORMAT_1_LABEL_ROW_SCHEMAS } from './label-rows';

export const format1ActionDateSchema = z.object({
  product: z.string(),
  otherNames: z.array(z.string()),
  company: z.string(),
  use: z.string(),
  kind: z.string(),
  date: z.iso.date(),
  sourceUrl: z.string(),
  asOfDate: z.iso.date(),
  outcome: z.string().nullable(),
});

/** The fields that a row of EMA's table shares with an EU record. */
export const format1EuProductSchema = z.object({
  productNumber: z.string(),
  name: z.string(),
  ingredient: z.string(),
  company: z.string().nullable(),
  status: z.string(),
  opinionDate: z.iso.date().nullable(),
  authorisationDate: z.iso.date().nullable(),
  isOrphan: z.boolean(),
  isPrime: z.boolean(),
  isAtmp: z.boolean(),
  isGeneric: z.boolean(),
  isBiosimilar: z.boolean(),
  atcCodes: z.array(z.string()),
});

const announcementSchema = z.object({
  name: z.string(),
  ingredient: z.string(),
  date: z.iso.date(),
  summary: z.string(),
  applicationDigits: z.string().optional(),
  sourceUrl: z.string(),
});

/**
 * The rows of a format 1 `--sources`, frozen. Today's `rowSchema` parses their output, so a change
 * that it cannot cover with a default needs a `transform` here.
 */
export const FORMAT_1_ROW_SCHEMAS: Partial<Record<string, z.ZodType>> = {
  ...FORMAT_1_LABEL_ROW_SCHEMAS,
  'ema-medicines': format1EuProductSchema.extend({
    opinionOutcome: z.string().nullable(),
    endDate: z.iso.date().nullable(),
    lastUpdatedDate: z.iso.date().nullable(),
    isConditional: z.boolean(),
    isExceptional: z.boolean(),
    indication: z.string().nullable(),
    url: z.string(),
  }),
  'union-register': z.object({ euNumber: z.string(), name: z.string() }),
  'union-register-pages': z.object({
    serialNumber: z.string(),
    recordKey: z.string().nullable(),
    authorisationDate: z.iso.date().nullable(),
    switchDate: z.iso.date().nullable(),
    readDate: z.iso.date(),
    wasConditional: z.boolean(),
  }),
  'critical-medicines': z.object({
    atcCode: z.string(),
    substance: z.string(),
    route: z.string().nullable(),
    groupHeading: z.string().nullable(),
    inclusionDate: z.iso.date().nullable(),
  }),
  'drugs-fda': z.object({
    applicationNumber: z.string(),
    company: z.string(),
    approvalDate: z.iso.date().nullable(),
    efficacySupplementDates: z.array(z.iso.date()),
    products: z.array(
      z.object({ name: z.string(), ingredient: z.string(), isDiscontinued: z.boolean() }),
    ),
  }),
  'purple-book': z.object({
    applicationNumber: z.string(),
    name: z.string().nullable(),
    ingredient: z.string(),
    company: z.string(),
    approvalDate: z.iso.date().nullable(),
    isOriginal: z.boolean(),
    isBiosimilar: z.boolean(),
    status: z.string(),
  }),
  'novel-approvals': announcementSchema,
  'novel-compilation': z.object({
    applicationNumbers: z.array(z.string()),
    name: z.string(),
    ingredient: z.string(),
    company: z.string(),
    approvalDate: z.iso.date(),
  }),
  'press-releases': announcementSchema,
  'action-dates': format1ActionDateSchema,
  'cell-gene-products': z.object({
    name: z.string().nullable(),
    ingredient: z.string(),
    company: z.string(),
    sourceUrl: z.string(),
  }),
  'companion-diagnostics': z.object({
    drugNames: z.string(),
    applicationNumbers: z.array(z.string()),
    diagnostic: z.object({
      name: z.string(),
      manufacturer: z.string(),
      indication: z.string(),
      biomarker: z.string(),
      details: z.string(),
      submission: z.string(),
    }),
  }),
};
