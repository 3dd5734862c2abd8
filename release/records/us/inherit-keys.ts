import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { indexByKeys } from '@/models/key-index';
import { foldText } from '@/models/text-folding';
import { createRecordIndex } from '@/models/us/record-index';
import { getSoleRecord, matchProvisionalRecord } from '@/models/us/record-matching';
import { getRecordOrigin } from '@/models/us/record-origin';
import { listRecordKeys, type UsRecord } from '@/models/us/us-record';

/**
 * Gives each key that no source yields any longer to the record that succeeds its owner. This
 * happens when the publisher edits or deletes an action date, or FDA corrects a name.
 */
export function inheritKeys(records: UsRecord[], previousRecords: UsRecord[]): UsRecord[] {
  const recordsByKey = indexByKeys(records, listRecordKeys);
  const listLostKeys = (previous: UsRecord): string[] =>
    listRecordKeys(previous).filter((key) => !recordsByKey.has(key));
  const predecessors = previousRecords.filter((previous) => listLostKeys(previous).length > 0);
  if (predecessors.length === 0) return records;

  const fdaIndex = createRecordIndex(
    records.filter((record) => getRecordOrigin(record) !== 'actionDate'),
  );
  const previousKeys = new Set(previousRecords.flatMap(listRecordKeys));
  const addedRecords = records.filter((record) => !previousKeys.has(record.key));
  const addedRecordsByIdentifier = indexByKeys(addedRecords, listIdentifiers);

  const findSuccessor = (previous: UsRecord): UsRecord | undefined => {
    const [keyOwner] = listRecordKeys(previous).flatMap((key) => recordsByKey.get(key) ?? []);
    const editedRecords = listIdentifiers(previous).flatMap(
      (identifier) => addedRecordsByIdentifier.get(identifier) ?? [],
    );
    const successor = keyOwner ?? getSoleRecord(editedRecords);
    if (successor || getRecordOrigin(previous) === 'application') return successor;
    return matchProvisionalRecord(previous, fdaIndex);
  };

  const predecessorsByKey = groupBy(predecessors, (previous) => findSuccessor(previous)?.key);
  return records.map((record) => {
    const inheritedKeys = (predecessorsByKey[record.key] ?? []).flatMap(listLostKeys);
    return { ...record, aliasKeys: [...record.aliasKeys, ...inheritedKeys].sort() };
  });
}

/** What stays of a record when one of its names is edited. */
function listIdentifiers(record: UsRecord): string[] {
  return getRecordOrigin(record) === 'application'
    ? record.applicationNumbers
    : compact([record.name, record.ingredient, ...record.otherNames].map(foldText));
}
