import type { ReactNode } from 'react';

import { useWatchlist } from '@/hooks/use-watchlist';
import {
  MAX_NOTE_LENGTH,
  noteSchema,
  type WatchItem,
  type WatchTarget,
} from '@/models/user/watch-item';

import { Caption } from '../components/app-text';
import { TextFormSheet } from '../components/text-form-sheet';

interface NoteSheetProps {
  subject: WatchItem | WatchTarget;
  onClose: () => void;
}

export function NoteSheet({ subject, onClose }: NoteSheetProps): ReactNode {
  const { saveNote } = useWatchlist();
  return (
    <TextFormSheet
      title="Your note"
      field={{ label: 'Note', characterLimit: MAX_NOTE_LENGTH, multiline: true, autoFocus: true }}
      initialText={'note' in subject ? subject.note : ''}
      schema={noteSchema}
      submitLabel="Save note"
      onSave={(note) => saveNote(subject, note)}
      onClose={onClose}
    >
      <Caption>{subject.name}</Caption>
    </TextFormSheet>
  );
}
