import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { DrizzleQueryError } from 'drizzle-orm';
import writeFileAtomic from 'write-file-atomic';

import { describeError } from '@/models/error-description';
import { MANIFEST_FILE_NAME, manifestSchema, type Manifest } from '@/models/release';
import { createDatabase } from '@/storage/database';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';

import type { PreviousRelease } from '../build-input';
import type { BuiltRelease } from '../build-release';
import { createSqlJsDriver, openSqlJsConnection } from './sql-js-driver';

const DATA_FILE_PATTERN = /^release-[0-9a-f]{12}\.db/;

export interface PublishedRelease {
  manifest: Manifest;
  bytes: Uint8Array;
}

export function createManifest({ metadata, bytes }: BuiltRelease): Manifest {
  const { version, publishedAt, formatVersion } = metadata;
  const sha256 = computeSha256(bytes);
  return {
    version,
    publishedAt,
    sha256,
    file: `release-${sha256.slice(0, 12)}.db`,
    bytes: bytes.length,
    formatVersion,
  };
}

/** The manifest is replaced last and atomically, so an interrupted run leaves the old release whole. */
export async function publishRelease(directory: string, release: BuiltRelease): Promise<Manifest> {
  const manifest = createManifest(release);
  const previousManifest = hasRelease(directory) ? await readManifest(directory) : null;
  await mkdir(directory, { recursive: true });
  await writeFileAtomic(path.join(directory, manifest.file), Buffer.from(release.bytes));
  await writeFileAtomic(path.join(directory, `${manifest.file}.gz`), gzipSync(release.bytes));
  await writeFileAtomic(
    path.join(directory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  // A phone that has just read the previous manifest still needs its file.
  await removeDataFilesExcept(directory, [manifest.file, previousManifest?.file]);
  return manifest;
}

/** Null for a directory without a release. A damaged release is an error, since it holds the ids. */
export async function readPreviousRelease(directory: string): Promise<PreviousRelease | null> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const hasDataFile = fileNames.some((fileName) => DATA_FILE_PATTERN.test(fileName));
  if (!hasRelease(directory) && !hasDataFile) return null;
  try {
    return await readReleaseContents((await readPublishedRelease(directory)).bytes);
  } catch (error) {
    throw new Error(
      `Cannot read the previous release: ${describeError(error)}. Restore it from the published copy, or build into an empty directory, which resets ids and history.`,
    );
  }
}

function hasRelease(directory: string): boolean {
  return existsSync(path.join(directory, MANIFEST_FILE_NAME));
}

export async function readPublishedRelease(directory: string): Promise<PublishedRelease> {
  const manifest = await readManifest(directory);
  const filePath = path.join(directory, manifest.file);
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} is missing, although ${MANIFEST_FILE_NAME} names it`);
  }
  const bytes = await readFile(filePath);
  if (computeSha256(bytes) !== manifest.sha256) {
    throw new Error(`${filePath} does not have the SHA-256 that ${MANIFEST_FILE_NAME} gives`);
  }
  return { manifest, bytes };
}

export async function readReleaseContents(bytes: Uint8Array): Promise<PreviousRelease> {
  const connection = await openSqlJsConnection(bytes);
  try {
    const database = createDatabase(createSqlJsDriver(connection));
    return {
      metadata: await getReleaseMetadata(database),
      medicines: await listLinkedMedicines(database),
    };
  } catch (error) {
    // Drizzle's message is the SQL text; the cause is SQLite's own error.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  } finally {
    connection.close();
  }
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function readManifest(directory: string): Promise<Manifest> {
  if (!hasRelease(directory))
    throw new Error(`${directory} holds no release: ${MANIFEST_FILE_NAME} is missing`);
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  try {
    return manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  } catch (error) {
    throw new Error(`${manifestPath} is not a release manifest: ${describeError(error)}`);
  }
}

async function removeDataFilesExcept(
  directory: string,
  keptFiles: (string | undefined)[],
): Promise<void> {
  for (const fileName of await readdir(directory)) {
    const dataFile = DATA_FILE_PATTERN.exec(fileName)?.[0];
    if (dataFile && !keptFiles.includes(dataFile)) await rm(path.join(directory, fileName));
  }
}
