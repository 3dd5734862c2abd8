import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';

import { describeError } from '@/models/error-description';

/** Null when the file does not exist. `remedy` ends the error for a damaged one. */
export async function readJsonFile<Content>(
  filePath: string,
  schema: z.ZodType<Content>,
  remedy: string,
): Promise<Content | null> {
  if (!existsSync(filePath)) return null;
  try {
    return schema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new Error(`Cannot load ${filePath}: ${describeError(error)}. ${remedy}`);
  }
}

export async function writeJsonFile(filePath: string, content: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, JSON.stringify(content));
}
