import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { getBrandKey } from '@/models/brand';
import { getIngredientKey } from '@/models/ingredient';
import type { Diagnostic } from '@/models/molecular/molecular-profile';
import { foldText } from '@/models/text-folding';
import type { StoredUsRecord } from '@/models/us/us-record';

import type { CompanionDiagnosticRow } from '../../sources/companion-diagnostics';

/**
 * Returns a function that lists a record's diagnostics, joined by application number. FDA's list has
 * mistyped numbers, so a row must also name the medicine, and also joins by its leading brand.
 */
export function createDiagnosticMatcher(
  rows: CompanionDiagnosticRow[],
): (record: StoredUsRecord) => Diagnostic[] {
  const entries = rows.flatMap((row) =>
    [...row.applicationNumbers, getLeadingBrandKey(row)].map((joinKey) => ({ joinKey, row })),
  );
  const entriesByJoinKey = groupBy(entries, 'joinKey');

  return (record) => {
    const joinedRows = [...record.applicationNumbers, getBrandKey(record.name)]
      .flatMap((joinKey) => entriesByJoinKey[joinKey] ?? [])
      .map(({ row }) => row);
    return uniq(joinedRows)
      .filter((row) => namesRecord(row, record))
      .map((row) => row.diagnostic);
  };
}

function getLeadingBrandKey(row: CompanionDiagnosticRow): string {
  return getBrandKey(row.drugNames.replace(/\(.*/, ''));
}

function namesRecord(row: CompanionDiagnosticRow, record: StoredUsRecord): boolean {
  const drugWords = foldText(row.drugNames).split(' ');
  const nameKeys = [getBrandKey(record.name), getIngredientKey(record.ingredient)];
  return nameKeys.some((nameKey) => drugWords.includes(nameKey.replace(/[ +].*/, '')));
}
