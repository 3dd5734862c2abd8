import type { ReleaseMetadata } from '@/models/release';
import { openSqlJsConnection } from '@release/publish/sql-js-driver';
import { computeSha256, type PublishedRelease } from '@release/publish/release-directory';

type MetadataChanges = Partial<Pick<ReleaseMetadata, 'version' | 'publishedAt'>>;

/** `release` with other bytes, and a manifest that matches them. */
export function replaceReleaseBytes(
  release: PublishedRelease,
  bytes: Uint8Array,
): PublishedRelease {
  return {
    manifest: { ...release.manifest, sha256: computeSha256(bytes), bytes: bytes.length },
    bytes,
  };
}

/** The same records as another release, enlarged by `paddingByteCount`. */
export async function reviseRelease(
  release: PublishedRelease,
  changes: MetadataChanges,
  paddingByteCount = 0,
): Promise<PublishedRelease> {
  const connection = await openSqlJsConnection(release.bytes);
  connection.run('UPDATE release_metadata SET metadata = json_patch(metadata, ?)', [
    JSON.stringify(changes),
  ]);
  connection.run(`CREATE TABLE IF NOT EXISTS padding AS SELECT zeroblob(${paddingByteCount})`);
  const bytes = connection.export();
  connection.close();
  return replaceReleaseBytes({ bytes, manifest: { ...release.manifest, ...changes } }, bytes);
}
