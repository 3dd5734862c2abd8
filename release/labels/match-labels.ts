import type { EuRecord } from '@/models/eu/eu-record';
import type { UsRecord } from '@/models/us/us-record';

import type { BuildInput } from '../build-input';
import { matchEuLabels } from './match-eu-labels';
import { matchUsLabels } from './match-us-labels';
import type { RecordLabel } from './record-label';

/** The label text of each record that has any, by record key. */
export function matchLabels(
  usRecords: UsRecord[],
  euRecords: EuRecord[],
  { snapshots }: BuildInput,
): Map<string, RecordLabel> {
  return new Map([...matchUsLabels(usRecords, snapshots), ...matchEuLabels(euRecords, snapshots)]);
}
