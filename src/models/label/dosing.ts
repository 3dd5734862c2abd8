import { z } from 'zod';

const tableCellSchema = z.object({
  /** Each paragraph and list item is one line. */
  text: z.string(),
  columnSpan: z.int(),
  isHeader: z.boolean(),
  /** Set on a row-spanning cell in each of its rows after the first. */
  continuesRowSpan: z.boolean().optional(),
  /** Set where the label starts the row by alignment alone, with no line above the cell. */
  isUnruled: z.boolean().optional(),
});
export type TableCell = z.infer<typeof tableCellSchema>;

const captionedFields = {
  caption: z.string().nullable(),
  /** The page of the label's PDF on which it starts, counted from 1. */
  page: z.int().positive().optional(),
};

export const dosingBlockSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    /** Each paragraph and list item is one line. */
    text: z.string(),
    /** Absent for prose. Footnotes follow their table. */
    role: z.enum(['heading', 'footnote']).optional(),
  }),
  z.object({
    kind: z.literal('table'),
    ...captionedFields,
    /** A cell that spans rows is repeated in each, so every row fills the table's width. */
    rows: z.array(z.array(tableCellSchema)),
  }),
  // A table whose cells are unknown. Run-on text would scramble doses, so the app links to the label.
  z.object({
    kind: z.literal('omittedTable'),
    ...captionedFields,
    /** Set for a picture, a flow chart or a formula. */
    isFigure: z.boolean().optional(),
  }),
]);
export type DosingBlock = z.infer<typeof dosingBlockSchema>;
