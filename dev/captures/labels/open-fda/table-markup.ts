import { parseXml } from '@rgrove/parse-xml';
import he from 'he';

import type { DosingBlock } from '@/models/label/dosing';
import { collapseWhitespace } from '@/models/text-folding';
import { createDocumentIndex } from '@release/labels/documents/spl/document-index';
import { readTable } from '@release/labels/documents/spl/narrative';

export interface MarkupTable {
  /** The table's words in document order, as the section's text repeats them. */
  runOnText: string;
  /** The table, and then its footnotes as text. */
  blocks: DosingBlock[];
}

/** Reads one entry of openFDA's `*_table` fields, which hold Structured Product Labeling markup. */
export function readTableMarkup(markup: string): MarkupTable {
  const { root } = parseXml(markup);
  return {
    runOnText: collapseWhitespace(he.decode(markup.replace(/<[^>]*>/g, ' '))),
    blocks: root ? readTable(root, createDocumentIndex(root)) : [],
  };
}
