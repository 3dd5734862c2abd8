import difference from 'lodash/difference';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { getBrandKey } from '../brand';
import { getIngredientKey } from '../ingredient';
import type { LinkedMedicine } from '../medicine';
import { reconcileUsRecords } from './reconcile-records';
import { listRecordKeys, type UsRecord } from './us-record';

/** A stored record can affect the merge of `newRecords` only if its names hold one of these words. */
export function listCandidateTerms(newRecords: UsRecord[]): string[] {
  const keys = newRecords.flatMap((record) => [
    getBrandKey(record.name),
    getIngredientKey(record.ingredient),
  ]);
  return uniq(keys.flatMap((key) => maxBy(key.split(/[ +]/), 'length') || []));
}

/**
 * The medicine with an EU record keeps its id and absorbs the other `owners`. A second owner with
 * an EU record stays a medicine of its own, because a medicine holds one record a region.
 */
function assignRecord(record: UsRecord, owners: LinkedMedicine[]): LinkedMedicine[] {
  const keys = listRecordKeys(record);
  const [mergeTarget, ...otherOwners] = sortBy(owners, (owner) => owner.eu === null);
  if (!mergeTarget) return [{ id: record.key, us: record, eu: null, aliases: keys }];

  const detached = otherOwners
    .filter((owner) => owner.eu !== null)
    .map((owner) => ({
      ...owner,
      us: null,
      aliases: union([owner.id], difference(owner.aliases, keys)),
    }));
  const aliases = difference(
    union(keys, ...owners.map((owner) => owner.aliases)),
    detached.flatMap((medicine) => medicine.aliases),
  );
  return [{ ...mergeTarget, us: record, aliases }, ...detached];
}

/** Reconciles `newRecords` with the stored `candidates`, and returns the medicines that change. */
export function confirmApprovals(
  candidates: LinkedMedicine[],
  newRecords: UsRecord[],
): LinkedMedicine[] {
  const newKeys = new Set(newRecords.map((record) => record.key));
  const ownersByKey = new Map(candidates.map((medicine) => [medicine.us?.key, medicine]));
  const storedRecords = candidates.flatMap((medicine) => medicine.us ?? []);

  return reconcileUsRecords([...storedRecords, ...newRecords]).flatMap((record) => {
    const keys = listRecordKeys(record);
    if (!keys.some((key) => newKeys.has(key))) return [];
    return assignRecord(
      record,
      keys.flatMap((key) => ownersByKey.get(key) ?? []),
    );
  });
}
