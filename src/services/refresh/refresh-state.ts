export type RefreshProgress =
  { step: 'checking' | 'installing' | 'confirming' } | { step: 'downloading'; percent: number };

export interface RefreshState {
  /** Null while no refresh runs. */
  progress: RefreshProgress | null;
  /** Incremented whenever stored data may have changed. */
  dataRevision: number;
  /** The latest thing to tell the user. `retry` repeats the operation that failed. */
  notice: { message: string; retry?: () => Promise<boolean> } | null;
}
