import { lt } from 'drizzle-orm';
import range from 'lodash/range';

import type { ReleaseMetadata } from '@/models/release';
import { insertRows } from '@/storage/insert-rows';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import type { ReleaseTable } from '@/storage/release/release-tables';
import { dosings } from '@/storage/release/schema/labels';
import { releaseMetadata } from '@/storage/release/schema/tracking';
import type { DatabaseOperation } from '@/storage/sqlite-store';
import { assembleRelease, packageRelease } from '@release/publish/package-release';
import { queryRelease } from '@release/publish/query-release';
import type { PublishedRelease } from '@release/publish/release-directory';

const PADDING_ROW_BYTE_COUNT = 100_000;

/** The release after `release`, with the rows that `editRows` leaves in `tables`. */
export function editRelease(
  release: PublishedRelease,
  editRows: DatabaseOperation<unknown>,
  tables?: ReleaseTable[],
): Promise<PublishedRelease> {
  return queryRelease(release, async (database, connection) => {
    await editRows(database);
    const metadata = await getReleaseMetadata(database);
    return packageRelease({ metadata, bytes: connection.export() }, release, tables);
  });
}

/** The same records as the next release, whose change files grow by `paddingByteCount`. */
export function reviseRelease(
  release: PublishedRelease,
  changes: Partial<ReleaseMetadata>,
  paddingByteCount = 0,
): Promise<PublishedRelease> {
  return editRelease(release, async (database) => {
    const metadata = { ...(await getReleaseMetadata(database)), ...changes };
    await database.update(releaseMetadata).set({ metadata });
    const blocks = [{ kind: 'text', text: metadata.version.padEnd(PADDING_ROW_BYTE_COUNT) }];
    const paddingRows = range(paddingByteCount / PADDING_ROW_BYTE_COUNT).map((id) => ({
      id,
      blocks,
    }));
    await database.delete(dosings).where(lt(dosings.id, paddingRows.length));
    await insertRows(database, dosings, paddingRows);
  });
}

/** A phone has to download the parts of the result. */
export function removeChangeFiles({ index, files }: PublishedRelease): PublishedRelease {
  return assembleRelease({ ...index, changes: [] }, files);
}
