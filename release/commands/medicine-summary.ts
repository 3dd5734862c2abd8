import compact from 'lodash/compact';
import max from 'lodash/max';
import uniq from 'lodash/uniq';

import type { CalendarDate } from '@/models/calendar-date';
import type { SourceId } from '@/models/data-source';
import type { AuthorisationType } from '@/models/eu/authorisation-type';
import type { EuRecord } from '@/models/eu/eu-record';
import { wasEverAuthorised } from '@/models/eu/eu-status';
import { getPrimaryRecord, type LinkedMedicine } from '@/models/medicine';
import { getSourceReport, type ReleaseMetadata } from '@/models/release';

import type { RecordLookups } from './record-lookups';

// The overall status is the first of these that either region has, and otherwise the EU's.
const STATUS_PRECEDENCE = [
  'approved',
  'authorised',
  'announced',
  'opinion',
  'pending',
  'withdrawn',
  'discontinued',
  'revoked',
];

/** The flat view of a medicine that `release:inspect` prints. */
export function summariseMedicine(
  medicine: LinkedMedicine,
  { targetNames, tableAgeLimits, criticalKeys }: RecordLookups,
  metadata: ReleaseMetadata,
): Record<string, unknown> {
  const { us, eu } = medicine;
  const { name, ingredient } = getPrimaryRecord(medicine);
  const usStatus = us?.status ?? null;
  const euStatus = eu?.status === 'positiveOpinion' ? 'opinion' : (eu?.status ?? null);
  return {
    id: medicine.id,
    name,
    inn: ingredient || eu?.ingredient || us?.ingredient || null,
    regions: [us && 'US', eu && 'EU'].filter(Boolean),
    usAppNo: us?.applicationNumbers[0] ?? null,
    usAppNos: us?.applicationNumbers ?? [],
    euProductNo: eu?.productNumber ?? null,
    flags: {
      orphan: eu?.isOrphan ?? null,
      prime: eu?.isPrime ?? null,
      atmp: eu?.isAtmp ?? null,
      generic: eu?.isGeneric ?? null,
      drugDevice: eu?.isDrugDevice ?? null,
    },
    novel: us?.isNovel ?? false,
    novelDate: us?.novelDate ?? null,
    authType: eu?.authorisationType ?? null,
    authHistory: eu ? listAuthorisationTypes(eu) : [],
    usApprovalDate: us?.approvalDate ?? null,
    opinionDate: eu?.opinionDate ?? null,
    euDecisionDate: eu?.authorisationDate ?? null,
    estEcDecisionDate: eu?.estimatedDecisionDate ?? null,
    pdufaDate: us?.openActionDates.map((actionDate) => actionDate.date).sort()[0] ?? null,
    status:
      STATUS_PRECEDENCE.find((status) => status === usStatus || status === euStatus) ??
      euStatus ??
      usStatus,
    usStatus,
    usMarketingStatusKnown: us?.hasMarketingStatus ?? null,
    euStatus,
    unionRegisterConfirmed: eu?.isConfirmedInRegister ?? null,
    targets: uniq(compact([us, eu]).flatMap(({ key }) => targetNames.get(key) ?? [])),
    tableAgeLimit: (eu && tableAgeLimits.get(eu.key)) ?? null,
    critical: eu !== null && criticalKeys.has(eu.key),
    cgt: Boolean(us?.isCellGeneTherapy || eu?.isAtmp),
    sourceUpdated: getLatestSourceDate(medicine, metadata),
  };
}

/** The date of the newest source that says something of the medicine. */
function getLatestSourceDate(
  { us, eu }: LinkedMedicine,
  metadata: ReleaseMetadata,
): CalendarDate | null {
  const sourceIds = compact<SourceId>([
    ...[...(us?.events ?? []), ...(eu?.events ?? [])].map((event) => event.sourceId),
    us && us.actionDates.length > 0 && 'action-dates',
    us?.isCellGeneTherapy && 'cell-gene-products',
  ]);
  return max(sourceIds.map((sourceId) => getSourceReport(metadata, sourceId).dataDate)) ?? null;
}

function listAuthorisationTypes(
  record: EuRecord,
): { type: AuthorisationType; date: CalendarDate | null }[] {
  const changes = record.events.filter((event) => event.kind === 'typeChange');
  const initialType = changes[0]?.fromType ?? record.authorisationType;
  if (!initialType || !wasEverAuthorised(record.status)) return [];
  return [
    { type: initialType, date: record.authorisationDate },
    ...changes.flatMap(({ toType, date }) => (toType ? { type: toType, date } : [])),
  ];
}
