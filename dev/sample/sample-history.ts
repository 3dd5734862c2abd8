import { addDays, type CalendarDate } from '@/models/calendar-date';
import { RELEASE_FORMAT_VERSION } from '@/models/release';
import type { PreviousRelease } from '@release/build-input';
import { buildTableRecord } from '@release/records/eu/table-record';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { createSnapshot } from '../create-snapshot';
import { createEmaMedicines } from './rows/eu-rows';

const FORMERLY_SUSPENDED_NAME = 'Mycandra';

/** A previous release in which one product was suspended, since no single table shows a lifting. */
export function createSampleHistory(today: CalendarDate): PreviousRelease {
  const rows = createEmaMedicines(today)
    .filter(({ name }) => name === FORMERLY_SUSPENDED_NAME)
    .map((row) => ({ ...row, status: 'suspended' as const, endDate: addDays(today, -200) }));
  const snapshots = new SnapshotSet();
  snapshots.setSnapshot(emaMedicinesSource, createSnapshot(rows, addDays(today, -1)));
  return {
    metadata: {
      version: 'sample-previous',
      publishedAt: `${today}T00:00:00.000Z`,
      formatVersion: RELEASE_FORMAT_VERSION,
      sources: [snapshots.getReport(emaMedicinesSource.id)],
      decisionWindow: null,
    },
    medicines: rows
      .map(buildTableRecord)
      .map((eu) => ({ id: eu.key, aliases: [eu.key], us: null, eu })),
  };
}
