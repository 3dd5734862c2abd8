import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Reading } from '@/models/search/search-query';

import { searchTopics } from '../schema/search';

// These inverted indexes are not published. Triggers derive them, so parts, change files and
// confirmations all keep them current. The columns of each form its primary key, in their order.

export const searchTerms = sqliteTable('search_terms', {
  field: text('field', { enum: ['name', 'substance', 'company', 'word'] }).notNull(),
  isActive: integer('is_active', { mode: 'boolean' }).notNull(),
  term: text('term').notNull(),
  nameKey: text('name_key').notNull(),
  recordKey: text('record_key').notNull(),
  medicineId: text('medicine_id').notNull(),
});
export type TermField = typeof searchTerms.$inferSelect.field;

export const topicTerms = sqliteTable('topic_terms', {
  term: text('term').notNull(),
  type: text('type').notNull(),
  id: text('id').notNull(),
});

export const IS_TOPIC_OF_TERM = and(
  eq(searchTopics.type, topicTerms.type),
  eq(searchTopics.id, topicTerms.id),
);

/** Sorts after every character that a term or a search key can hold. */
export const TERM_UPPER_BOUND = '~';

/** Lists both values of `isActive`, so that SQLite can go on to search the primary key by term. */
export function buildFieldCondition(...fields: TermField[]): SQL | undefined {
  return and(inArray(searchTerms.field, fields), inArray(searchTerms.isActive, [true, false]));
}

/** The first word that is long enough to be selective. People tend to type the distinctive word first. */
export function getLookupWord(reading: Reading): string {
  const text = reading.join(' ');
  return (/\S{3,}/.exec(text) ?? /\S{2}/.exec(text))?.[0] ?? text;
}
