import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { LiveListState } from '@/hooks/use-live-list';
import { useToday } from '@/hooks/use-today';
import { formatDate, type CalendarDate } from '@/models/calendar-date';
import { getProviderName } from '@/models/live/live-query';

import { Banner } from '../components/banner';
import { Fact } from '../components/fact';
import { ProvenanceLine } from '../components/provenance-line';
import { Column, Row } from '../components/stacks';
import { formatCount, formatShortDate, joinDetails } from '../formatting';
import { useColors } from '../theme';
import { LIST_DESCRIPTIONS } from './list-descriptions';

interface LiveProvenanceProps {
  list: LiveListState;
  /** The distinct dates of the rows' copies. */
  copyDates: (CalendarDate | null)[];
}

export function LiveProvenance({ list, copyDates }: LiveProvenanceProps): ReactNode {
  const today = useToday();
  const colors = useColors();
  const { query, origin, totalCount, isSearching, staleFeedDate } = list;
  const { coverage, order } = LIST_DESCRIPTIONS[query.list];
  const providerName = getProviderName(query.list);
  const resultCount =
    totalCount !== null && formatCount(totalCount, origin === 'cache' ? 'cached result' : 'result');
  const source = compact([
    providerName,
    formatDateSpan(copyDates, (date) => formatShortDate(date, today)),
  ]).join(', ');
  return (
    <Row>
      <Column fill>
        <ProvenanceLine
          summary={joinDetails(resultCount, isSearching ? 'Searching…' : source)}
          warning={staleFeedDate && 'Source may be late'}
        >
          {staleFeedDate !== null && (
            <Banner
              message={`The newest record that ${providerName} sent is from ${formatDate(staleFeedDate)}, which is unusually old. Recent ${coverage} may be missing, so do not rely on this list alone.`}
            />
          )}
          <Fact name="Source" value={`${providerName}: ${coverage}, ${order}`} />
          <Fact name="Data as of" value={formatDateSpan(copyDates, formatDate)} />
          <Fact
            name="Privacy"
            value={`What you type here is sent to ${providerName}. Your watchlist and notes are not.`}
          />
        </ProvenanceLine>
      </Column>
      {isSearching && list.items && (
        <ActivityIndicator aria-label="Searching" color={colors.brand} />
      )}
    </Row>
  );
}

function formatDateSpan(
  dates: (CalendarDate | null)[],
  format: (date: CalendarDate) => string,
): string {
  const sortedDates = compact(dates).sort();
  return uniq(compact([sortedDates[0], sortedDates.at(-1)]))
    .map((date) => format(date))
    .join(' to ');
}
