import { and, sql, type Column, type SQL } from 'drizzle-orm';

import { splitSearchWords } from '@/models/search-text';

/** Undefined for a blank `search`. Text with no searchable character matches nothing. */
export function buildSearchCondition(searchColumn: Column, search: string): SQL | undefined {
  if (search.trim() === '') return undefined;
  const wordConditions = splitSearchWords(search).map(
    (word) => sql`instr(${searchColumn}, ${word}) > 0`,
  );
  return and(...wordConditions) ?? sql`false`;
}
