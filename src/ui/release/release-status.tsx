import type { ReactNode } from 'react';

import { useRefreshProgress } from '@/hooks/use-refresh';
import { useInstalledRelease } from '@/hooks/use-release-query';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { getIntegrityState, type IntegrityState } from '@/models/refresh-schedule';

import { Caption } from '../components/app-text';
import { Column, Row } from '../components/stacks';
import { formatShortTimestamp, joinDetails } from '../formatting';
import { Icon, type IconName } from '../icons';
import type { ColorName } from '../tokens';
import { RefreshProgressView } from './refresh-progress-view';

const INTEGRITY_ICONS: Record<IntegrityState, { name: IconName; color: ColorName }> = {
  verified: { name: 'verified', color: 'success' },
  failed: { name: 'warning', color: 'danger' },
  pending: { name: 'pending', color: 'secondary' },
};

/** The release's version and integrity state, and the outcome of the last refresh. */
export function ReleaseStatus({ showsProgress = true }: { showsProgress?: boolean }): ReactNode {
  const release = useInstalledRelease();
  const settings = useSettings().data;
  const progress = useRefreshProgress();
  const today = useToday();
  if (release === undefined || !settings) return null;

  const integrityState = getIntegrityState(release, settings);
  const { lastRefreshAt, refreshFailure } = settings;
  const refreshText = lastRefreshAt
    ? `refreshed ${formatShortTimestamp(lastRefreshAt, today)}`
    : 'no refresh yet';
  return (
    <Column gap="xs" role="status" aria-label="Data status">
      <Row gap="xs">
        <Icon {...INTEGRITY_ICONS[integrityState]} size="small" />
        <Caption>
          {joinDetails(
            release ? `Release ${release.version}` : 'No release',
            integrityState,
            !progress && refreshText,
          )}
        </Caption>
      </Row>
      {progress && showsProgress && <RefreshProgressView progress={progress} />}
      {release && refreshFailure !== null && !progress && (
        <Caption color="danger">{`${refreshFailure} The data already on this phone is still shown.`}</Caption>
      )}
    </Column>
  );
}
