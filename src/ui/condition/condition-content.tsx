import type { UseQueryResult } from '@tanstack/react-query';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getListState } from '@/hooks/list-state';
import { useToday } from '@/hooks/use-today';
import { ACTION_DATE_SOURCE_IDS } from '@/models/data-source';
import {
  buildConditionView,
  type ConditionListing,
  type ConditionMedicine,
  type ConditionView,
} from '@/models/search/condition-listing';
import type { ConditionFilters } from '@/models/search/condition-use';
import type { UpcomingDate } from '@/models/upcoming-dates';

import { Caption } from '../components/app-text';
import { Button, TextButton } from '../components/button';
import { LongTitle } from '../components/screen';
import { Column } from '../components/stacks';
import { formatCount, formatNumber } from '../formatting';
import { openLiveSearch } from '../live/open-search';
import { ReleaseListScreen } from '../release/release-list-screen';
import { openCondition } from '../search/links';
import { spacing } from '../tokens';
import { getUpcomingKey, UpcomingRow } from '../tracking/upcoming-row';
import { SavedFiltersControl } from '../watchlist/filter-buttons';
import { ConditionChips } from './condition-chips';
import { ConditionRow } from './condition-row';

const COVERAGE =
  'Authorised medicines whose label is for this condition or a narrower one, by the date of the medicine’s own authorisation. The filters must all hold within one indication, and a row shows the badges that its indications share. A medicine or a presentation whose label is not held cannot be listed, and neither can US generics or national EU authorisations.';

// Badges make the rows tall.
const VISIBLE_ROW_COUNT = 5;

type Entry = { key: string; sectionTitle: string } & (
  { medicine: ConditionMedicine } | { upcomingDate: UpcomingDate }
);

interface ConditionContentProps {
  query: UseQueryResult<ConditionListing | null>;
  filters: ConditionFilters;
  onFiltersChange: (filters: ConditionFilters) => void;
}

export function ConditionContent({
  query,
  filters,
  onFiltersChange,
}: ConditionContentProps): ReactNode {
  const today = useToday();
  const name = query.data?.name ?? filters.name;
  const view = query.data && buildConditionView(query.data, filters);
  const isFiltered = filters.includesChildren || (filters.region ?? filters.biomarker) !== null;
  return (
    <ReleaseListScreen
      title={name}
      coverage={COVERAGE}
      sourceIds={['eu-labels', 'us-labels']}
      supportingSourceIds={['ema-medicines', 'drugs-fda', ...ACTION_DATE_SOURCE_IDS]}
      actions={
        <SavedFiltersControl screen="condition" filters={filters} onApply={onFiltersChange} />
      }
      list={getListState(query, view === null ? [] : view && listEntries(view))}
      getKey={(entry) => entry.key}
      getSectionTitle={(entry) => entry.sectionTitle}
      renderItem={(entry) =>
        'medicine' in entry ? (
          <ConditionRow medicine={entry.medicine} conditionName={name} />
        ) : (
          <UpcomingRow item={entry.upcomingDate} today={today} />
        )
      }
      initialRowCount={VISIBLE_ROW_COUNT}
      emptyState={{
        icon: 'search',
        message:
          view && isFiltered
            ? 'No label held here states all of these in one indication. Remove a filter.'
            : 'No authorised medicine’s label held here names this condition. Search for a broader one on Home.',
      }}
      listFooter={
        <Column gap="xs" style={styles.footer}>
          <Button
            tone="brand"
            icon="trials"
            label="Late-stage trials"
            onPress={() => openLiveSearch({ list: 'trials', term: name, status: null })}
          />
          {query.data?.broaderNames.map((broaderName) => (
            <TextButton
              key={broaderName}
              icon="next"
              label={`Broader: ${broaderName}`}
              onPress={() => openCondition(broaderName)}
            />
          ))}
        </Column>
      }
    >
      <LongTitle title={name} headerButtonCount={2} />
      <ConditionChips
        filters={filters}
        biomarkerChoices={view?.biomarkerChoices ?? []}
        onChange={onFiltersChange}
      />
      {view && <Caption>{describeCounts(view)}</Caption>}
    </ReleaseListScreen>
  );
}

function listEntries({ medicines, contextMedicines, upcomingDates }: ConditionView): Entry[] {
  return [
    ...medicines.map((medicine) => ({ key: medicine.id, sectionTitle: '', medicine })),
    ...upcomingDates.map((upcomingDate) => ({
      key: getUpcomingKey(upcomingDate),
      sectionTitle: 'Recommended or due',
      upcomingDate,
    })),
    ...contextMedicines.map((medicine) => ({
      key: medicine.id,
      sectionTitle: 'Named only as context',
      medicine,
    })),
  ];
}

function describeCounts(view: ConditionView): string {
  const { medicines, totalCount, undeterminedCount, missingLabelCount } = view;
  return compact([
    medicines.length < totalCount && `${formatNumber(medicines.length)} of`,
    `${formatCount(totalCount, 'medicine')} whose label is for it, newest first.`,
    undeterminedCount > 0 &&
      `For ${formatNumber(undeterminedCount)} more, the filters could not be checked.`,
    'Not a recommendation.',
    missingLabelCount > 0 &&
      `${formatCount(missingLabelCount, 'label is', 'labels are')} not held.`,
  ]).join(' ');
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.sm } });
