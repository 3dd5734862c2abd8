import type { DosingBlock } from '@/models/label/dosing';
import { OMITTED_TABLE_TEXT } from '@/models/label/label';

import { listBlockLines } from '../block-lines';
import type { Line } from './line-writer';
import { TITLE_STYLE } from './narrative';

const EMPHASIS_STYLES = ['bold', 'italics', 'underline'];
const MAX_HEADING_LENGTH = 160;
/** An emphasised sentence is a warning, and an emphasised bracket a cross-reference. */
const NON_HEADING = /^[([]|[.!]$/;

export function formatSectionText(content: (Line | DosingBlock)[]): string {
  return content
    .flatMap((entry) => {
      if (entry.kind === 'line') return entry.text;
      return entry.kind === 'omittedTable' ? OMITTED_TABLE_TEXT : listBlockLines(entry);
    })
    .join('\n');
}

/** Successive lines of prose share a block, and so do successive pictures without a caption. */
export function buildDosingBlocks(content: (Line | DosingBlock)[]): DosingBlock[] {
  const blocks: DosingBlock[] = [];
  for (const block of content.map(convertLine)) {
    const previous = blocks.at(-1);
    if (isProse(block) && isProse(previous)) previous.text += `\n${block.text}`;
    else if (!isUncaptionedFigure(block) || !isUncaptionedFigure(previous)) blocks.push(block);
  }
  return blocks;
}

function convertLine(entry: Line | DosingBlock): DosingBlock {
  if (entry.kind !== 'line') return entry;
  return { kind: 'text', text: entry.text, ...(isHeading(entry) && { role: 'heading' }) };
}

function isHeading({ text, styles }: Line): boolean {
  if (styles.includes(TITLE_STYLE)) return true;
  const isEmphasised = styles.some((style) => EMPHASIS_STYLES.includes(style));
  return isEmphasised && text.length <= MAX_HEADING_LENGTH && !NON_HEADING.test(text);
}

function isProse(block?: DosingBlock): block is { kind: 'text'; text: string; role: undefined } {
  return block?.kind === 'text' && !block.role;
}

function isUncaptionedFigure(block?: DosingBlock): boolean {
  return block?.kind === 'omittedTable' && block.isFigure === true && block.caption === null;
}
