import upperFirst from 'lodash/upperFirst';

import { cleanBrandName } from '@/models/brand';
import type { ActionDate } from '@/models/us/action-date';
import { isCellGeneTherapyName } from '@/models/us/cell-gene-therapy';
import { formatBrandName, formatIngredient } from '@/models/us/readable-case';
import { createActionDateKey, createNameKey } from '@/models/us/record-key';
import type { Announcement, CellGeneProduct } from '@/models/us/source-rows';
import { createUsRecord, type UsRecord } from '@/models/us/us-record';

// A provisional record has no application number. `reconcileUsRecords` merges it into the record
// of its application where there is one, and derives its dates and status.

export function createAnnouncedRecord(
  { name, ingredient, date, summary, applicationDigits, sourceUrl }: Announcement,
  sourceId: 'novel-approvals' | 'press-releases',
): UsRecord {
  const brandName = formatBrandName(cleanBrandName(name));
  return createUsRecord({
    key: createNameKey(brandName),
    name: brandName,
    ingredient: formatIngredient(ingredient),
    announcedApplicationDigits: applicationDigits ?? null,
    status: 'announced',
    isNovel: sourceId === 'novel-approvals',
    isCellGeneTherapy: isCellGeneTherapyName(ingredient),
    sourceUrl,
    events: [{ kind: 'announced', date, detail: summary || null, sourceId, sourceUrl }],
  });
}

/** FDA's list says that the product is approved, but gives neither a date nor a number. */
export function createCellGeneRecord(product: CellGeneProduct & { name: string }): UsRecord {
  const brandName = formatBrandName(cleanBrandName(product.name));
  return createUsRecord({
    key: createNameKey(brandName),
    name: brandName,
    ingredient: formatIngredient(product.ingredient),
    company: product.company || null,
    status: 'approved',
    isCellGeneTherapy: true,
    sourceUrl: product.sourceUrl,
  });
}

export function createActionDateRecord(actionDate: ActionDate): UsRecord {
  return createUsRecord({
    key: createActionDateKey(actionDate.company, actionDate.product),
    name: upperFirst(actionDate.product),
    otherNames: actionDate.otherNames,
    ingredient: '',
    company: actionDate.company,
    status: 'pending',
    actionDates: [actionDate],
    sourceUrl: actionDate.sourceUrl,
  });
}
