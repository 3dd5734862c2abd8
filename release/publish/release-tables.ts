import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as counterparts from '@/storage/release/schema/counterparts';
import * as critical from '@/storage/release/schema/critical';
import * as labels from '@/storage/release/schema/labels';
import * as molecular from '@/storage/release/schema/molecular';
import * as tracking from '@/storage/release/schema/tracking';

export const RELEASE_TABLES: SQLiteTable[] = Object.values({
  ...tracking,
  ...labels,
  ...molecular,
  ...counterparts,
  ...critical,
});
