import { and, between, desc, eq, inArray, sql } from 'drizzle-orm';
import { distance } from 'fastest-levenshtein';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';

import { cleanBrandName } from '@/models/brand';
import { getIngredientKey } from '@/models/ingredient';
import { getNameKey, type SearchQuery } from '@/models/search/search-query';
import type { Suggestion } from '@/models/search/search-result';

import type { Database } from '../../database';
import { listMedicines } from '../medicine-repository';
import { searchTopics } from '../schema/search';
import {
  buildFieldCondition,
  IS_TOPIC_OF_TERM,
  searchTerms,
  TERM_UPPER_BOUND,
  topicTerms,
} from './term-index';

const MIN_KEY_LENGTH = 4;
// Two edits cover two swapped letters, but would turn a short word into any other.
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MAX_SUGGESTION_COUNT = 3;
const TOPIC_PREFIX_LENGTH = 3;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

interface Candidate extends Omit<Suggestion, 'type'> {
  editCount: number;
}

/** The brands, substances and topics that are the fewest edits away from `query`. */
export async function listSuggestions(
  database: Database,
  { nameKey, substanceKey }: SearchQuery,
): Promise<Suggestion[]> {
  // A number that is one digit away is another product, not a misspelling.
  if (nameKey.length < MIN_KEY_LENGTH || /\d/.test(nameKey)) return [];
  const candidates = [
    ...(await listProductCandidates(database, 'name', nameKey)),
    ...(await listProductCandidates(database, 'substance', substanceKey)),
    ...(await listTopicCandidates(database, nameKey)),
  ];
  return uniqBy(selectClosest(candidates, nameKey), ({ name }) => getNameKey(name))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name }) => ({ type: 'suggestion', id, name }));
}

function getMaxEditCount(key: string): number {
  return key.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

function selectClosest<Item extends { editCount: number }>(items: Item[], key: string): Item[] {
  const editCount = min([getMaxEditCount(key), ...items.map((item) => item.editCount)]);
  return items.filter((item) => item.editCount === editCount);
}

async function listProductCandidates(
  database: Database,
  field: 'name' | 'substance',
  key: string,
): Promise<Candidate[]> {
  if (key.length < MIN_KEY_LENGTH) return [];
  const { term, recordKey, medicineId } = searchTerms;
  const isInField = buildFieldCondition(field);
  const hasSameInitial = and(
    between(term, key.charAt(0), key.charAt(0) + TERM_UPPER_BOUND),
    sql`abs(length(${term}) - ${key.length}) <= ${getMaxEditCount(key)}`,
  );
  const hasOtherInitial = inArray(
    term,
    ALPHABET.map((letter) => letter + key.slice(1)),
  );
  // The terms cross from SQLite as two values instead of hundreds of rows.
  const termsJson = sql<string>`json_group_array(${term})`;
  const termRows = await database
    .select({ termsJson })
    .from(searchTerms)
    .where(and(isInField, hasSameInitial))
    .unionAll(
      database.select({ termsJson }).from(searchTerms).where(and(isInField, hasOtherInitial)),
    );
  const closestTerms = selectClosest(
    termRows
      .flatMap((row): string[] => JSON.parse(row.termsJson))
      .map((text) => ({ text, editCount: distance(key, text) })),
    key,
  );

  const candidates: Candidate[] = [];
  for (const { text, editCount } of uniqBy(closestTerms, 'text').slice(0, MAX_SUGGESTION_COUNT)) {
    const [row] = await database
      .select({ recordKey, medicineId })
      .from(searchTerms)
      .where(and(isInField, eq(term, text)))
      .limit(1);
    const [medicine] = await listMedicines(database, row ? [row.medicineId] : []);
    const record = [medicine?.us, medicine?.eu].find((each) => each?.key === row?.recordKey);
    if (!medicine || !record) continue;
    const name =
      field === 'name'
        ? cleanBrandName(record.name)
        : getIngredientKey(record.ingredient).replaceAll('+', ', ');
    candidates.push({ id: medicine.id, name, editCount });
  }
  return candidates;
}

/** Compares `key` with each wording and each word, so `myelona` finds Multiple myeloma. */
async function listTopicCandidates(database: Database, key: string): Promise<Candidate[]> {
  const { id, name, searchText, recordCount } = searchTopics;
  const prefix = key.slice(0, TOPIC_PREFIX_LENGTH);
  const rows = await database
    .selectDistinct({ id, name, searchText })
    .from(topicTerms)
    .innerJoin(searchTopics, IS_TOPIC_OF_TERM)
    .where(between(topicTerms.term, prefix, prefix + TERM_UPPER_BOUND))
    .orderBy(desc(recordCount));
  return rows.map((row) => {
    const spellings = [
      ...row.searchText.replaceAll(' ', '').split('|'),
      ...row.searchText.split(' '),
    ].filter((spelling) => spelling.startsWith(key.charAt(0)));
    const editCount = Math.min(...spellings.map((spelling) => distance(key, spelling)));
    return { id: row.id, name: row.name, editCount };
  });
}
