import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as counterparts from './counterparts';
import * as critical from './critical';
import * as labels from './labels';
import * as molecular from './molecular';
import * as tracking from './tracking';

export const RELEASE_TABLES: SQLiteTable[] = Object.values({
  ...tracking,
  ...labels,
  ...molecular,
  ...counterparts,
  ...critical,
});
