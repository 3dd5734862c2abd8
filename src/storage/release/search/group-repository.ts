import { and, countDistinct, desc, eq, sql, type SQL } from 'drizzle-orm';
import keyBy from 'lodash/keyBy';

import type { CalendarDate } from '@/models/calendar-date';
import { getCompanyKey } from '@/models/company';
import type { Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';
import { getSubstanceKey } from '@/models/substances/substance-key';

import type { Database, Page } from '../../database';
import { listMedicines } from '../medicine-repository';
import { euRecords, usRecords } from '../schema/tracking';
import { buildFieldCondition, searchTerms } from './term-index';

/** The medicines of one company or substance. `name` is any of its spellings. */
export interface MedicineGroup {
  field: 'company' | 'substance';
  name: string;
}

export interface GroupMember {
  medicine: Medicine;
  /** Of the medicine's newest record in the group. */
  region: Region;
  /** That record's first authorisation or, without one, its opinion. */
  date: CalendarDate | null;
}

/** Newest first; medicines without a date come last. */
export async function listGroupMembers(
  database: Database,
  group: MedicineGroup,
  page: Page,
): Promise<GroupMember[]> {
  const { medicineId, recordKey, nameKey } = searchTerms;
  // Beside a single max(), SQLite takes the other columns from the row that has the maximum.
  const date = sql<CalendarDate | null>`max(coalesce(
    ${usRecords.record}->>'approvalDate', ${euRecords.record}->>'authorisationDate',
    ${euRecords.record}->>'firstSeenInRegisterDate', ${euRecords.record}->>'opinionDate'))`;
  const rows = await database
    .select({ medicineId, date, usKey: usRecords.key })
    .from(searchTerms)
    .leftJoin(usRecords, eq(usRecords.key, recordKey))
    .leftJoin(euRecords, eq(euRecords.key, recordKey))
    .where(buildGroupCondition(group))
    .groupBy(medicineId)
    .orderBy(desc(date), nameKey, medicineId)
    .limit(page.limit)
    .offset(page.offset);
  const ids = rows.map((row) => row.medicineId);
  const medicinesById = keyBy(await listMedicines(database, ids), 'id');
  return rows.flatMap((row) => {
    const medicine = medicinesById[row.medicineId];
    return medicine ? { medicine, region: row.usKey ? 'US' : 'EU', date: row.date } : [];
  });
}

export async function countGroupMembers(database: Database, group: MedicineGroup): Promise<number> {
  const [row] = await database
    .select({ memberCount: countDistinct(searchTerms.medicineId) })
    .from(searchTerms)
    .where(buildGroupCondition(group));
  return row?.memberCount ?? 0;
}

function buildGroupCondition({ field, name }: MedicineGroup): SQL | undefined {
  return and(
    buildFieldCondition(field),
    eq(searchTerms.term, field === 'company' ? getCompanyKey(name) : getSubstanceKey(name)),
  );
}
