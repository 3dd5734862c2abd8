import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LiveRecord } from '@/models/live/live-record';
import type { RecordCopy } from '@/models/live/record-copy';
import { useServices } from '@/providers/services-context';
import { fetchAndCacheRecord, findStoredCopy } from '@/services/cached-live-search';

import { queryKeys } from './query-keys';

export interface LiveRecordState {
  type: LiveRecord['type'];
  query: UseQueryResult<RecordCopy | null>;
  /** Asks the provider. Its data is null when the provider no longer lists the record. */
  update: UseMutationResult<RecordCopy | null, Error, void>;
}

/** A record that is stored on the phone opens without a request. */
export function useLiveRecord(type: LiveRecord['type'], id: string): LiveRecordState {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.live.record(id);
  const fetchCopy = (): Promise<RecordCopy | null> => fetchAndCacheRecord(services, { type, id });

  const query = useQuery({
    queryKey,
    queryFn: async () => (await findStoredCopy(services, id)) ?? fetchCopy(),
    // No in-memory copy is kept, because any search may update the stored record.
    gcTime: 0,
  });
  const update = useMutation({
    mutationFn: fetchCopy,
    async onSuccess(copy) {
      if (copy) queryClient.setQueryData(queryKey, copy);
      await queryClient.invalidateQueries({ queryKey: queryKeys.user.watchItems });
    },
  });
  return { type, query, update };
}
