import { blob, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ReleaseLayout } from '@/models/release';

// The app's own tables in release.db. After a change here, increment LOCAL_SCHEMA_VERSION.

/** One row, while a release is installed. */
export const installation = sqliteTable('local_installation', {
  sha256: text('sha256').primaryKey(),
  publishedAt: text('published_at').notNull(),
  /** By the phone's clock. */
  installedAt: text('installed_at').notNull(),
  /** Of the app version that imported the rows. */
  layout: text('layout', { mode: 'json' }).$type<ReleaseLayout>().notNull(),
  /** Of that version too. Null once a row has proved unreadable. */
  schemaSignature: text('schema_signature'),
});

/** The verified files of an unfinished download. */
export const stagedFiles = sqliteTable('local_staged_files', {
  position: integer('position').primaryKey(),
  downloadId: text('download_id').notNull(),
  /** Null for a part whose rows are in the staging tables. */
  content: blob('content', { mode: 'buffer' }),
});

/** The latest reply of each provider. */
export const confirmations = sqliteTable('local_confirmations', {
  sourceId: text('source_id').primaryKey(),
  checkedAt: text('checked_at').notNull(),
  payload: text('payload', { mode: 'json' }).notNull(),
});

/** The statements that, run in reverse order, restore the published rows. */
export const undoLog = sqliteTable('local_undo_log', {
  position: integer('position').primaryKey(),
  statement: text('statement').notNull(),
});
