import kebabCase from 'lodash/kebabCase';

import { findEuRecordKey, type EmaMedicine } from '@/models/eu/ema-medicine';
import { isOpinionStatus } from '@/models/eu/eu-status';

import type { Source } from '../source';

/** A row that has no product number, or a procedure's (`R/0023`), is keyed by its page's name. */
export function getEmaRowKey({ productNumber, url }: EmaMedicine): string {
  return findEuRecordKey(productNumber) ?? `eu-page-${kebabCase(url.split('/').at(-1))}`;
}

export const EMA_ROW_RETENTION: Source<EmaMedicine>['retention'] = {
  describeRow: ({ name, productNumber }) => `${name} (${productNumber})`,
  listKeys: (row) => [
    getEmaRowKey(row),
    `${row.url}|${row.opinionDate}`,
    `${row.name}|${row.opinionDate}`,
  ],
  listIdentifiers: ({ name, productNumber }) => [name, productNumber],
  fillGaps,
  keepsDelistedRows: true,
};

/** A change of status may clear or reuse a date cell; under one status, a blank is a gap. */
function fillGaps(row: EmaMedicine, lastGoodRow: EmaMedicine): EmaMedicine {
  const identifiedRow = {
    ...row,
    productNumber: (findEuRecordKey(row.productNumber) ? row : lastGoodRow).productNumber,
    ingredient: row.ingredient || lastGoodRow.ingredient,
  };
  if (row.status !== lastGoodRow.status) return identifiedRow;
  const opinionDate = row.opinionDate ?? lastGoodRow.opinionDate;
  // EMA clears the outcome on purpose some time after the decision.
  const isOpenOpinion = isOpinionStatus(row.status) && opinionDate === lastGoodRow.opinionDate;
  const knownOutcome = isOpenOpinion ? lastGoodRow.opinionOutcome : null;
  return {
    ...identifiedRow,
    opinionDate,
    opinionOutcome: row.opinionOutcome ?? knownOutcome,
    authorisationDate: row.authorisationDate ?? lastGoodRow.authorisationDate,
    endDate: row.endDate ?? lastGoodRow.endDate,
  };
}
