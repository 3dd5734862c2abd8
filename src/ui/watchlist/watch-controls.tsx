import type { ReactNode } from 'react';

import { openNote } from '@/hooks/note-store';
import { useRemovedEntries } from '@/hooks/use-removed-entries';
import { useMarkSeenOnce } from '@/hooks/use-watched-medicines';
import { useWatchlist } from '@/hooks/use-watchlist';
import { findRemovedItems } from '@/models/user/removed-entry';
import { hasSameTarget, type WatchTarget } from '@/models/user/watch-item';

import { AppText, Caption } from '../components/app-text';
import { IconButton } from '../components/button';
import { Card } from '../components/card';
import { Touchable } from '../components/touchable';

/** The note and star buttons of a record's top bar. A starred medicine's events count as seen here. */
export function WatchActions({ target }: { target: WatchTarget }): ReactNode {
  const { items, addTarget, removeItems } = useWatchlist();
  const removedEntries = useRemovedEntries().items ?? [];
  const targetItems = items?.filter((candidate) => hasSameTarget(candidate, target)) ?? [];
  const [item] = targetItems;
  useMarkSeenOnce(item?.targetType === 'medicine' ? item.targetId : null);
  if (!items) return null;
  // Saving a note stars the record again, so the editor starts from the note that would return.
  const [removedEntry] = findRemovedItems(removedEntries, target);
  return (
    <>
      <IconButton
        label={item?.note ? 'Edit note' : 'Add a note'}
        icon="edit"
        onPress={() => openNote(item ?? { ...removedEntry?.content, ...target })}
      />
      <IconButton
        label={item ? 'Remove from watchlist' : 'Add to watchlist'}
        icon={item ? 'starred' : 'star'}
        haptic="selection"
        onPress={() => (item ? removeItems(targetItems) : addTarget(target))}
      />
    </>
  );
}

export function WatchNotes({ target }: { target: WatchTarget }): ReactNode {
  const { items = [] } = useWatchlist();
  return items
    .filter((item) => hasSameTarget(item, target) && item.note !== '')
    .map((item) => (
      <Touchable key={item.id} onPress={() => openNote(item)}>
        <Card tone="brand" gap="xxs">
          <Caption variant="strongCaption" color="brandStrong">
            Your note
          </Caption>
          <AppText>{item.note}</AppText>
        </Card>
      </Touchable>
    ));
}
