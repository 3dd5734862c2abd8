import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

/**
 * Unpacks the `--sources` and `--out` that version 1.0 wrote from the sample on 1 September 2026.
 * The day before, Nystrava was conditional and Carvenzo's action date had another company.
 */
export function unpackFormat1Fixture(directory: string) {
  const files = unzipSync(readFileSync('tests/fixtures/publisher-format-1.zip'));
  for (const [fileName, bytes] of Object.entries(files)) {
    mkdirSync(path.join(directory, path.dirname(fileName)), { recursive: true });
    writeFileSync(path.join(directory, fileName), bytes);
  }
  return {
    archiveDirectory: path.join(directory, 'sources'),
    outputDirectory: path.join(directory, 'release'),
  };
}
