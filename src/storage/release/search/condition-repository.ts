import { and, eq, getTableName, inArray, notInArray, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import type { CalendarDate } from '@/models/calendar-date';
import { isRecordAuthorised } from '@/models/counterparts';
import { parsePublishedValue } from '@/models/published-value';
import type { ConditionListing } from '@/models/search/condition-listing';
import { conditionUseSchema } from '@/models/search/condition-use';
import { US_APPROVED_STATUSES } from '@/models/us/us-status';

import type { Database } from '../../database';
import { listRecords } from '../record-list-repository';
import {
  conditionAncestors,
  conditions,
  indicationConditions,
  statedIndications,
} from '../schema/indications';
import { presentations } from '../schema/labels';
import { derivedUses } from '../schema/search';
import { euRecords, usRecords } from '../schema/tracking';
import { buildKnownStatusSql } from '../status-conditions';
import { findUpcomingDates } from '../upcoming-repository';
import { listTopicMatches } from './topic-search';

const namesSchema = z.array(z.string());

interface UseRow {
  source: string;
  use: unknown;
}

/** `text` is a condition's name or synonym. Null when nothing in the release names the condition. */
export async function findConditionListing(
  database: Database,
  text: string,
  today: CalendarDate,
): Promise<ConditionListing | null> {
  const topics = await listTopicMatches(database, text, ['condition']);
  const name = (
    topics.find((topic) => topic.name === text) ?? topics.find((topic) => topic.isExact)
  )?.name;
  if (!name) return null;

  // Statements that are sent together share their round trips to SQLite's thread.
  const [labelUses, derivedUseRows, broaderNames, upcomingDates] = await Promise.all([
    listLabelUses(database, name),
    listDerivedUses(database, name),
    listBroaderNames(database, name),
    findUpcomingDates(database, today),
  ]);
  const usesBySource = mapValues(groupBy([...labelUses, ...derivedUseRows], 'source'), (rows) =>
    rows.map(({ use }) => parsePublishedValue(conditionUseSchema, use)),
  );
  const keys = Object.keys(usesBySource);
  const [usListed, euListed, usMissingCount, euMissingCount] = await Promise.all([
    listRecords(database, { region: 'US', keys, statuses: US_APPROVED_STATUSES }),
    listRecords(database, { region: 'EU', keys, statuses: ['authorised'] }),
    countMissingLabels(database, usRecords, US_APPROVED_STATUSES),
    countMissingLabels(database, euRecords, ['authorised']),
  ]);
  const records = [...usListed, ...euListed].filter(isRecordAuthorised);
  return {
    name,
    broaderNames,
    records: records.map((listed) => ({ ...listed, uses: usesBySource[listed.record.key] ?? [] })),
    upcomingDates: upcomingDates.map((item) => {
      const pendingChange = item.actionDate ?? item.variation;
      const source = pendingChange ? pendingChange.use : item.record.key;
      return { ...item, uses: usesBySource[source ?? ''] ?? [] };
    }),
    missingLabelCounts: { US: usMissingCount, EU: euMissingCount },
  };
}

async function listLabelUses(database: Database, name: string): Promise<UseRow[]> {
  const { recordKey, indicationPosition, condition, purpose, isContext } = indicationConditions;
  const rows = await database
    .select({
      recordKey,
      condition,
      purpose,
      isContext,
      ageLabel: statedIndications.ageLabel,
      includesChildren: statedIndications.includesChildren,
      biomarkers: statedIndications.biomarkers,
      qualifiers: statedIndications.qualifiers,
      isAccelerated: statedIndications.isAccelerated,
      isUnderstood: statedIndications.isUnderstood,
    })
    .from(conditionAncestors)
    .innerJoin(indicationConditions, eq(condition, conditionAncestors.condition))
    .innerJoin(
      statedIndications,
      and(
        eq(statedIndications.recordKey, recordKey),
        eq(statedIndications.position, indicationPosition),
      ),
    )
    .where(eq(conditionAncestors.ancestor, name))
    .orderBy(indicationPosition, indicationConditions.position);
  return rows.map((use) => ({ source: use.recordKey, use }));
}

function listDerivedUses(database: Database, name: string): Promise<UseRow[]> {
  return database
    .select({ source: derivedUses.source, use: derivedUses.use })
    .from(derivedUses)
    .innerJoin(conditionAncestors, eq(conditionAncestors.condition, derivedUses.condition))
    .where(eq(conditionAncestors.ancestor, name))
    .orderBy(derivedUses.position);
}

async function listBroaderNames(database: Database, name: string): Promise<string[]> {
  const [row] = await database.select().from(conditions).where(eq(conditions.name, name));
  return parsePublishedValue(namesSchema, row?.parents ?? []);
}

async function countMissingLabels(
  database: Database,
  table: typeof usRecords | typeof euRecords,
  statuses: string[],
): Promise<number> {
  const keysWithText = database.select({ key: presentations.recordKey }).from(presentations);
  return database.$count(
    table,
    and(
      inArray(table.status, statuses),
      sql.raw(buildKnownStatusSql(getTableName(table))),
      notInArray(table.key, keysWithText),
    ),
  );
}
