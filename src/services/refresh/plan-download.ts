import attempt from 'lodash/attempt';
import sumBy from 'lodash/sumBy';

import {
  MAX_FILE_BYTES,
  releaseIndexSchema,
  type FileEntry,
  type Manifest,
  type ReleaseIndex,
} from '@/models/release';
import {
  needsReinstall,
  SCHEMA_SIGNATURE,
  type Installation,
} from '@/storage/release/install/installation';
import type { Download } from '@/storage/release/install/staging';
import { coversAppSchema } from '@/storage/release/release-tables';

import { ReleaseRefusal } from '../release-refusal';

const MAX_RELEASE_BYTES = 1_000_000_000;

export interface DownloadPlan extends Download {
  files: FileEntry[];
}

export function checkManifest(manifest: Manifest, installation: Installation | null): void {
  checkFileSizes([manifest]);
  if (!installation) return;
  const installedReleaseTime = Date.parse(installation.publishedAt);
  // Otherwise one release dated in the future would make every later one older.
  const wasDatedInFuture = installedReleaseTime > Date.parse(installation.installedAt);
  if (!wasDatedInFuture && Date.parse(manifest.publishedAt) < installedReleaseTime)
    throw new ReleaseRefusal('olderRelease');
}

/** The change files since the installed release, or the parts if those are less to download. */
export function planDownload(
  manifest: Manifest,
  indexBytes: Uint8Array,
  installation: Installation | null,
): DownloadPlan {
  const index = parseIndex(indexBytes, manifest);
  const changeFiles = installation && findChangeFiles(index, installation);
  const { kind, files } =
    changeFiles && sumBy(changeFiles, 'bytes') < sumBy(index.parts, 'bytes')
      ? { kind: 'changes' as const, files: changeFiles }
      : { kind: 'parts' as const, files: index.parts };
  checkFileSizes(files);
  return { id: [manifest.sha256, kind, SCHEMA_SIGNATURE].join(' '), kind, files };
}

function parseIndex(bytes: Uint8Array, manifest: Manifest): ReleaseIndex {
  const json: unknown = attempt(JSON.parse, new TextDecoder().decode(bytes));
  const index = releaseIndexSchema.safeParse(json).data;
  const matchesManifest =
    index?.version === manifest.version &&
    index.formatVersion === manifest.formatVersion &&
    index.publishedAt === manifest.publishedAt;
  if (!matchesManifest) throw new ReleaseRefusal('notARelease');
  // An empty table or column would read as a fact.
  if (!coversAppSchema(index.layout)) throw new ReleaseRefusal('olderFormat');
  return index;
}

function findChangeFiles(
  { changes }: ReleaseIndex,
  installation: Installation,
): FileEntry[] | null {
  const startIndex = changes.findIndex(({ baseSha256 }) => baseSha256 === installation.sha256);
  if (startIndex === -1 || needsReinstall(installation)) return null;
  return changes.slice(startIndex).flatMap((changeSet) => changeSet.files);
}

function checkFileSizes(files: FileEntry[]): void {
  if (
    sumBy(files, 'bytes') > MAX_RELEASE_BYTES ||
    files.some(({ bytes }) => bytes > MAX_FILE_BYTES)
  )
    throw new ReleaseRefusal('tooLarge');
}
