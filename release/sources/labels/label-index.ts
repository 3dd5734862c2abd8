import { z } from 'zod';

import { describeError } from '@/models/error-description';
import type { LabelSource } from '@/models/label/label-source';

import { readRows } from '../read-rows';

/** An EU product information PDF, as EMA or the Union Register lists it. */
export interface LabelDocument {
  source: LabelSource;
  productNumber: string;
  sourceUrl: string;
  updatedAt: string;
  /** For an annex: the product's number in the Register, whose page lists the earlier annexes. */
  euNumber?: string;
}

export interface LabelIndex {
  documents: LabelDocument[];
  rejections: string[];
}

type IndexEntry = Record<string, unknown>;

const indexSchema = z.object({ data: z.array(z.record(z.string(), z.unknown())) });

/** Reads a `{"data": [...]}` file. `idField` names an entry in a rejection. */
export function readIndexRows<Row>(
  bytes: Uint8Array,
  title: string,
  parseEntry: (entry: IndexEntry) => Row | null,
  idField: string,
): { rows: Row[]; rejections: string[] } {
  try {
    const { data } = indexSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    const result = readRows(data, parseEntry, (entry) => `Entry ${String(entry[idField])}`);
    if (result.rows.length === 0) throw new Error(result.rejections[0] ?? 'it lists no label');
    return result;
  } catch (error) {
    throw new Error(`${title} is an error page or has an unknown layout: ${describeError(error)}`);
  }
}
