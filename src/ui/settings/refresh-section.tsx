import type { ReactNode } from 'react';

import { useManualRefresh, useRefreshProgress } from '@/hooks/use-refresh';

import { Button } from '../components/button';
import { Card, Divider } from '../components/card';
import { Section } from '../components/section';
import { SwitchRow } from '../components/switch-row';
import { ReleaseStatus } from '../release/release-status';

interface RefreshSectionProps {
  isBackgroundRefreshEnabled: boolean;
  onBackgroundRefreshChange: (isEnabled: boolean) => void;
}

export function RefreshSection({
  isBackgroundRefreshEnabled,
  onBackgroundRefreshChange,
}: RefreshSectionProps): ReactNode {
  const refreshNow = useManualRefresh();
  const isRefreshing = useRefreshProgress() !== null;
  return (
    <Section title="Refresh">
      <Card>
        <ReleaseStatus />
        <Button
          label="Refresh now"
          icon="refresh"
          disabled={isRefreshing}
          onPress={() => void refreshNow()}
        />
        <Divider />
        <SwitchRow
          label="Daily background refresh"
          description="Runs when the phone allows it. The app also refreshes when you open it, at most once in 24 hours."
          value={isBackgroundRefreshEnabled}
          onChange={onBackgroundRefreshChange}
        />
      </Card>
    </Section>
  );
}
