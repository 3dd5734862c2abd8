import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import { getFileByteCount } from '@/storage/release/release-file';

import { queryKeys } from './query-keys';
import { showToast } from './toast-store';

export function useCache(): { byteCount: number | undefined; clearCache: () => Promise<void> } {
  const { releaseStore, cacheStore, refreshService } = useServices();
  const queryClient = useQueryClient();
  const sizeQuery = useQuery({
    queryKey: queryKeys.user.cacheSize,
    queryFn: async () =>
      (await releaseStore.runExclusive(getFileByteCount)) +
      (await cacheStore.runExclusive(getFileByteCount)),
    // Live searches grow the cache without invalidating this query.
    staleTime: 0,
  });

  async function clearCache(): Promise<void> {
    const isCleared = await refreshService.clearCache();
    queryClient.removeQueries({ queryKey: queryKeys.live.root });
    if (isCleared) showToast({ message: 'Cache cleared. Your watchlist is kept.' });
  }

  return { byteCount: sizeQuery.data, clearCache };
}
