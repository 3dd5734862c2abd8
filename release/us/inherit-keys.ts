import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';

import { foldText } from '@/models/text-folding';
import { createRecordIndex } from '@/models/us/record-index';
import { isActionDateKey } from '@/models/us/record-key';
import { matchProvisionalRecord } from '@/models/us/record-matching';
import { listRecordKeys, type UsRecord } from '@/models/us/us-record';

/**
 * Gives each key that no source yields any longer to the record that succeeds its owner. This
 * happens when the publisher edits or deletes an action date, or FDA corrects an announced name.
 */
export function inheritKeys(records: UsRecord[], previousRecords: UsRecord[]): UsRecord[] {
  const recordsByKey = new Map(
    records.flatMap((record) => listRecordKeys(record).map((key) => [key, record] as const)),
  );
  const listLostKeys = (previous: UsRecord): string[] =>
    listRecordKeys(previous).filter((key) => !recordsByKey.has(key));
  const predecessors = previousRecords.filter((previous) => listLostKeys(previous).length > 0);
  if (predecessors.length === 0) return records;

  const index = createRecordIndex(records.filter((record) => !isActionDateKey(record.key)));
  const previousKeys = new Set(previousRecords.flatMap(listRecordKeys));
  const addedRecords = records.filter(
    (record) => isProvisional(record) && !previousKeys.has(record.key),
  );
  const findSuccessor = (previous: UsRecord): UsRecord | undefined => {
    const [keyOwner] = listRecordKeys(previous).flatMap((key) => recordsByKey.get(key) ?? []);
    if (keyOwner || !isProvisional(previous)) return keyOwner;
    return matchProvisionalRecord(previous, index) ?? findEditedRecord(previous, addedRecords);
  };

  const predecessorsByKey = groupBy(predecessors, (previous) => findSuccessor(previous)?.key);
  return records.map((record) => {
    const inheritedKeys = (predecessorsByKey[record.key] ?? []).flatMap(listLostKeys);
    return { ...record, aliasKeys: [...record.aliasKeys, ...inheritedKeys].sort() };
  });
}

function isProvisional(record: UsRecord): boolean {
  return record.applicationNumbers.length === 0;
}

function listNameKeys(record: UsRecord): string[] {
  return [record.name, record.ingredient, ...record.otherNames].map(foldText).filter(Boolean);
}

/** The one new provisional record that has one of the names of `previous`. */
function findEditedRecord(previous: UsRecord, addedRecords: UsRecord[]): UsRecord | undefined {
  const matches = addedRecords.filter(
    (record) => intersection(listNameKeys(record), listNameKeys(previous)).length > 0,
  );
  return matches.length === 1 ? matches[0] : undefined;
}
