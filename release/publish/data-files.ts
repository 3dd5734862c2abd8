import { MAX_FILE_BYTES } from '@/models/release';
import type { SectionHeader } from '@/storage/release/install/import-data-file';

const TARGET_FILE_BYTES = 1_000_000;

export interface Section extends SectionHeader {
  /** Each row as the JSON text of its array of values. */
  rows: string[];
}

/** Encodes `sections` as parts or change files of about 1 MB. A section can span several files. */
export function encodeDataFiles(sections: Section[]): Buffer[] {
  return splitSections(sections).map(encodeDataFile);
}

export function decodeDataFile(bytes: Buffer): (SectionHeader & { rows: unknown[][] })[] {
  return JSON.parse(bytes.toString());
}

function splitSections(sections: Section[]): Section[][] {
  const files: Section[][] = [];
  let byteCount = Infinity;
  for (const section of sections) {
    let rows: string[] | null = null;
    for (const row of section.rows) {
      const rowByteCount = Buffer.byteLength(row) + 1;
      if (byteCount + rowByteCount > TARGET_FILE_BYTES) {
        files.push([]);
        byteCount = 0;
        rows = null;
      }
      if (!rows) {
        rows = [];
        files.at(-1)?.push({ ...section, rows });
      }
      rows.push(row);
      byteCount += rowByteCount;
    }
  }
  return files;
}

function encodeDataFile(sections: Section[]): Buffer {
  const encodedSections = sections.map(
    ({ table, action, columns, rows }) =>
      `{"table":"${table}","action":"${action}","columns":${JSON.stringify(columns)},"rows":[${rows.join(',')}]}`,
  );
  const bytes = Buffer.from(`[${encodedSections.join(',')}]`);
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(
      `A row of "${sections[0]?.table}" needs a file of ${bytes.length} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
  return bytes;
}
