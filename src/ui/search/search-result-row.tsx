import type { ReactNode } from 'react';

import type { SearchResult } from '@/models/search/search-result';

import { ListRow } from '../components/list-row';
import type { EmptyStateProps } from '../components/empty-state';
import { MedicineRow } from '../medicine/medicine-row';
import { openCompany, openCondition, openTargetSearch } from './links';

export const NO_RESULT_FOUND: EmptyStateProps = {
  icon: 'search',
  message:
    'No medicine matches. Try a brand, an ingredient, a condition, a target, a company or an application number.',
};

const TOPIC_ROWS = {
  condition: {
    label: 'Condition',
    subtitle: 'Medicines whose label names it',
    open: openCondition,
  },
  target: {
    label: 'Target or biomarker',
    subtitle: 'Medicines whose label names it',
    open: openTargetSearch,
  },
  company: { label: 'Company', subtitle: 'Its medicines, newest first', open: openCompany },
};

export function SearchResultRow({
  result,
  onSearchChange,
}: {
  result: SearchResult;
  onSearchChange: (search: string) => void;
}): ReactNode {
  if (result.type === 'medicine') {
    return <MedicineRow medicine={result.medicine} titleRegion={result.titleRegion} />;
  }
  if (result.type === 'suggestion') {
    return (
      <ListRow
        title={`Did you mean ${result.name}?`}
        subtitle="Nothing matches what you typed."
        onPress={() => onSearchChange(result.name)}
      />
    );
  }
  const { label, subtitle, open } = TOPIC_ROWS[result.type];
  return (
    <ListRow
      title={result.name}
      tags={[{ label, tone: 'outline' }]}
      subtitle={subtitle}
      onPress={() => open(result.name)}
    />
  );
}
