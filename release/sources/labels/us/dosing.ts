import sortBy from 'lodash/sortBy';

import type { DosingBlock } from '@/models/label/label';

import { formatSection } from './section-text';
import { readTableMarkup, type MarkupTable } from './table-markup';

/** While the text is formatted, a table is its index between two object replacement characters. */
const PLACEHOLDER = /\ufffc(\d*)\ufffc/;
const OMITTED_TABLE: DosingBlock = { kind: 'omittedTable', caption: null };

/** A caption with no table in the rest of its subsection: the rows are run-on text or a picture. */
const UNMARKED_TABLE = /(?<=[.:)\]] |\n)Table \d+[.:] [A-Z][^\ufffc]*?(?=\n2\.\d|$)/g;

/** Null when `text` does not hold `runOnText`. The two differ in white space only. */
function replaceRunOnText(text: string, runOnText: string, replacement: string): string | null {
  const characters = runOnText.replace(/\s/g, '');
  const characterIndex = text.replaceAll(' ', '').indexOf(characters);
  if (characterIndex === -1) return null;
  const start = skipCharacters(text, 0, characterIndex);
  const end = skipCharacters(text, start, characters.length);
  return `${text.slice(0, start)} ${replacement} ${text.slice(end)}`;
}

/** The offset that lies `characterCount` characters after `start`, not counting spaces. */
function skipCharacters(text: string, start: number, characterCount: number): number {
  let offset = start;
  for (let remainingCount = characterCount; remainingCount > 0; offset++) {
    if (text[offset] !== ' ') remainingCount--;
  }
  return offset;
}

/** Longest table first, since a short table may be an excerpt of a long one. */
function insertPlaceholders(text: string, tables: MarkupTable[]): string | null {
  let result: string | null = text;
  for (const [index, { runOnText }] of sortBy(
    [...tables.entries()],
    ([, table]) => -table.runOnText.length,
  )) {
    const placeholder = `\ufffc${index}\ufffc`;
    if (result === null) break;
    // A table that is only a picture has no words by which to find its position.
    result = runOnText.trim()
      ? replaceRunOnText(result, runOnText, placeholder)
      : `${result} ${placeholder}`;
  }
  return result;
}

/** Section 2, with the run-on copy of each table replaced by the cells of its markup. */
export function readUsDosing(text: string, tableMarkups: string[]): DosingBlock[] {
  const tables = tableMarkups.map(readTableMarkup);
  const textWithPlaceholders = insertPlaceholders(text, tables);
  // A table that was not found is still somewhere in the text, so none of the text is safe to show.
  if (textWithPlaceholders === null) return [OMITTED_TABLE];

  return formatSection(textWithPlaceholders, 2)
    .replace(UNMARKED_TABLE, '\ufffc\ufffc')
    .split(PLACEHOLDER)
    .flatMap((part, index): DosingBlock[] => {
      const isTableIndex = index % 2 === 1;
      if (isTableIndex) return tables[Number.parseInt(part, 10)]?.blocks ?? [OMITTED_TABLE];
      return part.trim() ? [{ kind: 'text', text: part.trim() }] : [];
    });
}
