import type { ReactNode } from 'react';

import { openNote } from '@/hooks/note-store';
import { getStarredCopy, type WatchItem } from '@/models/user/watch-item';

import { Caption } from '../components/app-text';
import { IconButton } from '../components/button';
import type { ListRowProps } from '../components/list-row';
import { joinDetails, shortenTitle } from '../formatting';
import { describeCopyDate, listLiveTags } from '../live/live-facts';
import { openLiveRecord, openMedicine } from '../navigation';
import { DeletableRow } from './deletable-row';
import { NotePreview } from './note-preview';

interface WatchItemRowProps extends Partial<
  Pick<ListRowProps, 'tags' | 'use' | 'subtitle' | 'children'>
> {
  item: WatchItem;
  /** Defaults to opening the starred record. */
  onOpen?: () => void;
  onDelete: () => void;
}

/** Shows what the star itself holds, unless `rowProps` has more. `children` precede the note. */
export function WatchItemRow({
  item,
  onOpen,
  children,
  ...rowProps
}: WatchItemRowProps): ReactNode {
  const title = shortenTitle(item.name);
  const copy = getStarredCopy(item);
  return (
    <DeletableRow
      title={title}
      tags={copy ? listLiveTags(copy.record) : undefined}
      subtitle={joinDetails(item.description, copy && describeCopyDate(copy))}
      accessibilityHint="Edits the note"
      onPress={() => openNote(item)}
      trailing={
        <IconButton
          label={`Open ${title}`}
          icon="next"
          onPress={onOpen ?? (() => openWatchItem(item))}
        />
      }
      {...rowProps}
    >
      {children}
      {item.note === '' ? (
        <Caption color="brand">Add a note</Caption>
      ) : (
        <NotePreview note={item.note} />
      )}
    </DeletableRow>
  );
}

function openWatchItem(item: WatchItem): void {
  if (item.targetType === 'medicine') openMedicine(item.targetId, item.region ?? undefined);
  else openLiveRecord(getStarredCopy(item)?.record ?? { type: item.targetType, id: item.targetId });
}
