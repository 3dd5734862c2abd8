import { router } from 'expo-router';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';

import { replaceFilters } from '@/hooks/filter-store';
import type { ListState } from '@/hooks/list-state';
import { useUpcomingDates } from '@/hooks/use-dated-records';
import { useInstalledRelease } from '@/hooks/use-release-query';
import type { SavedFilters } from '@/hooks/use-saved-filters';
import { useToday } from '@/hooks/use-today';
import { attemptWrite } from '@/hooks/use-user-data';
import { useSeenWrite, type WatchedMedicine } from '@/hooks/use-watched-medicines';
import type { Watchlist } from '@/hooks/use-watchlist';
import { parseFilters } from '@/models/list-filters';
import type { SavedFilter } from '@/models/user/saved-filter';
import type { WatchItem } from '@/models/user/watch-item';

import { describeSavedFilter } from '../areas';
import { EVENT_SOURCES } from '../brief/event-sources';
import { TextButton } from '../components/button';
import { ListScreen } from '../components/list-screen';
import { formatCount } from '../formatting';
import { openRemovedEntries } from '../navigation';
import { SourceLine } from '../release/source-line';
import { openFilteredCondition } from '../search/links';
import { DeletableRow } from './deletable-row';
import { WatchItemRow } from './watch-item-row';
import { WatchedMedicineRow } from './watched-medicine-row';

const PRIVACY_TEXT = 'Your watchlist is kept only on this phone';
// Unseen events make a row about twice as tall.
const VISIBLE_CHANGED_ROW_COUNT = 4;

type Entry = WatchedMedicine | WatchItem | SavedFilter;

interface WatchlistContentProps {
  watchlist: Watchlist;
  medicines: ListState<WatchedMedicine>;
  savedFilters: SavedFilters;
  removedCount: number;
}

export function WatchlistContent({
  watchlist,
  medicines,
  savedFilters,
  removedCount,
}: WatchlistContentProps): ReactNode {
  const today = useToday();
  const hasSourceLine = Boolean(useInstalledRelease() && medicines.items?.length);
  const markSeen = useSeenWrite();
  const upcomingDates = useUpcomingDates();
  const upcomingDatesById = groupBy(upcomingDates.items, 'medicineId');
  const { device = [], trial = [] } = groupBy(watchlist.items, 'targetType');
  const entries = medicines.items &&
    savedFilters.items && [...medicines.items, ...device, ...trial, ...savedFilters.items];
  const changedMedicines = medicines.items?.filter(isChanged) ?? [];
  const failedList = [savedFilters, watchlist, medicines, upcomingDates].find(({ error }) => error);

  function markAllSeen(): void {
    const changedIds = changedMedicines.map(({ item }) => item.targetId);
    attemptWrite(() => markSeen(changedIds));
  }

  function renderEntry(entry: Entry): ReactNode {
    if ('screen' in entry) {
      return (
        <DeletableRow
          title={entry.name}
          subtitle={describeSavedFilter(entry)}
          onPress={() => openSavedFilter(entry)}
          onDelete={() => savedFilters.removeFilter(entry)}
        />
      );
    }
    if ('item' in entry) {
      return (
        <WatchedMedicineRow
          watched={entry}
          upcomingDates={upcomingDatesById[entry.item.targetId] ?? []}
          today={today}
          onDelete={() => watchlist.removeItems([entry.item])}
        />
      );
    }
    return <WatchItemRow item={entry} onDelete={() => watchlist.removeItems([entry])} />;
  }

  return (
    <ListScreen
      subtitle={hasSourceLine ? undefined : PRIVACY_TEXT}
      listFooter={
        removedCount > 0 && (
          <TextButton
            label={`${formatCount(removedCount, 'item')} recently removed`}
            icon="next"
            onPress={openRemovedEntries}
          />
        )
      }
      list={{ ...(failedList ?? watchlist), items: entries }}
      getKey={(entry) => ('item' in entry ? entry.item.id : entry.id)}
      getSectionTitle={getSectionTitle}
      renderSectionAccessory={(entry) =>
        isChanged(entry) && (
          <TextButton
            label="Mark all as seen"
            icon="selected"
            haptic="selection"
            onPress={markAllSeen}
          />
        )
      }
      renderItem={renderEntry}
      initialRowCount={
        changedMedicines.length >= VISIBLE_CHANGED_ROW_COUNT ? VISIBLE_CHANGED_ROW_COUNT : undefined
      }
      emptyState={{ icon: 'star', message: 'Nothing saved yet — tap the star on any record.' }}
    >
      {hasSourceLine && (
        <SourceLine
          {...EVENT_SOURCES}
          coverage={`${PRIVACY_TEXT}. A change stays marked until you open its medicine, or mark it as seen.`}
        />
      )}
    </ListScreen>
  );
}

function isChanged(entry: Entry): boolean {
  return 'item' in entry && entry.unseenEvents.length > 0;
}

function getSectionTitle(entry: Entry): string {
  if ('screen' in entry) return 'Saved filters';
  if ('item' in entry) return isChanged(entry) ? 'Changed since you looked' : 'Medicines';
  return entry.targetType === 'trial' ? 'Trials' : 'Devices and recalls';
}

function openSavedFilter({ screen, params }: SavedFilter): void {
  if (screen === 'condition') return openFilteredCondition(parseFilters(screen, params));
  replaceFilters(screen, params);
  router.push(`/${screen}`);
}
