import compact from 'lodash/compact';

import type { DosingBlock } from '@/models/label/dosing';

/** The words of `block`, with one line for each paragraph, caption and table row. */
export function listBlockLines(block: DosingBlock): string[] {
  if (block.kind === 'text') return block.text.split('\n');
  const rows = block.kind === 'table' ? block.rows : [];
  const rowTexts = rows.map((row) => row.map(({ text }) => text.replaceAll('\n', ' ')).join(' | '));
  return compact([block.caption, ...rowTexts]);
}
