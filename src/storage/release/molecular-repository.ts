import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getPrimaryRecord } from '@/models/medicine';
import {
  molecularProfileSchema,
  type MolecularProfile,
} from '@/models/molecular/molecular-profile';
import {
  getMolecularKey,
  MINIMUM_MOLECULAR_QUERY_LENGTH,
  type MolecularMatch,
  type MolecularSearchResult,
} from '@/models/molecular/molecular-search';

import type { Database } from '../database';
import { listMedicines } from './medicine-repository';
import { molecularMatches, molecularNames, molecularProfiles } from './schema/molecular';

type MatchRow = typeof molecularMatches.$inferSelect;

// Sorts after every character that a search key can hold.
const KEY_UPPER_BOUND = '~';

export async function findMolecularProfile(
  database: Database,
  recordKey: string,
): Promise<MolecularProfile> {
  const [row] = await database
    .select({ profile: molecularProfiles.profile })
    .from(molecularProfiles)
    .where(eq(molecularProfiles.recordKey, recordKey));
  if (!row) return { targets: [], biomarkers: [], testingStatements: [], diagnostics: [] };
  return molecularProfileSchema.parse(row.profile);
}

/** Matches whole names and synonyms, and their beginnings only when no whole name matches. */
export async function searchMolecularNames(
  database: Database,
  query: string,
): Promise<MolecularSearchResult[]> {
  const searchKey = getMolecularKey(query);
  if (searchKey.length < MINIMUM_MOLECULAR_QUERY_LENGTH) return [];

  const wholeNameRows = await listMatchRows(database, eq(molecularNames.searchKey, searchKey));
  const rows =
    wholeNameRows.length > 0 ? wholeNameRows : await listMatchRows(database, hasPrefix(searchKey));

  const rowsByMedicineId = groupBy(rows, (row) => row.medicineId);
  const medicines = await listMedicines(database, Object.keys(rowsByMedicineId));
  const results = medicines.map((medicine) => ({
    medicine,
    matches: sortMatches(rowsByMedicineId[medicine.id] ?? []),
  }));
  return sortBy(
    results,
    ({ matches }) => !matches.some(isTarget),
    ({ medicine }) => getPrimaryRecord(medicine).name.toLowerCase(),
  );
}

function hasPrefix(prefix: string): SQL | undefined {
  const { searchKey } = molecularNames;
  return and(gt(searchKey, prefix), lt(searchKey, prefix + KEY_UPPER_BOUND));
}

function listMatchRows(database: Database, nameCondition: SQL | undefined): Promise<MatchRow[]> {
  const { label, kind, medicineId } = molecularMatches;
  return database
    .selectDistinct({ label, kind, medicineId })
    .from(molecularNames)
    .innerJoin(molecularMatches, eq(label, molecularNames.label))
    .where(nameCondition);
}

function isTarget(match: MolecularMatch): boolean {
  return match.kind === 'target';
}

function sortMatches(rows: MatchRow[]): MolecularMatch[] {
  const matches = rows.map(({ kind, label }) => ({ kind, label }));
  return sortBy(matches, (match) => !isTarget(match), 'label');
}
