import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useLiveList } from '@/hooks/use-live-list';
import { DevicesContent } from '@/ui/live/devices-content';

export default function DevicesRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('devices');
  const list = useLiveList({
    list: filters.list,
    term: filters.search,
    recallClass: filters.list === 'recalls' ? filters.recallClass : null,
  });
  return <DevicesContent list={list} filters={filters} updateFilters={updateFilters} />;
}
