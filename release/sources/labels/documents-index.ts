import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { describeError } from '@/models/error-description';
import { findEuRecordKey } from '@/models/eu/ema-medicine';

import { readRows } from '../read-rows';

export const DOCUMENTS_INDEX_URL =
  'https://www.ema.europa.eu/en/documents/report/documents-output-epar_documents_json-report_en.json';

/** The type `product-information` also covers drafts from before a decision, and spreadsheets. */
const ADOPTED_LABEL = /\bEPAR\W+product\W+information\b/i;
const PDF_URL = /\.pdf(?:-\d+)?$/;

const indexSchema = z.object({ data: z.array(z.record(z.string(), z.unknown())) });

const entrySchema = z.object({
  name: z.string(),
  ema_product_number: z.string(),
  first_published_date: z.string(),
  last_updated_date: z.string(),
  document_url: z.url({ protocol: /^https$/, hostname: /(?:^|\.)ema\.europa\.eu$/ }),
});

export interface LabelDocument {
  recordKey: string;
  productNumber: string;
  url: string;
  firstPublishedAt: string;
  updatedAt: string;
}

function parseEntries(bytes: Uint8Array): Record<string, unknown>[] {
  try {
    return indexSchema.parse(JSON.parse(new TextDecoder().decode(bytes))).data;
  } catch (error) {
    throw new Error(
      `EMA's documents index is an error page or has an unknown layout: ${describeError(error)}`,
    );
  }
}

function parseDocument(input: Record<string, unknown>): LabelDocument | null {
  if (input.type !== 'product-information') return null;
  const entry = entrySchema.parse(input);
  const url = entry.document_url;
  const recordKey = findEuRecordKey(entry.ema_product_number);
  if (!recordKey || !PDF_URL.test(url) || !ADOPTED_LABEL.test(`${entry.name} ${url}`)) return null;
  return {
    recordKey,
    productNumber: entry.ema_product_number,
    url,
    firstPublishedAt: entry.first_published_date,
    updatedAt: entry.last_updated_date || entry.first_published_date,
  };
}

/** The latest product information of each human medicine, newest medicine first. */
export function readDocumentsIndex(bytes: Uint8Array): {
  documents: LabelDocument[];
  rejections: string[];
} {
  const { rows, rejections } = readRows(
    parseEntries(bytes),
    parseDocument,
    (entry) => `Document ${String(entry.id)}`,
  );
  if (rows.length === 0) {
    throw new Error(
      `EMA's documents index has an unknown layout: ${rejections[0] ?? 'it lists no product information'}`,
    );
  }
  const latestDocuments = uniqBy(orderBy(rows, 'updatedAt', 'desc'), 'recordKey');
  return { documents: orderBy(latestDocuments, 'firstPublishedAt', 'desc'), rejections };
}
