import type { ReactNode } from 'react';

import { collapseWhitespace } from '@/models/text-folding';

import { AppText } from '../components/app-text';

/** The start of a note, for a row. */
export function NotePreview({ note }: { note: string }): ReactNode {
  return note !== '' && <AppText numberOfLines={2}>{collapseWhitespace(note)}</AppText>;
}
