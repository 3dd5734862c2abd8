import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBrief } from '@/hooks/use-brief';
import { calendarDateSchema } from '@/models/calendar-date';
import { BriefContent } from '@/ui/brief/brief-content';

export default function ThisWeekRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const brief = useBrief(calendarDateSchema.safeParse(date).data);
  return <BriefContent brief={brief} />;
}
