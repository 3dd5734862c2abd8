import type { ReactNode } from 'react';

import { useFilters } from '@/hooks/filter-store';
import { useCellGeneRecords } from '@/hooks/use-reference-lists';
import { CellGeneContent } from '@/ui/reference/cell-gene-content';

export default function CellGeneRoute(): ReactNode {
  const { filters, updateFilters } = useFilters('cell-gene');
  const list = useCellGeneRecords(filters);
  return <CellGeneContent list={list} filters={filters} updateFilters={updateFilters} />;
}
