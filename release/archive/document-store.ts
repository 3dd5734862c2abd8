import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import writeFileAtomic from 'write-file-atomic';

import { computeSha256 } from '../publish/release-directory';
import type { DocumentStore } from '../sources/source';

export function createDocumentStore(directory: string): DocumentStore {
  return {
    async saveDocument(bytes) {
      const hash = computeSha256(bytes);
      const filePath = path.join(directory, getFileName(hash));
      await mkdir(directory, { recursive: true });
      if (!existsSync(filePath)) await writeFileAtomic(filePath, gzipSync(bytes));
      return hash;
    },
    async loadDocument(hash) {
      return new Uint8Array(gunzipSync(await readFile(path.join(directory, getFileName(hash)))));
    },
  };
}

/** Also removes the temporary files of a run that was killed. */
export async function removeDocumentsExcept(directory: string, hashes: string[]): Promise<void> {
  if (!existsSync(directory)) return;
  const keptFileNames = new Set(hashes.map(getFileName));
  for (const fileName of await readdir(directory)) {
    if (!keptFileNames.has(fileName)) await rm(path.join(directory, fileName));
  }
}

export function getDocumentsDirectory(archiveDirectory: string, sourceId: string): string {
  return path.join(archiveDirectory, 'documents', sourceId);
}

function getFileName(hash: string): string {
  return `${hash}.gz`;
}
