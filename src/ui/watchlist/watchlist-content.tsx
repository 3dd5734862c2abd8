import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { replaceFilters } from '@/hooks/filter-store';
import { openNote } from '@/hooks/note-store';
import type { SavedFilters } from '@/hooks/use-saved-filters';
import type { Watchlist } from '@/hooks/use-watchlist';
import type { SavedFilter } from '@/models/user/saved-filter';
import { getStarredCopy, type WatchItem } from '@/models/user/watch-item';

import { AREAS } from '../areas';
import { Caption } from '../components/app-text';
import { IconButton, TextButton } from '../components/button';
import { ListScreen } from '../components/list-screen';
import { formatCount, joinDetails, shortenTitle } from '../formatting';
import { describeCopyDate, listLiveTags } from '../live/live-facts';
import { openLiveRecord, openMedicine } from '../navigation';
import { DeletableRow } from './deletable-row';
import { NotePreview } from './note-preview';

const SECTION_TITLES = { medicine: 'Medicines', device: 'Devices and recalls', trial: 'Trials' };

interface WatchlistContentProps {
  watchlist: Watchlist;
  savedFilters: SavedFilters;
  removedCount: number;
}

export function WatchlistContent({
  watchlist,
  savedFilters,
  removedCount,
}: WatchlistContentProps): ReactNode {
  const entries = watchlist.items &&
    savedFilters.items && [...sortBySection(watchlist.items), ...savedFilters.items];
  return (
    <ListScreen
      title="Watchlist"
      subtitle="Kept only on this phone"
      actions={<IconButton label="Recently removed" icon="removed" onPress={openRemovedEntries} />}
      listFooter={
        removedCount > 0 && (
          <TextButton
            label={`${formatCount(removedCount, 'item')} recently removed`}
            icon="next"
            onPress={openRemovedEntries}
          />
        )
      }
      list={{ ...(savedFilters.error ? savedFilters : watchlist), items: entries }}
      getKey={(entry) => entry.id}
      getSectionTitle={(entry) =>
        'screen' in entry ? 'Saved filters' : SECTION_TITLES[entry.targetType]
      }
      // The keys stop a recycled row from keeping the swipe position of a deleted one.
      renderItem={(entry) =>
        'screen' in entry ? (
          <DeletableRow
            key={entry.id}
            title={entry.name}
            subtitle={AREAS[entry.screen].title}
            onPress={() => openSavedFilter(entry)}
            onDelete={() => savedFilters.removeFilter(entry)}
          />
        ) : (
          <WatchItemRow
            key={entry.id}
            item={entry}
            onDelete={() => watchlist.removeItems([entry])}
          />
        )
      }
      emptyState={{ icon: 'star', message: 'Nothing saved yet — tap the star on any record.' }}
    />
  );
}

function WatchItemRow({ item, onDelete }: { item: WatchItem; onDelete: () => void }): ReactNode {
  const title = shortenTitle(item.name);
  const copy = getStarredCopy(item);
  return (
    <DeletableRow
      title={title}
      tags={copy ? listLiveTags(copy.record) : undefined}
      subtitle={joinDetails(item.description, copy && describeCopyDate(copy))}
      accessibilityHint="Edits the note"
      onPress={() => openNote(item)}
      onDelete={onDelete}
      trailing={
        <IconButton label={`Open ${title}`} icon="next" onPress={() => openWatchItem(item)} />
      }
    >
      {item.note === '' ? (
        <Caption color="brand">Add a note</Caption>
      ) : (
        <NotePreview note={item.note} />
      )}
    </DeletableRow>
  );
}

function sortBySection(items: WatchItem[]): WatchItem[] {
  return sortBy(items, (item) => Object.keys(SECTION_TITLES).indexOf(item.targetType));
}

function openWatchItem(item: WatchItem): void {
  if (item.targetType === 'medicine') openMedicine(item.targetId, item.region ?? undefined);
  else openLiveRecord(getStarredCopy(item)?.record ?? { type: item.targetType, id: item.targetId });
}

function openSavedFilter({ screen, params }: SavedFilter): void {
  replaceFilters(screen, params);
  router.push(`/${screen}`);
}

function openRemovedEntries(): void {
  router.push('/removed');
}
