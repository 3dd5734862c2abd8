import difference from 'lodash/difference';

import type { SourceId, SourceReport } from '@/models/data-source';

import type { Snapshot, SourceDefinition } from './snapshot';

/** The input of a build: at most one snapshot a source, and the fetches that failed. */
export class SnapshotSet {
  private readonly snapshots = new Map<SourceId, Snapshot<unknown>>();
  private readonly fetchErrors = new Map<SourceId, string>();

  setSnapshot<Row>(source: SourceDefinition<Row>, snapshot: Snapshot<Row>): void {
    this.snapshots.set(source.id, snapshot);
    this.fetchErrors.delete(source.id);
  }

  setFetchError(sourceId: SourceId, message: string): void {
    this.fetchErrors.set(sourceId, message);
  }

  /** Null when the source was never supplied. */
  getSnapshot<Row>(source: SourceDefinition<Row>): Snapshot<Row> | null {
    // setSnapshot ties each id to its source's row type.
    return (this.snapshots.get(source.id) as Snapshot<Row> | undefined) ?? null;
  }

  getRows<Row>(source: SourceDefinition<Row>): Row[] {
    return this.getSnapshot(source)?.rows ?? [];
  }

  /** Without the last good rows that the latest download lacked. */
  getListedRows<Row>(source: SourceDefinition<Row>): Row[] {
    const missingRows = this.getSnapshot(source)?.missingRows?.map(({ row }) => row);
    return difference(this.getRows(source), missingRows ?? []);
  }

  getReport(sourceId: SourceId): SourceReport {
    const snapshot = this.snapshots.get(sourceId);
    return {
      id: sourceId,
      dataDate: snapshot?.dataDate ?? null,
      readCount: snapshot?.readCount ?? 0,
      keptCount: snapshot?.rows.length ?? 0,
      rejectedCount: snapshot?.rejections.length ?? 0,
      fetchError: this.fetchErrors.get(sourceId) ?? null,
    };
  }
}
