import { useState, type ReactNode } from 'react';

import type { RemovedEntries } from '@/hooks/use-removed-entries';
import { formatDate } from '@/models/calendar-date';
import { getExpiryDate, RETENTION_DAYS, type RemovedEntry } from '@/models/user/removed-entry';

import { describeSavedFilter } from '../areas';
import { AppText, Caption } from '../components/app-text';
import { Button, IconButton } from '../components/button';
import { ListRow } from '../components/list-row';
import { ListScreen } from '../components/list-screen';
import { Sheet } from '../components/sheet';
import { formatCount, joinDetails, shortenTitle } from '../formatting';
import { NotePreview } from './note-preview';

export function RemovedContent({ removedEntries }: { removedEntries: RemovedEntries }): ReactNode {
  const { items = [], restoreEntry, eraseEntries } = removedEntries;
  const [selectedEntry, setSelectedEntry] = useState<RemovedEntry | null>(null);
  const [entriesToErase, setEntriesToErase] = useState<RemovedEntry[] | null>(null);
  return (
    <>
      <ListScreen
        title="Recently removed"
        subtitle={
          items.length > 0
            ? `Kept for ${RETENTION_DAYS} days. Tap one to restore or erase it.`
            : undefined
        }
        actions={
          items.length > 0 && (
            <IconButton
              label="Erase all"
              icon="delete"
              color="danger"
              onPress={() => setEntriesToErase(items)}
            />
          )
        }
        list={removedEntries}
        getKey={(entry) => String(entry.id)}
        renderItem={(entry) => (
          <ListRow
            title={shortenTitle(entry.content.name)}
            subtitle={describeEntry(entry)}
            onPress={() => setSelectedEntry(entry)}
          >
            <NotePreview note={getNote(entry)} />
          </ListRow>
        )}
        emptyState={{
          icon: 'delete',
          message: `Nothing to restore. Stars, notes and saved filters that you remove stay here for ${RETENTION_DAYS} days.`,
        }}
      />
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          onRestore={() => restoreEntry(selectedEntry)}
          onErase={() => eraseEntries([selectedEntry])}
          onClose={() => setSelectedEntry(null)}
        />
      )}
      {entriesToErase && (
        <Sheet
          title={`Erase ${formatCount(entriesToErase.length, 'item')}?`}
          onClose={() => setEntriesToErase(null)}
        >
          <EraseConfirmation
            onConfirm={() => {
              setEntriesToErase(null);
              eraseEntries(entriesToErase);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

interface EntrySheetProps {
  entry: RemovedEntry;
  onRestore: () => void;
  onErase: () => void;
  onClose: () => void;
}

function EntrySheet({ entry, onRestore, onErase, onClose }: EntrySheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const note = getNote(entry);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={isConfirming ? 'Erase this item?' : 'Restore this item?'} onClose={onClose}>
      <AppText variant="headline">{shortenTitle(entry.content.name)}</AppText>
      <Caption>{describeEntry(entry)}</Caption>
      {note !== '' && <AppText selectable>{note}</AppText>}
      {isConfirming ? (
        <EraseConfirmation onConfirm={() => closeAndRun(onErase)} />
      ) : (
        <>
          <Button label="Restore" onPress={() => closeAndRun(onRestore)} />
          <Button tone="danger" label="Erase now" onPress={() => setIsConfirming(true)} />
        </>
      )}
    </Sheet>
  );
}

function EraseConfirmation({ onConfirm }: { onConfirm: () => void }): ReactNode {
  return (
    <>
      <AppText>This cannot be undone.</AppText>
      <Button tone="danger" label="Erase for good" onPress={onConfirm} />
    </>
  );
}

function describeEntry(entry: RemovedEntry): string {
  const expiry = `kept until ${formatDate(getExpiryDate(entry))}`;
  if (entry.kind === 'savedFilter')
    return joinDetails('Saved filter', describeSavedFilter(entry.content), expiry);
  return joinDetails(entry.kind === 'note' ? 'Earlier note' : 'Star', expiry);
}

function getNote(entry: RemovedEntry): string {
  return entry.kind === 'savedFilter' ? '' : entry.content.note;
}
