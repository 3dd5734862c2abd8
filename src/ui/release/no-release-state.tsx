import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/use-connection';
import { useManualRefresh, useRefreshProgress } from '@/hooks/use-refresh';
import { useSettings } from '@/hooks/use-settings';

import { Caption, Heading } from '../components/app-text';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { RefreshProgressView } from './refresh-progress-view';

export function NoReleaseState(): ReactNode {
  const progress = useRefreshProgress();
  const refreshNow = useManualRefresh();
  const isOffline = useIsOffline();
  const { refreshFailure, lastRefreshAt } = useSettings().data ?? {};

  if (progress) {
    return (
      <Card gap="sm">
        <Heading>Getting the medicines data</Heading>
        <RefreshProgressView progress={progress} />
      </Card>
    );
  }
  return (
    <Card gap="sm">
      <Heading>No medicines data on this phone</Heading>
      {/* An app update or a damaged file, not the user, removed the earlier data. */}
      {Boolean(lastRefreshAt) && (
        <Caption>Twindocket needs to download it again. Your watchlist and notes are safe.</Caption>
      )}
      <Caption>
        {isOffline
          ? 'You are offline. It will download when you connect.'
          : (refreshFailure ?? 'Download it once, and it is readable offline.')}
      </Caption>
      <Button label="Download data" onPress={() => void refreshNow()} />
    </Card>
  );
}
