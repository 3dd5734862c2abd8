import { describeError } from '@/models/error-description';

import { isHostFailure, isRateLimit } from '../download-failures';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';

const CHECKPOINT_INTERVAL_MILLISECONDS = 60_000;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** One run's work on a label source, whose rows accumulate over many runs. */
export class LabelRun<Row> {
  readonly rejections: string[] = [];
  readonly notes: string[] = [];
  /** The rows whose download this run has tried. */
  readonly attemptedKeys = new Set<string>();
  downloadCount = 0;
  private hasStartedItem = false;
  private lastCheckpointTime = performance.now();

  constructor(
    private readonly source: Source<Row>,
    readonly rows: Map<string, Row>,
    readonly context: FetchContext,
  ) {}

  /** Reports a failed item and continues. Rejects once the host throttles or keeps failing. */
  async processQueue<Item>(
    items: Item[],
    describeItem: (item: Item) => string,
    processItem: (item: Item) => Promise<void>,
  ): Promise<void> {
    let failureCount = 0;
    for (const [index, item] of items.entries()) {
      this.context.reportProgress(`Label ${index + 1} of ${items.length}: ${describeItem(item)}`);
      this.hasStartedItem = true;
      try {
        await processItem(item);
        failureCount = 0;
      } catch (error) {
        if (isHostFailure(error)) failureCount++;
        if (isRateLimit(error) || failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
        this.addRejection(describeItem(item), error);
      }
      if (performance.now() - this.lastCheckpointTime > CHECKPOINT_INTERVAL_MILLISECONDS) {
        await this.saveCheckpoint();
      }
    }
  }

  addRejection(subject: string, error: unknown): void {
    this.rejections.push(`${subject}: ${describeError(error)}`);
  }

  /** Keeps the date of the last complete run, from which the next one looks for changes. */
  async saveCheckpoint(): Promise<void> {
    if (!this.hasStartedItem || this.rows.size === 0) return;
    const { snapshots, today } = this.context;
    const dataDate = snapshots.getSnapshot(this.source)?.dataDate ?? today;
    await this.context.saveCheckpoint(this.source, { ...this.createSnapshot(), dataDate });
    this.lastCheckpointTime = performance.now();
  }

  createSnapshot(): Snapshot<Row> {
    return {
      dataDate: this.context.today,
      rows: [...this.rows.values()],
      readCount: this.rows.size + this.rejections.length,
      rejections: this.rejections,
      notes: this.notes,
    };
  }
}
