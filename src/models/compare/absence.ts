import type { CalendarDate } from '../calendar-date';
import { isCounterpartIn, type Counterparts } from '../counterparts';
import { getSourceState, type SourceId, type SourceReport } from '../data-source';
import { isOpinionStatus } from '../eu/eu-status';
import { getPrimaryRecord, type Medicine } from '../medicine';
import type { Region } from '../region';
import { getSourceReport, type ReleaseMetadata } from '../release';

/** What can be said of a region in which a medicine's own record is not authorised. */
export interface RegionalAbsence {
  kind:
    | 'notAuthorised'
    | 'noCentralAuthorisation'
    // Another product has the same ingredients, or the ingredients are unknown.
    | 'noMatch'
    // A source is too doubtful to rule an authorisation out.
    | 'noneFound';
  counterparts: Counterparts;
  /** The searched sources that are stale, failed or missing, or that rejected rows. */
  doubtfulSources: SourceReport[];
}

interface AbsenceEvidence {
  counterparts: Counterparts;
  isEstablishedSubstance: boolean;
  metadata: ReleaseMetadata;
  today: CalendarDate;
}

export function classifyAbsence(
  medicine: Medicine,
  region: Region,
  { counterparts, isEstablishedSubstance, metadata, today }: AbsenceEvidence,
): RegionalAbsence {
  const doubtfulSources = listSearchedSourceIds(medicine, region, counterparts)
    .map((sourceId) => getSourceReport(metadata, sourceId))
    .filter((report) => getSourceState(report, today) !== 'current' || report.rejectedCount > 0);
  const details = { counterparts, doubtfulSources };

  if (
    counterparts.hasUsGenerics ||
    counterparts.medicines.some((counterpart) => isCounterpartIn(counterpart, region)) ||
    getPrimaryRecord(medicine).ingredient === ''
  )
    return { kind: 'noMatch', ...details };
  if (doubtfulSources.length > 0) return { kind: 'noneFound', ...details };
  const mayBeNational =
    region === 'EU' && (isEstablishedSubstance || !hasDatedUsApproval(medicine));
  return { kind: mayBeNational ? 'noCentralAuthorisation' : 'notAuthorised', ...details };
}

function hasDatedUsApproval({ us }: Medicine): boolean {
  return us !== null && (us.approvalDate !== null || us.status === 'announced');
}

function listSearchedSourceIds(
  medicine: Medicine,
  region: Region,
  counterparts: Counterparts,
): SourceId[] {
  // Drugs@FDA has no vaccines or cell and gene therapies, so alone it cannot rule one out.
  if (region === 'US') return ['drugs-fda', 'purple-book'];
  // The Register learns of the Commission's decision before EMA's table does.
  const isDecisionDue = [medicine, ...counterparts.medicines].some(
    ({ eu }) => eu && isOpinionStatus(eu.status),
  );
  return isDecisionDue ? ['ema-medicines', 'union-register'] : ['ema-medicines'];
}
