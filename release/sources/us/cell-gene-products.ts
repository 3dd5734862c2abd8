import type { CalendarDate } from '@/models/calendar-date';
import { DATA_SOURCES } from '@/models/data-source';
import { cellGeneProductSchema, type CellGeneProduct } from '@/models/us/source-rows';

import { downloadText } from '../download-text';
import { readHtmlTable, type HtmlCell } from '../html-table';
import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';

const LIST_URL =
  'https://www.fda.gov/vaccines-blood-biologics/cellular-gene-therapy-products/approved-cellular-and-gene-therapy-products';
const HEADERS = ['Product & Trade Name', 'Manufacturer'];
/** A row may add a short name in square brackets, lack the closing parenthesis, or use a comma. */
const BRAND_AND_PROPER_NAME = /^([^(,]+?)(?: ?\(|, )(.+?)(?: \[.*\])?\)?$/;
/** Unbranded rows read "HPC, Cord Blood", some with the blood bank's name after it. */
const UNBRANDED_CORD_BLOOD = /^HPC, Cord Blood/i;

export const cellGeneProductsSource: Source<CellGeneProduct> = {
  id: 'cell-gene-products',
  rowSchema: cellGeneProductSchema,
  isCumulative: true,
  retention: {
    describeRow: ({ name, ingredient, company }) => `${name ?? ingredient} (${company})`,
    listKeys: ({ name, ingredient, company, sourceUrl }) => [
      name ?? `${ingredient}|${company}`,
      sourceUrl,
      `${ingredient}|${company}`,
    ],
    listIdentifiers: ({ name, ingredient }) => [name ?? ingredient],
    keepsDelistedRows: true,
  },
  async fetchSnapshot(context) {
    const { title } = DATA_SOURCES['cell-gene-products'];
    const table = readHtmlTable(await downloadText(context, LIST_URL), HEADERS, title);
    return readCellGeneRows(table.rows, table.pageDate ?? context.today);
  },
};

export function readCellGeneRows(
  cellRows: HtmlCell[][],
  dataDate: CalendarDate,
): Snapshot<CellGeneProduct> {
  return { dataDate, ...readRows(cellRows, parseRow, (_, index) => `Row ${index + 1}`) };
}

function parseRow([product, manufacturer]: HtmlCell[]): CellGeneProduct {
  return {
    ...parseProductName(product?.text ?? ''),
    company: manufacturer?.text ?? '',
    sourceUrl: new URL(product?.href ?? '', LIST_URL).href,
  };
}

function parseProductName(text: string): Pick<CellGeneProduct, 'name' | 'ingredient'> {
  const [cordBloodName] = UNBRANDED_CORD_BLOOD.exec(text) ?? [];
  if (cordBloodName) return { name: null, ingredient: cordBloodName };
  const [, name, ingredient] = BRAND_AND_PROPER_NAME.exec(text) ?? [];
  if (!name || !ingredient) throw new Error(`"${text}" does not read "BRAND (proper name)"`);
  return { name, ingredient };
}
