import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeSha256 } from '@release/publish/release-directory';

/** Returns a function that creates empty directories, which are removed after the file's tests. */
export function setUpTemporaryDirectories() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'twindocket-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));
  return () => mkdtempSync(rootDirectory + path.sep);
}

/** The SHA-256 of each file in `directory`, by file name. */
export function hashFiles(directory: string) {
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      fileName,
      computeSha256(readFileSync(path.join(directory, fileName))),
    ]),
  );
}
