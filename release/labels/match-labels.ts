import { addDays } from '@/models/calendar-date';
import type { EuRecord } from '@/models/eu/eu-record';
import type { UsRecord } from '@/models/us/us-record';

import type { BuildInput } from '../build-input';
import { matchEuLabels } from './match-eu-labels';
import { matchUsLabels } from './match-us-labels';
import type { RecordLabel } from './record-label';

const CHANGE_RETENTION_DAYS = 365;

/** The label text of each record that has any, by record key. */
export function matchLabels(
  usRecords: UsRecord[],
  euRecords: EuRecord[],
  { snapshots, today }: BuildInput,
): Map<string, RecordLabel> {
  const labels = [...matchUsLabels(usRecords, snapshots), ...matchEuLabels(euRecords, snapshots)];
  const earliestDate = addDays(today, -CHANGE_RETENTION_DAYS);
  return new Map(
    labels.map(([recordKey, label]) => [
      recordKey,
      { ...label, changes: label.changes?.filter(({ date }) => date >= earliestDate) },
    ]),
  );
}
