import { settingsSchema, type Settings } from '@/models/user/settings';

import type { Database } from '../database';
import { settings } from './schema';

/** Unreadable settings give the defaults, because the app cannot start without any. */
export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database
    .select()
    .from(settings)
    .catch(() => []);
  return settingsSchema.parse(Object.fromEntries(rows.map((row) => [row.name, row.value])));
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await database
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } });
  }
}
