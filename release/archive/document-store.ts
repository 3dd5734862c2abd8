import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import writeFileAtomic from 'write-file-atomic';

import type { DocumentStore } from '../sources/source';

export function createDocumentStore(directory: string): DocumentStore {
  return {
    async saveDocument(bytes) {
      const hash = createHash('sha256').update(bytes).digest('hex');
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

function getFileName(hash: string): string {
  return `${hash}.gz`;
}
