import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useEuList } from '@/hooks/use-regional-list';
import { EuListContent } from '@/ui/tracking/eu-list-content';

export default function EuListRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('eu');
  const list = useEuList(filters);
  return <EuListContent list={list} filters={filters} updateFilters={updateFilters} />;
}
