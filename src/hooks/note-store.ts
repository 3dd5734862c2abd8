import { create } from 'zustand';

import type { WatchItem, WatchTarget } from '@/models/user/watch-item';

// Held outside the screens, so that a refresh that re-mounts one cannot close the form.
export const useNoteStore = create<{ subject: WatchItem | WatchTarget | null }>(() => ({
  subject: null,
}));

export function openNote(subject: WatchItem | WatchTarget): void {
  useNoteStore.setState({ subject });
}

export function closeNote(): void {
  useNoteStore.setState({ subject: null });
}
