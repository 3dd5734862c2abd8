import isEqual from 'lodash/isEqual';
import takeRightWhile from 'lodash/takeRightWhile';
import moment from 'moment';

import type { ChangeSet, FileEntry, ReleaseIndex } from '@/models/release';
import { getLayout, RELEASE_TABLES, type ReleaseTable } from '@/storage/release/release-tables';

import type { BuiltRelease } from '../build-release';
import { encodeDataFiles } from './data-files';
import { computeSha256, getFileBytes, type PublishedRelease } from './release-directory';
import {
  buildChangeSections,
  buildWriteSection,
  readTableRows,
  type TableRows,
} from './table-rows';

const CHANGE_RETENTION_DAYS = 30;
const FILE_NAME_HASH_LENGTH = 16;

export type ReleaseDatabase = Pick<BuiltRelease, 'metadata' | 'bytes'>;
type ReleaseFiles = PublishedRelease['files'];

/** Splits the built database into parts, and adds the change files that lead from `previous`. */
export async function packageRelease(
  { metadata, bytes }: ReleaseDatabase,
  previous: PublishedRelease | null = null,
  tables: ReleaseTable[] = RELEASE_TABLES,
): Promise<PublishedRelease> {
  const { version, publishedAt, formatVersion } = metadata;
  const contents = await readTableRows(bytes, tables);
  const files: ReleaseFiles = new Map();
  const layout = getLayout(tables);
  const parts = encodeDataFiles(contents.map(buildWriteSection)).map((partBytes) =>
    addFile(files, 'parts/', partBytes),
  );
  if (previous && isEqual([layout, parts], [previous.index.layout, previous.index.parts]))
    return previous;

  // No change file deletes a dropped table's rows, which a phone would keep if the table returned.
  const canFollowPrevious =
    previous && Object.keys(previous.index.layout).every((tableName) => tableName in layout);
  const changes = canFollowPrevious ? addChangeSets(files, contents, previous, publishedAt) : [];
  return assembleRelease({ version, publishedAt, formatVersion, layout, parts, changes }, files);
}

/** Adds the index file to `dataFiles`, and the manifest that names it. */
export function assembleRelease(index: ReleaseIndex, dataFiles: ReleaseFiles): PublishedRelease {
  const { version, publishedAt, formatVersion } = index;
  const files = new Map(dataFiles);
  const indexEntry = addFile(files, 'index-', Buffer.from(JSON.stringify(index)));
  return { manifest: { version, publishedAt, ...indexEntry, formatVersion }, index, files };
}

function addChangeSets(
  files: ReleaseFiles,
  contents: TableRows[],
  previous: PublishedRelease,
  publishedAt: string,
): ChangeSet[] {
  // The absolute age, so that a change set dated in the future expires too.
  const keptChangeSets = takeRightWhile(
    previous.index.changes,
    (changeSet) =>
      Math.abs(moment.utc(publishedAt).diff(changeSet.publishedAt, 'days')) < CHANGE_RETENTION_DAYS,
  );
  for (const entry of keptChangeSets.flatMap((changeSet) => changeSet.files)) {
    files.set(entry.file, getFileBytes(previous, entry));
  }
  const previousParts = previous.index.parts.map((part) => getFileBytes(previous, part));
  const changeFiles = encodeDataFiles(buildChangeSections(contents, previousParts)).map((bytes) =>
    addFile(files, 'changes/', bytes),
  );
  return [
    ...keptChangeSets,
    { baseSha256: previous.manifest.sha256, publishedAt, files: changeFiles },
  ];
}

/** A file is named after its content, so a host may cache it for ever. */
export function addFile(files: ReleaseFiles, pathPrefix: string, bytes: Buffer): FileEntry {
  const sha256 = computeSha256(bytes);
  const file = `${pathPrefix}${sha256.slice(0, FILE_NAME_HASH_LENGTH)}.json`;
  files.set(file, bytes);
  return { sha256, file, bytes: bytes.length };
}
