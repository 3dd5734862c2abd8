import type { ReactNode } from 'react';

import { useUpcomingDates } from '@/hooks/use-dated-records';
import { useToday } from '@/hooks/use-today';
import { UpcomingContent } from '@/ui/tracking/upcoming-content';

export default function UpcomingRoute(): ReactNode {
  const list = useUpcomingDates();
  const today = useToday();
  return <UpcomingContent list={list} today={today} />;
}
