import countBy from 'lodash/countBy';

import type { DosingBlock } from '@/models/label/dosing';

/** Each text that `block` shows, with a row-spanning cell once. */
export function listBlockTexts(block: DosingBlock): string[] {
  if (block.kind === 'text') return [block.text];
  const cells = block.kind === 'table' ? block.rows.flat() : [];
  return [
    block.caption ?? '',
    ...cells.filter((cell) => !cell.continuesRowSpan).map((cell) => cell.text),
  ];
}

function countCharacters(texts: string[]): Record<string, number> {
  return countBy(
    texts
      .join(' ')
      .normalize('NFKD')
      .match(/[a-z\d]/gi),
  );
}

/**
 * Throws unless each letter and digit of `sourceTexts` is in `blocks` or in `unshownTexts`.
 * Characters are counted because the two extractions may divide words differently.
 */
export function checkCoverage(
  sourceTexts: string[],
  blocks: DosingBlock[],
  unshownTexts: string[],
): void {
  const counts = countCharacters([...blocks.flatMap(listBlockTexts), ...unshownTexts]);
  const lostCharacters = Object.entries(countCharacters(sourceTexts))
    .map(([character, count]) => character.repeat(Math.max(0, count - (counts[character] ?? 0))))
    .join('');
  if (lostCharacters !== '') {
    throw new Error(
      `Section 4.2 has ${lostCharacters.length} letters and digits that are in no prose, table or figure`,
    );
  }
}
