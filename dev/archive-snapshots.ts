import type { CalendarDate } from '@/models/calendar-date';
import { fetchSources } from '@release/archive/fetch-sources';
import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { SOURCES } from '@release/sources';
import type { SnapshotSet } from '@release/sources/snapshot-set';

/** Gives each snapshot to the archive as the download of `today`, with the checks of a real one. */
export async function archiveSnapshots(
  archiveDirectory: string,
  snapshots: SnapshotSet,
  today: CalendarDate,
  sources = SOURCES,
): Promise<void> {
  const suppliedSources = sources.flatMap((source) => {
    const snapshot = snapshots.getSnapshot(source);
    return snapshot
      ? { ...source, getSkipReason: undefined, fetchSnapshot: async () => snapshot }
      : [];
  });
  await fetchSources(archiveDirectory, suppliedSources, { ...OFFLINE_ENVIRONMENT, today });
}
