import { z } from 'zod';

import { calendarDateSchema } from '../calendar-date';
import { applicationNumberSchema } from './application-number';

/** One presentation of a licensed biologic. */
export const purpleBookRowSchema = z.object({
  applicationNumber: applicationNumberSchema,
  /** Null for an unbranded product. */
  name: z.string().nullable(),
  ingredient: z.string().min(1),
  company: z.string(),
  /** The day this presentation was approved; null where FDA gives none or a placeholder. */
  approvalDate: calendarDateSchema.nullable(),
  /** False when a supplement added the presentation. */
  isOriginal: z.boolean(),
  isBiosimilar: z.boolean(),
  /** The brand of a biosimilar's reference product. */
  referenceProduct: z.string().optional(),
  /** Set only for a biosimilar. */
  isInterchangeable: z.boolean().optional(),
  status: z.enum(['approved', 'discontinued', 'revoked']),
});
export type PurpleBookRow = z.infer<typeof purpleBookRowSchema>;

/** A row of a yearly novel-approvals table, or a medicine that FDA announces as approved. */
export const announcementSchema = z.object({
  name: z.string().min(1),
  ingredient: z.string(),
  date: calendarDateSchema,
  /** The approved use, or the announcement's title. */
  summary: z.string(),
  company: z.string().optional(),
  /** What follows "approved Brand" in the announcement, such as "for adults with gout". */
  indication: z.string().optional(),
  /** Absent when the announcement names none. */
  pathway: z.enum(['accelerated', 'traditional']).optional(),
  /** True when an earlier accelerated approval is converted on the day of this new use. */
  convertsEarlierUse: z.boolean().optional(),
  /** True for B in "approved A with B", which may have had no approval of its own. */
  isCombinationPartner: z.boolean().optional(),
  /** Present where the table links the name to its application or label. */
  applicationDigits: z.string().optional(),
  sourceUrl: z.string(),
});
export type Announcement = z.infer<typeof announcementSchema>;

/** A novel drug in FDA's compilation of approvals since 1985. */
export const compilationRowSchema = z.object({
  applicationNumbers: z.array(applicationNumberSchema).min(1),
  name: z.string().min(1),
  ingredient: z.string().min(1),
  company: z.string(),
  approvalDate: calendarDateSchema,
  /** The wording of the first uses. */
  indication: z.string().optional(),
  /** How many of those uses had accelerated approval. Absent for none. */
  acceleratedUses: z.enum(['all', 'some']).optional(),
});
export type CompilationRow = z.infer<typeof compilationRowSchema>;

/** An entry of FDA's list of approved cellular and gene therapy products. */
export const cellGeneProductSchema = z.object({
  /** Null for an unbranded product. */
  name: z.string().nullable(),
  ingredient: z.string().min(1),
  company: z.string(),
  sourceUrl: z.string(),
});
export type CellGeneProduct = z.infer<typeof cellGeneProductSchema>;
