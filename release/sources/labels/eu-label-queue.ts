import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';

import type { EmaMedicine } from '@/models/eu/ema-medicine';
import { isOpinionStatus } from '@/models/eu/eu-status';

import { getProductKey, mayHaveLabel } from '../../labels/refile-eu-labels';
import type { LabelDocument } from './label-index';
import { getUpdateDate, type EuLabelRow } from './label-rows';

/**
 * The documents that would replace a row's text. Authorised medicines come first, then those
 * without a label, then texts whose document was not kept, then the latest updates.
 */
export function listBacklog(
  documents: LabelDocument[],
  medicines: EmaMedicine[],
  rows: Map<string, EuLabelRow>,
): LabelDocument[] {
  const medicinesByKey = keyBy(medicines.filter(mayHaveLabel), getProductKey);
  const entries = documents.flatMap((document) => {
    const status = medicinesByKey[getProductKey(document)]?.status;
    const row = rows.get(getProductKey(document));
    if (!status || !replacesRow(document, row)) return [];
    return {
      document,
      isAuthorised: status === 'authorised' || isOpinionStatus(status),
      lacksLabel: !row?.presentations.length,
      lacksDocument: !row?.versions,
    };
  });
  const sortKeys = ['isAuthorised', 'lacksLabel', 'lacksDocument', 'document.updatedAt'];
  return orderBy(entries, sortKeys, ['desc', 'desc', 'desc', 'desc']).map(
    ({ document }) => document,
  );
}

/** A text whose document was not kept is downloaded again, so that today's reader reads it. */
export function replacesRow(document: LabelDocument, row: EuLabelRow | undefined): boolean {
  if (!row?.updatedAt) return true;
  if (!row.versions) return document.updatedAt >= row.updatedAt;
  if (document.source !== row.source) {
    return getUpdateDate(document.updatedAt) > getUpdateDate(row.updatedAt);
  }
  return document.sourceUrl === row.sourceUrl
    ? document.updatedAt > row.updatedAt
    : document.updatedAt >= row.updatedAt;
}
