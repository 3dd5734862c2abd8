import { OMITTED_TABLE_TEXT } from '@/models/label/label';

import { groupLines, readCaption } from './line-groups';
import { unwrapLines } from './paragraphs';
import type { TextLine } from './text-line';

function createParagraph(text: string): TextLine {
  return { text, separator: 'gap', isFull: false, layout: 'body' };
}

/**
 * Section 4.1, with a note in place of each table. Losing an indication is worse than keeping a
 * cell, so only certain rows that directly follow a caption are omitted.
 */
export function readEuIndications(lines: TextLine[]): string {
  const textLines: TextLine[] = [];
  let isInTable = false;
  for (const group of groupLines(lines)) {
    const caption = readCaption(group);
    isInTable = caption !== null || (isInTable && group.kind === 'columns');
    if (caption) textLines.push(createParagraph(caption), createParagraph(OMITTED_TABLE_TEXT));
    if (!isInTable) textLines.push(...group.lines);
  }
  return unwrapLines(textLines);
}
