import union from 'lodash/union';

import type { CriticalSubstance } from '../critical-entry';
import { indexByKeys } from '../key-index';
import type { EuRecord } from './eu-record';
import { getSubstanceKey } from './substance-key';

const THERAPEUTIC_SUBGROUP_LENGTH = 3;

/** Finds a list line's authorised products by ATC code, and by substance where the code differs. */
export function createCriticalProductFinder(
  euRecords: EuRecord[],
): (substance: CriticalSubstance) => EuRecord[] {
  const authorisedRecords = euRecords.filter((record) => record.status === 'authorised');
  const recordsByCode = indexByKeys(authorisedRecords, (record) => record.atcCodes);
  const recordsBySubstance = indexByKeys(authorisedRecords, (record) => [
    getSubstanceKey(record.ingredient),
  ]);
  return ({ atcCode, substance }) =>
    union(
      recordsByCode.get(atcCode),
      recordsBySubstance
        .get(getSubstanceKey(substance))
        ?.filter((record) => isCodeCompatible(record, atcCode)),
    );
}

/** A revised code stays in its therapeutic subgroup; a code outside it is another use of the substance. */
function isCodeCompatible({ atcCodes }: EuRecord, listedCode: string): boolean {
  const subgroup = listedCode.slice(0, THERAPEUTIC_SUBGROUP_LENGTH);
  return atcCodes.length === 0 || atcCodes.some((code) => code.startsWith(subgroup));
}
