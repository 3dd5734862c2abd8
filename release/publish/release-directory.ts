import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import writeFileAtomic from 'write-file-atomic';

import { describeError } from '@/models/error-description';
import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  RELEASE_FORMAT_VERSION,
  releaseIndexSchema,
  type FileEntry,
  type Manifest,
  type ReleaseIndex,
} from '@/models/release';

const DATA_DIRECTORIES = ['.', 'parts', 'changes'];
// Also matches the start of a gzip copy, a temporary file and a format 1 database.
const DATA_FILE_PATTERN =
  /^((index-|parts\/|changes\/)[0-9a-f]{16}\.json|release-[0-9a-f]{12}\.db)/;

export interface PublishedRelease {
  manifest: Manifest;
  index: ReleaseIndex;
  /** The index, the parts and the change files, by path. */
  files: Map<string, Buffer>;
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function listDataFiles({ parts, changes }: ReleaseIndex): FileEntry[] {
  return [...parts, ...changes.flatMap((changeSet) => changeSet.files)];
}

export function getFileBytes({ files }: PublishedRelease, { file }: FileEntry): Buffer {
  const bytes = files.get(file);
  if (!bytes) throw new Error(`The release has no file "${file}"`);
  return bytes;
}

export function hasRelease(directory: string): boolean {
  return existsSync(path.join(directory, MANIFEST_FILE_NAME));
}

/** Rejects unless every file has its published hash. */
export async function readPublishedRelease(directory: string): Promise<PublishedRelease> {
  const manifest = await readManifest(directory);
  const index = await readIndex(directory, manifest);
  const files = new Map<string, Buffer>();
  for (const entry of [manifest, ...listDataFiles(index)]) {
    files.set(entry.file, await readVerifiedFile(directory, entry));
  }
  return { manifest, index, files };
}

/** The manifest is replaced last and atomically, so an interrupted run leaves the old release whole. */
export async function writeRelease(
  directory: string,
  { manifest, files }: Omit<PublishedRelease, 'index'>,
): Promise<void> {
  const previousFiles = await listPublishedFiles(directory).catch((): string[] => []);
  for (const name of DATA_DIRECTORIES) await mkdir(path.join(directory, name), { recursive: true });
  for (const [file, bytes] of files) await writeChangedFile(path.join(directory, file), bytes);
  await writeChangedFile(
    path.join(directory, MANIFEST_FILE_NAME),
    Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`),
  );
  // A phone that has just read the previous manifest still needs its files.
  if (!previousFiles.includes(manifest.file))
    await removeDataFilesExcept(directory, new Set([...files.keys(), ...previousFiles]));
}

/** `release` with a `.gz` beside each file, for a host to serve with `Content-Encoding`. */
export async function addGzipCopies(release: PublishedRelease): Promise<PublishedRelease> {
  const gzipCopies = await Promise.all(
    Array.from(release.files, async ([file, bytes]): Promise<[string, Buffer]> => [
      `${file}.gz`,
      await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
    ]),
  );
  return { ...release, files: new Map([...release.files, ...gzipCopies]) };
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

async function readIndex(directory: string, manifest: Manifest): Promise<ReleaseIndex> {
  if (manifest.formatVersion !== RELEASE_FORMAT_VERSION) {
    throw new Error(
      `${directory} holds a release of format ${manifest.formatVersion}, not ${RELEASE_FORMAT_VERSION}: build it again`,
    );
  }
  return releaseIndexSchema.parse(JSON.parse(String(await readVerifiedFile(directory, manifest))));
}

async function readVerifiedFile(directory: string, entry: FileEntry): Promise<Buffer> {
  const filePath = path.join(directory, entry.file);
  if (!existsSync(filePath))
    throw new Error(`${filePath} is missing, although the release lists it`);
  const bytes = await readFile(filePath);
  if (computeSha256(bytes) !== entry.sha256)
    throw new Error(`${filePath} does not have the SHA-256 that the release lists`);
  return bytes;
}

async function listPublishedFiles(directory: string): Promise<string[]> {
  const manifest = await readManifest(directory);
  const index = await readIndex(directory, manifest);
  return [manifest, ...listDataFiles(index)].map((entry) => entry.file);
}

/** An unchanged file keeps its modification time, so an upload by rsync skips it. */
async function writeChangedFile(filePath: string, bytes: Buffer): Promise<void> {
  if (existsSync(filePath) && bytes.equals(await readFile(filePath))) return;
  await writeFileAtomic(filePath, bytes);
}

async function removeDataFilesExcept(directory: string, keptFiles: Set<string>): Promise<void> {
  for (const name of DATA_DIRECTORIES) {
    for (const fileName of await readdir(path.join(directory, name))) {
      const dataFile = DATA_FILE_PATTERN.exec(path.posix.join(name, fileName))?.[0];
      if (dataFile && !keptFiles.has(dataFile)) await rm(path.join(directory, name, fileName));
    }
  }
}
