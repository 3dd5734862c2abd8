import type { LiveQuery } from '@/models/live/live-query';
import { getListForNumber } from '@/models/live/search-term';

import { Button } from '../components/button';
import type { EmptyStateProps } from '../components/empty-state';
import { LIST_DESCRIPTIONS } from './list-descriptions';
import { openLiveSearch } from './open-search';

/** Offers the list to which a number belongs, or else the largest device list. */
export function getNoMatchState(query: LiveQuery): EmptyStateProps {
  const { list, term } = query;
  const isTrials = list === 'trials';
  const suggestedList = getListForNumber(term) ?? (isTrials || term === '' ? list : '510k');
  return {
    icon: isTrials ? 'trials' : 'devices',
    message: `No ${LIST_DESCRIPTIONS[list].coverage} match this search. ${getAdvice(query)}`,
    children: suggestedList !== list && (
      <Button
        tone="brand"
        label={`Search ${LIST_DESCRIPTIONS[suggestedList].label}`}
        onPress={() => openLiveSearch({ list: suggestedList, term })}
      />
    ),
  };
}

function getAdvice({ list, status, recallClass }: LiveQuery): string {
  if (status || recallClass) return `Try it without the ${status ? 'status' : 'class'} filter.`;
  if (list === 'trials') return 'ClinicalTrials.gov matches whole words only.';
  return list === 'recalls'
    ? 'Recalls cannot be searched by product code.'
    : 'Try fewer words, or another list.';
}
