import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { cleanBrandName, getBrandKey } from '@/models/brand';
import { actionDateSchema, type ActionDate } from '@/models/us/action-date';
import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { splitBrandNames } from '@/models/us/product-name';
import {
  announcementSchema,
  type Announcement,
  type CellGeneProduct,
} from '@/models/us/source-rows';
import type { Snapshot } from '@release/sources/snapshot';
import { addStoredRows } from '@release/sources/us/announcement-feed';
import { readCellGeneRows } from '@release/sources/us/cell-gene-products';
import { getNovelApprovalsUrl } from '@release/sources/us/novel-approvals-page';
import { readNotificationRows } from '@release/sources/us/oncology-notifications';

import { createSnapshot } from '../../create-snapshot';

// These captures are not in a provider's format, and state no date of their own.
const NOVEL_ROWS_DATE = '2026-10-24';
const ACTION_DATES_DATE = '2026-11-03';
const CELL_GENE_PRODUCTS_DATE = '2026-08-23';
const NOTIFICATIONS_DATE = '2026-12-22';

const cellGeneCaptureSchema = z.array(
  z.object({ product_name: z.string(), manufacturer: z.string(), source_url: z.string() }),
);

const NAME_IN_PARENTHESES = /\((.+)\)/;

function parseTsv(text: string): Record<string, string>[] {
  return parse<Record<string, string>>(text, { columns: true, delimiter: '\t' });
}

export function appendNovelRows(
  page: Snapshot<Announcement>,
  tsv: string,
  year: number,
): Snapshot<Announcement> {
  const rows = parseTsv(tsv).map(({ brand, ingredient, date, use }) =>
    announcementSchema.parse({
      name: brand,
      ingredient,
      date,
      summary: use,
      sourceUrl: getNovelApprovalsUrl(year),
    }),
  );
  return {
    ...page,
    dataDate: NOVEL_ROWS_DATE,
    rows: [...page.rows, ...rows],
    readCount: page.readCount + rows.length,
  };
}

export function convertCellGeneProducts(json: string): Snapshot<CellGeneProduct> {
  const cellRows = cellGeneCaptureSchema.parse(JSON.parse(json)).map((product) => [
    { text: product.product_name, href: product.source_url },
    { text: product.manufacturer, href: null },
  ]);
  return readCellGeneRows(cellRows, CELL_GENE_PRODUCTS_DATE);
}

export function convertOncologyNotifications(tsv: string): Snapshot<Announcement> {
  const cellRows = parseTsv(tsv).map(({ title = '', desc = '' }) =>
    [title, desc].map((text) => ({ text, href: null })),
  );
  return addStoredRows(readNotificationRows(cellRows, NOTIFICATIONS_DATE), []);
}

/** The capture has no "Kind" column: a date for a brand that is in Drugs@FDA is for a new use. */
export function convertActionDates(
  tsv: string,
  applications: DrugsFdaApplication[],
): Snapshot<ActionDate> {
  const approvedBrandKeys = new Set(
    applications
      .flatMap(({ products }) => products.flatMap(({ name }) => splitBrandNames(name)))
      .map(getBrandKey),
  );
  const rows = parseTsv(tsv).map(({ product = '', ...row }) =>
    actionDateSchema.parse({
      product: cleanBrandName(product),
      otherNames: NAME_IN_PARENTHESES.exec(product)?.slice(1) ?? [],
      company: row.company,
      use: row.condition,
      kind: approvedBrandKeys.has(getBrandKey(product)) ? 'newUse' : 'firstApproval',
      date: row.action_date,
      sourceUrl: row.source_url,
      asOfDate: ACTION_DATES_DATE,
      outcome: null,
    }),
  );
  return createSnapshot(rows, ACTION_DATES_DATE);
}
