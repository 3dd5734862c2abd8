import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { isOpinionStatus } from '@/models/eu/eu-status';
import { indexByKeys } from '@/models/key-index';
import type { LinkedMedicine } from '@/models/medicine';

type RecordGroup = Pick<LinkedMedicine, 'us' | 'eu'>;

/** Maps each alias to the first record key of the group that it resolves to. */
type OwnerIndex = Map<string, string>;

/**
 * An id is the first record key that a medicine had. After a merge one of the ids remains and the
 * others are aliases; after a split each id follows the record that it came from.
 */
export function assignIds(
  groups: RecordGroup[],
  previousMedicines: LinkedMedicine[],
): LinkedMedicine[] {
  const currentOwners = indexCurrentOwners(groups);
  const owners = new Map([
    ...previousMedicines.flatMap((medicine) => listInheritedAliases(medicine, currentOwners)),
    ...currentOwners,
  ]);
  const aliasesByOwner = indexByKeys([...owners.keys()].sort(), (alias) =>
    compact([owners.get(alias)]),
  );
  const previousIds = new Set(previousMedicines.map((medicine) => medicine.id));
  const medicines = groups.map((group) => {
    const groupKey = getGroupKey(group);
    const aliases = aliasesByOwner.get(groupKey) ?? [];
    const inheritedIds = aliases.filter((alias) => previousIds.has(alias));
    return { ...group, id: chooseKeyByRegion(groupKey, inheritedIds) ?? groupKey, aliases };
  });
  return sortBy(medicines, 'id');
}

/**
 * The EU record's key, unless that record is closed: a new EU application would replace it in the
 * pair, and the id has to stay with the product.
 */
function getGroupKey({ eu, us }: RecordGroup): string {
  const isEuRecordOpen = eu !== null && (eu.status === 'authorised' || isOpinionStatus(eu.status));
  const record = isEuRecordOpen ? eu : (us ?? eu);
  if (!record) throw new Error('A record group has neither a US nor an EU record');
  return record.key;
}

/** A record's own key outranks another record's alias key. */
function indexCurrentOwners(groups: RecordGroup[]): OwnerIndex {
  const owners: OwnerIndex = new Map();
  for (const group of sortBy(groups, getGroupKey)) {
    for (const key of group.us?.aliasKeys ?? []) owners.set(key, getGroupKey(group));
  }
  for (const group of groups) {
    for (const record of compact([group.eu, group.us])) owners.set(record.key, getGroupKey(group));
  }
  return owners;
}

/** An alias follows its own region's record, or the other record if its own has left the release. */
function listInheritedAliases(
  previous: LinkedMedicine,
  currentOwners: OwnerIndex,
): [string, string][] {
  const keys = compact([previous.eu?.key, previous.us?.key, previous.id, ...previous.aliases]);
  const survivingKeys = keys.filter((key) => currentOwners.has(key));
  return keys.flatMap((alias): [string, string][] => {
    const successorKey = chooseKeyByRegion(alias, survivingKeys);
    const owner = successorKey && currentOwners.get(successorKey);
    return owner ? [[alias, owner]] : [];
  });
}

/** The first of `candidateKeys` in the region of `key`, or else the first of all. */
function chooseKeyByRegion(key: string, candidateKeys: string[]): string | undefined {
  const prefix = getRegionPrefix(key);
  return (
    candidateKeys.find((candidate) => getRegionPrefix(candidate) === prefix) ?? candidateKeys[0]
  );
}

function getRegionPrefix(key: string): string {
  return key.slice(0, key.indexOf('-'));
}
