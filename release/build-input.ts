import type { CalendarDate } from '@/models/calendar-date';
import type { SourceId } from '@/models/data-source';
import type { LinkedMedicine } from '@/models/medicine';
import type { ReleaseMetadata } from '@/models/release';

import type { MissingRow } from './sources/snapshot';
import type { SnapshotSet } from './sources/snapshot-set';

/** Since when a record's source has omitted it. */
export interface Absence extends Omit<MissingRow<unknown>, 'row'> {
  sourceId: SourceId;
}

/** What the archive keeps of the last build. */
export interface PreviousRelease {
  metadata: ReleaseMetadata;
  medicines: LinkedMedicine[];
  /** By record key. */
  absences?: Record<string, Absence>;
  /** By source id. */
  readerVersions?: Record<string, string>;
}

/** Everything that a build step may read. Equal input gives a byte-identical release. */
export interface BuildInput {
  snapshots: SnapshotSet;
  previousRelease: PreviousRelease | null;
  today: CalendarDate;
}
