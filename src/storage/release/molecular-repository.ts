import {
  and,
  between,
  desc,
  eq,
  inArray,
  ne,
  notExists,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import {
  molecularProfileSchema,
  type MolecularProfile,
} from '@/models/molecular/molecular-profile';
import {
  getMolecularKey,
  getTargetKey,
  MATCH_KINDS,
  MINIMUM_MOLECULAR_QUERY_LENGTH,
  type MolecularMatch,
  type MolecularSearchResult,
} from '@/models/molecular/molecular-search';
import { parsePublishedValue } from '@/models/published-value';

import type { Database, Page } from '../database';
import { listMedicines } from './medicine-repository';
import { molecularMatches, molecularNames, molecularProfiles } from './schema/molecular';
import { medicines } from './schema/tracking';
import { TERM_UPPER_BOUND } from './search/term-index';

export async function findMolecularProfile(
  database: Database,
  recordKey: string,
): Promise<MolecularProfile> {
  const [row] = await database
    .select({ profile: molecularProfiles.profile })
    .from(molecularProfiles)
    .where(eq(molecularProfiles.recordKey, recordKey));
  if (!row) return { targets: [], biomarkers: [], testingStatements: [], diagnostics: [] };
  return parsePublishedValue(molecularProfileSchema, row.profile);
}

/**
 * Matches whole names, synonyms and genes, and their beginnings only when no whole name matches.
 * Results are in the order of their groups.
 */
export async function searchMolecularNames(
  database: Database,
  query: string,
  page?: Page,
): Promise<MolecularSearchResult[]> {
  if (getMolecularKey(query).length < MINIMUM_MOLECULAR_QUERY_LENGTH) return [];

  const { label, kind, medicineId } = molecularMatches;
  const isNegative = sql`${kind} = 'negativeBiomarker'`;
  const selection = database
    .select({
      medicineId,
      matchesJson: sql<string>`json_group_array(json_object('kind', ${kind}, 'label', ${label}))`,
    })
    .from(molecularMatches)
    .innerJoin(medicines, eq(medicines.id, medicineId))
    .where(buildMatchCondition(database, query))
    .groupBy(medicineId, isNegative)
    .orderBy(isNegative, desc(sql`max(${kind} = 'target')`), medicines.sortName, medicineId);
  const rows = await (page ? selection.limit(page.limit).offset(page.offset) : selection);
  const ids = rows.map((row) => row.medicineId);
  const medicinesById = keyBy(await listMedicines(database, ids), 'id');
  return rows.flatMap((row) => {
    const medicine = medicinesById[row.medicineId];
    const matches = sortBy<MolecularMatch>(
      JSON.parse(row.matchesJson),
      (match) => MATCH_KINDS.indexOf(match.kind),
      'label',
    );
    return medicine && matches[0] ? { medicine, group: matches[0].kind, matches } : [];
  });
}

function buildMatchCondition(database: Database, query: string): SQL | undefined {
  const { searchKey } = molecularNames;
  const { label, kind } = molecularMatches;
  const key = getMolecularKey(query);
  const targetKey = getTargetKey(query);
  const selectLabels = (nameCondition: SQL | undefined): SQLWrapper =>
    database.select({ label: molecularNames.label }).from(molecularNames).where(nameCondition);
  const isPrefixMatch = and(
    between(searchKey, key, key + TERM_UPPER_BOUND),
    notExists(selectLabels(inArray(searchKey, [key, targetKey]))),
  );
  return or(
    inArray(label, selectLabels(or(eq(searchKey, key), isPrefixMatch))),
    // "KRAS mutation" and "HER2 inhibitor" do not ask for the tumours that lack it.
    and(inArray(label, selectLabels(eq(searchKey, targetKey))), ne(kind, 'negativeBiomarker')),
  );
}
