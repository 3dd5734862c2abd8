/** The start of a release.db as Twindocket 1.0 left it: no user_version and no local tables. */
export function installFormat1Release(releaseStore) {
  return releaseStore.runExclusive(async (file) => {
    await file.erase();
    await file.executeScript(`
      CREATE TABLE release_metadata (metadata text NOT NULL, sha256 text);
      INSERT INTO release_metadata VALUES ('{"formatVersion":1}', 'f');
      CREATE TABLE medicines (id text PRIMARY KEY)`);
  });
}
