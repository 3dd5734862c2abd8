import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useUsList } from '@/hooks/use-regional-list';
import { UsListContent } from '@/ui/tracking/us-list-content';

export default function UsListRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('us');
  const list = useUsList(filters);
  return <UsListContent list={list} filters={filters} updateFilters={updateFilters} />;
}
