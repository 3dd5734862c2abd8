import compact from 'lodash/compact';

import { cleanBrandName } from '@/models/brand';
import type { SourceId } from '@/models/data-source';
import type { RecordEvent } from '@/models/events/event';
import { isCellGeneTherapyName } from '@/models/us/cell-gene-therapy';
import { formatBrandName, formatIngredient } from '@/models/us/readable-case';
import { createNameKey } from '@/models/us/record-key';
import type { Announcement, CellGeneProduct } from '@/models/us/source-rows';
import { createUsRecord, type UsRecord } from '@/models/us/us-record';

import { readAnnouncedUse, readListedUse } from './stated-uses';

// A provisional record has no application number. `reconcileUsRecords` merges it into the record
// of its application where there is one, and derives its dates and status.

export function createAnnouncedRecord(announcement: Announcement, sourceId: SourceId): UsRecord {
  const { name, ingredient, company, applicationDigits, sourceUrl } = announcement;
  const brandName = formatBrandName(cleanBrandName(name));
  return createUsRecord({
    key: createNameKey(brandName),
    name: brandName,
    ingredient: formatIngredient(ingredient),
    company: company ?? null,
    announcedApplicationDigits: applicationDigits ?? null,
    status: 'announced',
    isNovel: sourceId === 'novel-approvals',
    isCellGeneTherapy: isCellGeneTherapyName(ingredient),
    sourceUrl,
    events: [createAnnouncementEvent(announcement, sourceId)],
  });
}

function createAnnouncementEvent(announcement: Announcement, sourceId: SourceId): RecordEvent {
  const { date, summary, pathway, convertsEarlierUse, sourceUrl } = announcement;
  const remarks = [
    summary,
    convertsEarlierUse && 'An earlier accelerated approval was converted too',
  ];
  return {
    kind: pathway === 'traditional' ? 'traditionalApproval' : 'announced',
    date,
    use:
      sourceId === 'novel-approvals' ? readListedUse(announcement) : readAnnouncedUse(announcement),
    isAccelerated: pathway === 'accelerated' || undefined,
    detail: compact(remarks).join('. ') || null,
    sourceId,
    sourceUrl,
  };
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
