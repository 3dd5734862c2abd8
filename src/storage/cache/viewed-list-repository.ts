import { eq } from 'drizzle-orm';

import type { Region } from '@/models/region';

import type { Database } from '../database';
import { viewedLists } from './schema';

/** Stores the JSON `fingerprints` of the list on screen, and returns those of the visit before. */
export async function swapViewedFingerprints(
  database: Database,
  region: Region,
  fingerprints: string,
): Promise<string | null> {
  const [previousRow] = await database
    .select()
    .from(viewedLists)
    .where(eq(viewedLists.region, region));
  if (previousRow?.fingerprints !== fingerprints) {
    await database
      .insert(viewedLists)
      .values({ region, fingerprints })
      .onConflictDoUpdate({ target: viewedLists.region, set: { fingerprints } });
  }
  return previousRow?.fingerprints ?? null;
}
