import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as counterparts from './counterparts';
import * as critical from './critical';
import * as events from './events';
import * as indications from './indications';
import * as labels from './labels';
import * as molecular from './molecular';
import * as search from './search';
import * as tracking from './tracking';

/** The builder publishes, and the app installs, every table that these modules export. */
export const RELEASE_SCHEMA: SQLiteTable[] = Object.values({
  ...tracking,
  ...events,
  ...labels,
  ...indications,
  ...molecular,
  ...counterparts,
  ...critical,
  ...search,
});
