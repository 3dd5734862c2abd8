import { and, desc, or, sql } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import { getMolecularKey, getTargetKey } from '@/models/molecular/molecular-search';
import { joinWordings } from '@/models/search/product-text';
import { foldSearchText, getNameKey, splitTerms } from '@/models/search/search-query';
import type { TopicMatch } from '@/models/search/search-result';
import { foldConditionName, TOPIC_TYPES, type Topic } from '@/models/search/topic';

import type { Database } from '../../database';
import { searchTopics } from '../schema/search';
import { buildReadingsCondition } from './readings-condition';
import { getLookupWord, IS_TOPIC_OF_TERM, TERM_UPPER_BOUND, topicTerms } from './term-index';

const MIN_WORDING_LENGTH = 2;
const MAX_TOPIC_COUNT = 6;

/** Each type's ways to fold a text into the form of its stored wordings. */
const FOLDS_BY_TYPE: Record<Topic['type'], ((text: string) => string)[]> = {
  condition: [foldSearchText, foldConditionName],
  target: [getMolecularKey, getTargetKey],
  company: [foldSearchText, getNameKey],
};

/** A whole name first, then a whole synonym, then word beginnings; each by its number of records. */
export async function listTopicMatches(
  database: Database,
  search: string,
  types: readonly Topic['type'][] = TOPIC_TYPES,
): Promise<TopicMatch[]> {
  const lookups = types.flatMap((type) =>
    uniq(FOLDS_BY_TYPE[type].map((fold) => fold(search)))
      .filter((text) => text.length >= MIN_WORDING_LENGTH)
      .map((text) => ({ type, text, word: getLookupWord([text]), wording: joinWordings([text]) })),
  );
  if (lookups.length === 0) return [];

  const { type, id, name, searchText, recordCount } = searchTopics;
  const matchesLookup = lookups.map(({ text }, index) =>
    and(sql`key = ${index}`, buildReadingsCondition(searchText, [splitTerms(text)])),
  );
  const wordingPosition = sql`instr(${searchText}, value->>'wording')`;
  const isExact = sql`max(${wordingPosition} > 0)`.mapWith(Boolean);
  return database
    .select({ type, id, name, isExact })
    .from(sql`json_each(${JSON.stringify(lookups)})`)
    .crossJoin(topicTerms)
    .innerJoin(searchTopics, IS_TOPIC_OF_TERM)
    .where(
      and(
        sql`${topicTerms.term} between value->>'word' and (value->>'word') || ${TERM_UPPER_BOUND}`,
        sql`${topicTerms.type} = value->>'type'`,
        or(...matchesLookup),
      ),
    )
    .groupBy(type, id)
    .orderBy(desc(sql`max(${wordingPosition} = 1)`), desc(isExact), desc(recordCount), name)
    .limit(MAX_TOPIC_COUNT);
}
