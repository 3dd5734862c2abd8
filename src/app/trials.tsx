import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useLiveList } from '@/hooks/use-live-list';
import { TrialsContent } from '@/ui/live/trials-content';

export default function TrialsRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('trials');
  const list = useLiveList({ list: 'trials', term: filters.search, status: filters.status });
  return <TrialsContent list={list} filters={filters} updateFilters={updateFilters} />;
}
