import type { ReactNode } from 'react';

import { useThisWeek } from '@/hooks/use-dated-records';
import { ThisWeekContent } from '@/ui/tracking/this-week-content';

export default function ThisWeekRoute(): ReactNode {
  const list = useThisWeek();
  return <ThisWeekContent list={list} />;
}
