import { parse } from 'csv-parse/sync';

import { cleanBrandName, getBrandKey } from '@/models/brand';
import { actionDateSchema, type ActionDate } from '@/models/us/action-date';
import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import { splitBrandNames } from '@/models/us/product-name';
import {
  announcementSchema,
  cellGeneProductSchema,
  type Announcement,
  type CellGeneProduct,
} from '@/models/us/source-rows';
import type { Snapshot } from '@release/sources/snapshot';
import { getNovelApprovalsUrl } from '@release/sources/us/novel-approvals-page';

import { createSnapshot } from '../../create-snapshot';

// These captures are not in a provider's format, and state no date of their own.
const NOVEL_ROWS_DATE = '2026-10-24';
const ACTION_DATES_DATE = '2026-11-03';
/** The capture holds only the products approved up to this day. */
const CELL_GENE_PRODUCTS_DATE = '2024-12-31';

const NAME_IN_PARENTHESES = /\((.+)\)/;

function parseTable(text: string, delimiter: string): Record<string, string>[] {
  return parse<Record<string, string>>(text, { columns: true, delimiter });
}

export function appendNovelRows(
  page: Snapshot<Announcement>,
  tsv: string,
  year: number,
): Snapshot<Announcement> {
  const rows = parseTable(tsv, '\t').map(({ brand, ingredient, date, use }) =>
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

export function convertCellGeneProducts(csv: string): Snapshot<CellGeneProduct> {
  const rows = parseTable(csv, ',')
    .filter((row) => row.regulatory_center === 'CBER')
    .map((row) =>
      cellGeneProductSchema.parse({
        name: row.drug_name,
        ingredient: row.active_ingredient,
        company: row.sponsor,
        sourceUrl: row.drugs_at_fda_url,
      }),
    );
  return createSnapshot(rows, CELL_GENE_PRODUCTS_DATE);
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
  const rows = parseTable(tsv, '\t').map(({ product = '', ...row }) =>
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
