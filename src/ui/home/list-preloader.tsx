import { useRecordCount, useRecordPages } from '@/hooks/use-records';
import { useCellGeneRecords, useCriticalEntries } from '@/hooks/use-reference-lists';
import { useToday } from '@/hooks/use-today';
import { useWatchlist } from '@/hooks/use-watchlist';
import { DEFAULT_FILTERS } from '@/models/list-filters';
import {
  buildEuListQuery,
  buildUsListQuery,
  REGISTER_MISMATCH_QUERY,
} from '@/storage/release/record-queries';

/** Keeps what each tile opens in the query cache, so that its screen's first frame has content. */
export function ListPreloader(): null {
  const today = useToday();
  useRecordPages(buildUsListQuery(DEFAULT_FILTERS.us, today));
  useRecordPages(buildEuListQuery(DEFAULT_FILTERS.eu, today));
  useRecordCount(REGISTER_MISMATCH_QUERY);
  useWatchlist();
  useCriticalEntries(DEFAULT_FILTERS.critical.search);
  useCellGeneRecords(DEFAULT_FILTERS['cell-gene']);
  return null;
}
