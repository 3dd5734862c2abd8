import { z } from 'zod';

const dosingBlockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({
    kind: z.literal('table'),
    caption: z.string().nullable(),
    rows: z.array(
      z.array(z.object({ text: z.string(), columnSpan: z.int(), isHeader: z.boolean() })),
    ),
  }),
  z.object({ kind: z.literal('omittedTable'), caption: z.string().nullable() }),
]);

const sectionsSchema = z.object({
  form: z.string().nullable(),
  indicationText: z.string(),
  dosing: z.array(dosingBlockSchema),
  mechanismText: z.string().nullable(),
});

/** Frozen, like `FORMAT_1_ROW_SCHEMAS`. */
export const FORMAT_1_LABEL_ROW_SCHEMAS = {
  'eu-labels': z.object({
    productNumber: z.string(),
    sourceUrl: z.string(),
    retrievedDate: z.iso.date(),
    mayHaveOtherPresentations: z.boolean(),
    presentations: z.array(sectionsSchema),
    otherForms: z.array(z.string()).optional(),
    updatedAt: z.string().optional(),
    failures: z.object({ count: z.int(), lastDate: z.iso.date() }).optional(),
  }),
  'us-labels': sectionsSchema.extend({
    setId: z.string(),
    applicationNumbers: z.array(z.string()),
    brandNames: z.array(z.string()),
    labeler: z.string().nullable(),
    isRepackaged: z.boolean(),
    pharmacologicClasses: z.array(z.string()),
    effectiveDate: z.iso.date(),
    retrievedDate: z.iso.date(),
  }),
};
