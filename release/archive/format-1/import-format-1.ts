import { existsSync } from 'node:fs';
import path from 'node:path';

import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { z } from 'zod';

import { describeError } from '@/models/error-description';

import type { PreviousRelease } from '../../build-input';
import { SOURCES } from '../../sources';
import type { Source } from '../../sources/source';
import { createArchivedSource } from '../archived-source';
import { historySchema, loadHistory, saveHistory } from '../history-store';
import { readJsonFile, writeJsonFile } from '../json-file';
import { DAMAGED_SOURCE_REMEDY, getSourcePath, saveSource } from '../snapshot-store';
import { readFormat1Release } from './published-release';
import { FORMAT_1_ROW_SCHEMAS } from './source-rows';

/** Its presence keeps a restored format 1 `--out` from replacing newer history. */
const IMPORT_MARKER_FILE_NAME = 'format-1-import.json';

const formatVersionSchema = z.object({ formatVersion: z.int().optional() });

/** Each file is converted atomically and by itself, so the next run completes a killed import. */
export async function importFormat1(
  archiveDirectory: string,
  outputDirectory: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  const markerPath = path.join(archiveDirectory, IMPORT_MARKER_FILE_NAME);
  const release = existsSync(markerPath) ? null : await readRelease(outputDirectory);
  if (release) {
    await saveHistory(
      archiveDirectory,
      mergeHistories(release, await loadHistory(archiveDirectory)),
    );
    await writeJsonFile(markerPath, { version: release.metadata.version });
    reportProgress(
      `Imported ${release.medicines.length} medicines of format 1 from ${outputDirectory}`,
    );
  }
  for (const source of SOURCES) await importSource(archiveDirectory, source);
}

async function readRelease(outputDirectory: string): Promise<PreviousRelease | null> {
  try {
    return historySchema.nullable().parse(await readFormat1Release(outputDirectory));
  } catch (error) {
    throw new Error(
      `Cannot import the format 1 release in ${outputDirectory}: ${describeError(error)}. Restore it from the published copy, or build into an empty directory, which resets ids and history.`,
    );
  }
}

/**
 * The archive already has a history when the publisher first tried another `--out`. Phones hold the
 * ids of `release`, so its medicines prevail and take over the aliases of their counterparts.
 */
function mergeHistories(
  release: PreviousRelease,
  history: PreviousRelease | null,
): PreviousRelease {
  const medicines = release.medicines.map((medicine) => ({ ...medicine }));
  const medicinesByAlias = new Map(
    medicines.flatMap((medicine) => medicine.aliases.map((alias) => [alias, medicine] as const)),
  );
  for (const medicine of history?.medicines ?? []) {
    const [counterpart] = medicine.aliases.flatMap((alias) => medicinesByAlias.get(alias) ?? []);
    const newAliases = medicine.aliases.filter((alias) => !medicinesByAlias.has(alias));
    if (counterpart) counterpart.aliases = union(counterpart.aliases, newAliases);
    else medicines.push(medicine);
  }
  return { ...release, medicines: sortBy(medicines, 'id') };
}

async function importSource(directory: string, source: Source<unknown>): Promise<void> {
  const filePath = getSourcePath(directory, source.id);
  const rowSchema = FORMAT_1_ROW_SCHEMAS[source.id];
  const header = await readJsonFile(filePath, formatVersionSchema, DAMAGED_SOURCE_REMEDY);
  if (!rowSchema || !header || header.formatVersion !== undefined) return;

  const snapshotSchema = z.object({
    dataDate: z.iso.date(),
    rows: z.array(rowSchema.pipe(source.rowSchema)),
    readCount: z.int(),
    rejections: z.array(z.string()),
  });
  const content = await readJsonFile(
    filePath,
    z.object({ fetchError: z.string().nullable(), snapshot: snapshotSchema.nullable() }),
    DAMAGED_SOURCE_REMEDY,
  );
  await saveSource(directory, source, { ...createArchivedSource(source), ...content });
}
