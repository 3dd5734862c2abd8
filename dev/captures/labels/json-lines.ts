import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import type { z } from 'zod';

export async function readGzippedJsonLines<Row>(
  file: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const lines = gunzipSync(await readFile(file))
    .toString('utf8')
    .trim()
    .split('\n');
  return lines.map((line) => rowSchema.parse(JSON.parse(line)));
}
