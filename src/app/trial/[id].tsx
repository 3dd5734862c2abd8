import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLiveRecord } from '@/hooks/use-live-record';
import { LiveRecordContent } from '@/ui/live/live-record-content';

export default function TrialRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const liveRecord = useLiveRecord('trial', id);
  return <LiveRecordContent {...liveRecord} />;
}
