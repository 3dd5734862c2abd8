import { parseSearchQuery } from '@/models/search/search-query';
import { mergeMatches, type MedicineMatch, type SearchResult } from '@/models/search/search-result';

import type { Database, Page } from '../../database';
import { listMedicineMatches } from './medicine-search';
import { listSuggestions } from './suggestions';
import { listTopicMatches } from './topic-search';

export function searchMedicines(
  database: Database,
  search: string,
  page: Page,
): Promise<MedicineMatch[]> {
  return listMedicineMatches(database, parseSearchQuery(search), page);
}

/** `page` counts medicines. The first page also holds the topics, or else the suggestions. */
export async function searchRelease(
  database: Database,
  search: string,
  page: Page,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(search);
  if (page.offset > 0) return listMedicineMatches(database, query, page);
  const [medicines, topics] = await Promise.all([
    listMedicineMatches(database, query, page),
    listTopicMatches(database, search),
  ]);
  const results = mergeMatches(medicines, topics, query);
  return results.length > 0 ? results : listSuggestions(database, query);
}
