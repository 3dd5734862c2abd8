import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useTargetSearch } from '@/hooks/use-target-search';
import { TargetSearchContent } from '@/ui/targets/target-search-content';

export default function TargetsRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('targets');
  const list = useTargetSearch(filters.search);
  return <TargetSearchContent list={list} filters={filters} updateFilters={updateFilters} />;
}
