import { and, eq, exists, inArray, isNull, ne, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';
import { buildConditionIndex } from '@/models/label/condition-index';
import { indicationSchema, labelSummarySchema, type Label } from '@/models/label/label';
import { labelChangeSchema } from '@/models/label/label-change';
import { labelProvenanceSchema } from '@/models/label/label-source';
import type { LabelDetail } from '@/models/medicine-detail';
import { molecularProfileSchema } from '@/models/molecular/molecular-profile';
import { parsePublishedValue } from '@/models/published-value';
import { getSourceReport, releaseMetadataSchema } from '@/models/release';

import { selectNestedRows } from '../nested-rows';
import { buildHierarchy, parseIndications } from './indication-repository';
import { conditionAncestors, indicationConditions, statedIndications } from './schema/indications';
import { indications, labelChanges, labels, presentations } from './schema/labels';
import { molecularProfiles } from './schema/molecular';
import { releaseMetadata } from './schema/tracking';

const EMPTY_PROFILE = { targets: [], biomarkers: [], testingStatements: [], diagnostics: [] };
const changeListSchema = z.array(labelChangeSchema);

interface LabelRows {
  labels: (typeof labels.$inferSelect)[];
  presentations: (typeof presentations.$inferSelect)[];
  texts: (typeof indications.$inferSelect)[];
  indications: (typeof statedIndications.$inferSelect)[];
  conditions: (typeof indicationConditions.$inferSelect)[];
  ancestors: (typeof conditionAncestors.$inferSelect)[];
  changes: (typeof labelChanges.$inferSelect)[];
  profiles: (typeof molecularProfiles.$inferSelect)[];
  /** Empty unless a text is that of EMA's table, which takes the table's date. */
  metadata: (typeof releaseMetadata.$inferSelect)[];
}

/** The columns that hold the input of `parseLabelDetail`, for the record with `recordKey`. */
export function selectLabelRows(recordKey: SQLWrapper): {
  [Name in keyof LabelRows]: SQL<LabelRows[Name]>;
} {
  const builder = new QueryBuilder();
  const isOwnPresentation = eq(presentations.recordKey, recordKey);
  const isOwnCondition = eq(indicationConditions.recordKey, recordKey);
  const selectTextIds = (condition?: SQL): SQLWrapper =>
    builder
      .select({ id: presentations.indicationId })
      .from(presentations)
      .where(and(isOwnPresentation, condition));
  const conditionNames = builder
    .select({ name: indicationConditions.condition })
    .from(indicationConditions)
    .where(isOwnCondition);
  const { ancestor, condition } = conditionAncestors;
  return {
    labels: selectNestedRows(labels, eq(labels.recordKey, recordKey)),
    presentations: selectNestedRows(presentations, isOwnPresentation),
    texts: selectNestedRows(indications, inArray(indications.id, selectTextIds())),
    indications: selectNestedRows(statedIndications, eq(statedIndications.recordKey, recordKey)),
    conditions: selectNestedRows(indicationConditions, isOwnCondition),
    ancestors: selectNestedRows(
      conditionAncestors,
      and(inArray(ancestor, conditionNames), ne(ancestor, condition)),
    ),
    changes: selectNestedRows(labelChanges, eq(labelChanges.recordKey, recordKey)),
    profiles: selectNestedRows(molecularProfiles, eq(molecularProfiles.recordKey, recordKey)),
    metadata: selectNestedRows(
      releaseMetadata,
      exists(selectTextIds(isNull(presentations.retrievedDate))),
    ),
  };
}

export function parseLabelDetail(rows: LabelRows): LabelDetail {
  const recordIndications = parseIndications(rows.indications, rows.conditions);
  const changes = parsePublishedValue(changeListSchema, map(rows.changes, 'change'));
  return {
    label: parseLabel(rows),
    indications: recordIndications,
    conditionIndex: buildConditionIndex(recordIndications, buildHierarchy(rows.ancestors)),
    changes: orderBy(changes, ['date', 'section'], ['desc', 'asc']),
    profile: parsePublishedValue(
      molecularProfileSchema,
      rows.profiles[0]?.profile ?? EMPTY_PROFILE,
    ),
  };
}

function parseLabel(rows: LabelRows): Label | null {
  const [label] = rows.labels;
  if (!label || rows.presentations.length === 0) return null;
  const metadata =
    rows.metadata[0] && parsePublishedValue(releaseMetadataSchema, rows.metadata[0].metadata);
  const tableDate = metadata && getSourceReport(metadata, 'ema-medicines').dataDate;
  return {
    ...parsePublishedValue(labelSummarySchema, label.summary),
    presentations: orderBy(rows.presentations, 'position').map((row) => ({
      form: row.form,
      indication: parsePublishedValue(
        indicationSchema,
        rows.texts.find(({ id }) => id === row.indicationId)?.indication,
      ),
      dosingId: row.dosingId,
      boxedWarningId: row.boxedWarningId,
      retrievedDate: calendarDateSchema.parse(row.retrievedDate ?? tableDate),
      sourceUrl: row.sourceUrl,
      provenance: parsePublishedValue(labelProvenanceSchema, row.provenance),
    })),
  };
}
