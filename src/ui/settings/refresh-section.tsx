import type { ReactNode } from 'react';

import { useManualRefresh, useRefreshProgress } from '@/hooks/use-refresh';

import { AppText, Caption } from '../components/app-text';
import { Button } from '../components/button';
import { Card, Divider } from '../components/card';
import { Segments } from '../components/chip';
import { Section } from '../components/section';
import { Column } from '../components/stacks';
import { ReleaseStatus } from '../release/release-status';

const BACKGROUND_REFRESH_LABEL = 'Daily background refresh';
const ON_OFF_OPTIONS = [
  { label: 'On', value: true },
  { label: 'Off', value: false },
];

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
        <Column gap="xxs">
          <AppText variant="control">{BACKGROUND_REFRESH_LABEL}</AppText>
          <Caption>
            Runs when the phone allows it. The app also refreshes when you open it, at most once in
            24 hours.
          </Caption>
        </Column>
        <Segments
          label={BACKGROUND_REFRESH_LABEL}
          options={ON_OFF_OPTIONS}
          value={isBackgroundRefreshEnabled}
          onChange={onBackgroundRefreshChange}
        />
      </Card>
    </Section>
  );
}
