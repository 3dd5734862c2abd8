import { z } from 'zod';

/** Display text that names a label section, such as `Section 5.1` or `Pharmacologic class`. */
const sourceSectionSchema = z.string();

const targetSchema = z.object({ name: z.string(), sourceSection: sourceSectionSchema });
export type Target = z.infer<typeof targetSchema>;

const biomarkerSchema = z.object({
  /** Includes a negative sign (`RAS wild-type`), so it is safe to show without `sign`. */
  name: z.string(),
  /** The label's own words. */
  wording: z.string(),
  sign: z.enum(['positive', 'negative']),
  sourceSection: sourceSectionSchema,
});
export type Biomarker = z.infer<typeof biomarkerSchema>;

const testingStatementSchema = z.object({ text: z.string(), sourceSection: sourceSectionSchema });
export type TestingStatement = z.infer<typeof testingStatementSchema>;

/** One row of FDA's list of companion diagnostics, in FDA's wording. */
export const diagnosticSchema = z.object({
  name: z.string(),
  manufacturer: z.string(),
  /** The indication and the sample type. */
  indication: z.string(),
  biomarker: z.string(),
  /** Must be shown with `biomarker`: only this column says "wild-type". */
  details: z.string(),
  /** The device's submission numbers, each with its decision date. */
  submission: z.string(),
});
export type Diagnostic = z.infer<typeof diagnosticSchema>;

/** The molecular facts of one regional record. */
export const molecularProfileSchema = z.object({
  targets: z.array(targetSchema),
  biomarkers: z.array(biomarkerSchema),
  /** EU only: labels there name no diagnostic. */
  testingStatements: z.array(testingStatementSchema),
  /** US only. */
  diagnostics: z.array(diagnosticSchema),
});
export type MolecularProfile = z.infer<typeof molecularProfileSchema>;
