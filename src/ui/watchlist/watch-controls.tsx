import { useState, type ReactNode } from 'react';

import { useWatchlist } from '@/hooks/use-watchlist';
import { hasSameTarget, type WatchItem, type WatchTarget } from '@/models/user/watch-item';

import { AppText, Caption } from '../components/app-text';
import { IconButton } from '../components/button';
import { Card } from '../components/card';
import { Touchable } from '../components/touchable';
import { NoteSheet } from './note-sheet';

function useTargetItems(target: WatchTarget): WatchItem[] {
  return (useWatchlist().items ?? []).filter((item) => hasSameTarget(item, target));
}

/** The note and star buttons of a record's top bar. */
export function WatchActions({ target }: { target: WatchTarget }): ReactNode {
  const { items: allItems, addTarget, removeItems } = useWatchlist();
  const items = useTargetItems(target);
  const [isEditing, setIsEditing] = useState(false);
  if (!allItems) return null;
  const [item] = items;
  return (
    <>
      <IconButton
        isRaised
        label={item?.note ? 'Edit note' : 'Add a note'}
        icon="edit"
        onPress={() => setIsEditing(true)}
      />
      <IconButton
        isRaised
        label={item ? 'Remove from watchlist' : 'Add to watchlist'}
        icon={item ? 'starred' : 'star'}
        color={item ? 'brand' : 'text'}
        onPress={() => (item ? removeItems(items) : addTarget(target))}
      />
      {isEditing && <NoteSheet subject={item ?? target} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function WatchNotes({ target }: { target: WatchTarget }): ReactNode {
  const notedItems = useTargetItems(target).filter((item) => item.note !== '');
  const [editedItem, setEditedItem] = useState<WatchItem | null>(null);
  return (
    <>
      {notedItems.map((item) => (
        <Touchable key={item.id} onPress={() => setEditedItem(item)}>
          <Card tone="brand" gap="xxs">
            <Caption variant="strongCaption" color="brandStrong">
              Your note
            </Caption>
            <AppText>{item.note}</AppText>
          </Card>
        </Touchable>
      ))}
      {editedItem && <NoteSheet subject={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
