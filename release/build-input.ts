import type { CalendarDate } from '@/models/calendar-date';
import type { LinkedMedicine } from '@/models/medicine';
import type { ReleaseMetadata } from '@/models/release';

import type { SnapshotSet } from './sources/snapshot-set';

export interface PreviousRelease {
  metadata: ReleaseMetadata;
  medicines: LinkedMedicine[];
}

/** Everything that a build step may read. Equal input gives a byte-identical release. */
export interface BuildInput {
  snapshots: SnapshotSet;
  previousRelease: PreviousRelease | null;
  today: CalendarDate;
}
