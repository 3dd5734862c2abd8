import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { dosingBlockSchema, type DosingBlock } from '@/models/label/dosing';
import { parsePublishedValue } from '@/models/published-value';

import type { Database } from '../database';
import { boxedWarnings, dosings } from './schema/labels';

export async function findDosing(database: Database, dosingId: number): Promise<DosingBlock[]> {
  const [row] = await database.select().from(dosings).where(eq(dosings.id, dosingId));
  return parsePublishedValue(z.array(dosingBlockSchema), row?.blocks ?? []);
}

/** The title of the box is the first line. */
export async function findBoxedWarning(database: Database, id: number): Promise<string | null> {
  const [row] = await database.select().from(boxedWarnings).where(eq(boxedWarnings.id, id));
  return row?.text ?? null;
}
