import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getBrandKey } from '../brand';
import { getIngredientKey } from '../ingredient';
import { groupLinkedItems } from '../linked-groups';
import { foldText } from '../text-folding';
import { mergeUsRecords } from './merge-records';
import { areIngredientsRelated, isUnbranded } from './product-name';
import { completeHistory } from './record-history';
import { createRecordIndex } from './record-index';
import { matchProvisionalRecord } from './record-matching';
import { getRecordOrigin } from './record-origin';
import type { UsRecord } from './us-record';

/** Many companies sell "Daptomycin", so an unbranded name identifies nothing without its company. */
function getProductIdentity(record: UsRecord): string {
  return isUnbranded(record)
    ? [
        foldText(record.name),
        getIngredientKey(record.ingredient),
        foldText(record.company ?? ''),
      ].join('|')
    : getBrandKey(record.name);
}

/** A brand that was reused for another medicine gives two groups. */
function groupByRelatedIngredient(records: UsRecord[]): UsRecord[][] {
  return groupLinkedItems(records, (first, second) =>
    areIngredientsRelated(first.ingredient, second.ingredient),
  );
}

function mergeApplicationRecords(records: UsRecord[]): UsRecord[] {
  return Object.values(groupBy(records, getProductIdentity))
    .flatMap(groupByRelatedIngredient)
    .map(mergeUsRecords);
}

function mergeProvisionalRecords(targets: UsRecord[], provisionalRecords: UsRecord[]): UsRecord[] {
  const index = createRecordIndex(targets);
  const distinctRecords = Object.values(groupBy(provisionalRecords, 'key')).map(mergeUsRecords);
  const { unmatched = [], ...recordsByTargetKey } = groupBy(
    distinctRecords,
    (record) => matchProvisionalRecord(record, index)?.key ?? 'unmatched',
  );
  if (unmatched.length === distinctRecords.length) return [...targets, ...unmatched];

  const mergedTargets = targets.map((target) => {
    const matchedRecords = recordsByTargetKey[target.key];
    return matchedRecords ? mergeUsRecords([target, ...matchedRecords]) : target;
  });
  // A merge can give a target the brand or company by which another record matches it.
  return mergeProvisionalRecords(mergedTargets, unmatched);
}

/**
 * Merges `records` into one record a brand. The builder passes a record for every source row; the
 * app passes stored records with those from an openFDA reply. The result does not depend on the
 * order of `records`, holds each of their keys once, and is unchanged by a second call.
 */
export function reconcileUsRecords(records: UsRecord[]): UsRecord[] {
  const sorted = sortBy(records, ['key', (record) => JSON.stringify(record)]);
  const recordsByOrigin = groupBy(sorted, getRecordOrigin);
  const applicationRecords = mergeApplicationRecords(recordsByOrigin.application ?? []);
  const fdaRecords = mergeProvisionalRecords(
    applicationRecords,
    recordsByOrigin.announcement ?? [],
  );
  const mergedRecords = mergeProvisionalRecords(fdaRecords, recordsByOrigin.actionDate ?? []);
  return sortBy(mergedRecords, 'key').map(completeHistory);
}
