import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLiveRecord } from '@/hooks/use-live-record';
import { LiveRecordContent } from '@/ui/live/live-record-content';

export default function RecallRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const liveRecord = useLiveRecord('recall', id);
  return <LiveRecordContent {...liveRecord} />;
}
