import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LiveRecord } from '@/models/live/live-record';
import { useServices } from '@/providers/services-context';
import { findLiveRecord, type FoundLiveRecord } from '@/services/cached-live-search';

import { queryKeys } from './query-keys';

export function useLiveRecord(
  type: LiveRecord['type'],
  id: string,
): UseQueryResult<FoundLiveRecord | null> {
  const services = useServices();
  // No in-memory copy is kept, because any search may update the stored record.
  return useQuery({
    queryKey: queryKeys.live.record(id),
    queryFn: () => findLiveRecord(services, type, id),
    gcTime: 0,
  });
}
