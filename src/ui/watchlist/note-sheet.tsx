import type { ReactNode } from 'react';

import { closeNote, useNoteStore } from '@/hooks/note-store';
import { useWatchlist } from '@/hooks/use-watchlist';
import { MAX_NOTE_LENGTH, noteSchema } from '@/models/user/watch-item';

import { Caption } from '../components/app-text';
import { TextFormSheet } from '../components/text-form-sheet';
import { shortenTitle } from '../formatting';

export function NoteSheet(): ReactNode {
  const { saveNote } = useWatchlist();
  const subject = useNoteStore((state) => state.subject);
  if (!subject) return null;
  return (
    <TextFormSheet
      title="Your note"
      field={{ label: 'Note', characterLimit: MAX_NOTE_LENGTH, multiline: true, autoFocus: true }}
      initialText={'note' in subject ? subject.note : ''}
      schema={noteSchema}
      submitLabel="Save note"
      onSave={(note) => saveNote(subject, note)}
      onClose={closeNote}
    >
      <Caption>{shortenTitle(subject.name)}</Caption>
    </TextFormSheet>
  );
}
