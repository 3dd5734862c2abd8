import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeSha256 } from '@release/publish/release-directory';

/** Returns a function that creates empty directories, which are removed after the file's tests. */
export function setUpTemporaryDirectories() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'twindocket-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));
  return () => mkdtempSync(rootDirectory + path.sep);
}

/** The SHA-256 of each file under `directory`, by relative path. */
export function hashFiles(directory: string) {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true })
      .filter((fileName) => statSync(path.join(directory, fileName)).isFile())
      .map((fileName) => [fileName, computeSha256(readFileSync(path.join(directory, fileName)))]),
  );
}
