import moment from 'moment';
import type { ReactNode } from 'react';

import type { ListState } from '@/hooks/list-state';
import { useInstalledRelease } from '@/hooks/use-release-query';
import type { CalendarDate } from '@/models/calendar-date';
import type { SearchResult } from '@/models/search/search-result';

import { WeekCard } from '../brief/week-card';
import { Deferred } from '../components/deferred';
import { ListScreen } from '../components/list-screen';
import { ScreenTitle } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Column } from '../components/stacks';
import { CompanyPreloader, ConditionPreloader, MedicinePreloader } from '../preloaders';
import { NoReleaseState } from '../release/no-release-state';
import { DataAgeBanner } from '../release/release-banners';
import { ReleaseStatus } from '../release/release-status';
import { NO_RESULT_FOUND, SearchResultRow } from '../search/search-result-row';
import { WatchlistChanges } from '../watchlist/watchlist-changes';
import { AreaPreloader } from './area-preloader';
import { AreaTiles } from './area-tiles';

// A search this narrow has probably found what the user will open.
const MAX_PRELOADING_RESULT_COUNT = 3;

interface HomeContentProps {
  today: CalendarDate;
  search: string;
  onSearchChange: (search: string) => void;
  results: ListState<SearchResult>;
}

export function HomeContent({
  today,
  search,
  onSearchChange,
  results,
}: HomeContentProps): ReactNode {
  const release = useInstalledRelease();
  const isSearching = search.trim() !== '' && release !== null;
  const likelyMedicine =
    results.items &&
    results.items.length <= MAX_PRELOADING_RESULT_COUNT &&
    results.items.find(({ type }) => type === 'medicine');
  const firstResult = results.items?.[0];
  const firstCompany = results.items?.find(({ type }) => type === 'company');
  return (
    <ListScreen
      list={isSearching ? results : { items: [], error: null, retry: results.retry }}
      getKey={({ type, id, name }) => `${type} ${id} ${name}`}
      renderItem={(result) => <SearchResultRow result={result} onSearchChange={onSearchChange} />}
      emptyState={isSearching ? NO_RESULT_FOUND : null}
    >
      <ScreenTitle overline={moment.utc(today).format('dddd D MMMM')} title="Twindocket" />
      <SearchField
        label="Medicine, condition, target or company"
        value={search}
        onChange={onSearchChange}
      />
      <DataAgeBanner />
      {release && (
        <Deferred>
          <AreaPreloader />
          {likelyMedicine && <MedicinePreloader id={likelyMedicine.id} />}
          {firstResult?.type === 'condition' && <ConditionPreloader name={firstResult.name} />}
          {firstCompany && <CompanyPreloader name={firstCompany.name} />}
        </Deferred>
      )}
      {!isSearching && (
        <Column>
          {release === null && <NoReleaseState />}
          {release && <WeekCard release={release} />}
          {release && <WatchlistChanges />}
          <AreaTiles />
          <ReleaseStatus showsProgress={release !== null} />
        </Column>
      )}
    </ListScreen>
  );
}
