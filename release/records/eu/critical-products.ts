import partition from 'lodash/partition';

import { isEuRecordAuthorised } from '@/models/counterparts';
import type { CriticalSubstance } from '@/models/critical-entry';
import { indexByKeys } from '@/models/key-index';
import { getSubstanceKey } from '@/models/substances/substance-key';
import type { StoredEuRecord } from '@/models/eu/eu-record';

const THERAPEUTIC_SUBGROUP_LENGTH = 3;

/** The authorised products of each line: by ATC code, and by substance where the code has changed. */
export function matchCriticalProducts(
  substances: CriticalSubstance[],
  euRecords: StoredEuRecord[],
): StoredEuRecord[][] {
  const listedCodes = new Set(substances.map(({ atcCode }) => atcCode));
  const [listedRecords, otherRecords] = partition(
    euRecords.filter((record) => isEuRecordAuthorised(record)),
    (record) => record.atcCodes.some((code) => listedCodes.has(code)),
  );
  const recordsByCode = indexByKeys(listedRecords, (record) => record.atcCodes);
  const recordsBySubstance = indexByKeys(otherRecords, (record) => [
    getSubstanceKey(record.ingredient),
  ]);
  return substances.map(({ atcCode, substance }) => [
    ...(recordsByCode.get(atcCode) ?? []),
    ...(recordsBySubstance.get(getSubstanceKey(substance)) ?? []).filter((record) =>
      isCodeCompatible(record, atcCode),
    ),
  ]);
}

/** A revised code stays in its therapeutic subgroup; a code outside it is another use of the substance. */
function isCodeCompatible({ atcCodes }: StoredEuRecord, listedCode: string): boolean {
  const subgroup = listedCode.slice(0, THERAPEUTIC_SUBGROUP_LENGTH);
  return atcCodes.length === 0 || atcCodes.some((code) => code.startsWith(subgroup));
}
