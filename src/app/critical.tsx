import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useCriticalEntries } from '@/hooks/use-reference-lists';
import { CriticalContent } from '@/ui/reference/critical-content';

export default function CriticalRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('critical');
  const list = useCriticalEntries(filters.search);
  return <CriticalContent list={list} filters={filters} updateFilters={updateFilters} />;
}
