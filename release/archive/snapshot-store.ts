import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';

import { SnapshotSet } from '../sources/snapshot-set';
import type { Source } from '../sources/source';

/** Writes the source's last good copy and the error of its latest fetch to `<source id>.json`. */
export async function saveSource(
  directory: string,
  source: Source<unknown>,
  snapshots: SnapshotSet,
): Promise<void> {
  const content = {
    fetchError: snapshots.getReport(source.id).fetchError,
    snapshot: snapshots.getSnapshot(source),
  };
  await mkdir(directory, { recursive: true });
  await writeFileAtomic(getSourcePath(directory, source), JSON.stringify(content));
}

export async function loadSnapshots(
  directory: string,
  sources: Source<unknown>[],
): Promise<SnapshotSet> {
  const snapshots = new SnapshotSet();
  for (const source of sources) {
    const filePath = getSourcePath(directory, source);
    if (!existsSync(filePath)) continue;
    try {
      loadSource(await readFile(filePath, 'utf8'), source, snapshots);
    } catch (error) {
      throw new Error(
        `Cannot load ${filePath}: ${describeError(error)}. Delete the file to fetch the source again.`,
      );
    }
  }
  return snapshots;
}

function loadSource(json: string, source: Source<unknown>, snapshots: SnapshotSet): void {
  const snapshotSchema = z.object({
    dataDate: calendarDateSchema,
    rows: z.array(source.rowSchema),
    readCount: z.int(),
    rejections: z.array(z.string()),
  });
  const { snapshot, fetchError } = z
    .object({ snapshot: snapshotSchema.nullable(), fetchError: z.string().nullable() })
    .parse(JSON.parse(json));
  if (snapshot) snapshots.setSnapshot(source, snapshot);
  if (fetchError) snapshots.setFetchError(source.id, fetchError);
}

function getSourcePath(directory: string, source: Source<unknown>): string {
  return path.join(directory, `${source.id}.json`);
}
