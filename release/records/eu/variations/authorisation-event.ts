import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { formatDate, type CalendarDate } from '@/models/calendar-date';
import { getRegisterPageUrl } from '@/models/eu/register-list';
import type { RecordEvent } from '@/models/events/event';

import type { RecordLabel } from '../../../labels/record-label';
import type { RegisterPage } from '../register-page';
import { hasNewWording } from './label-wording';

/** What is known of the Commission's decisions on one product. */
export interface DecisionEvidence {
  label: RecordLabel | undefined;
  registerPage: RegisterPage | undefined;
  /** From EMA's table. */
  latestDecisionDate: CalendarDate | null | undefined;
  previousEvents: RecordEvent[];
}

type SourcedDate = Pick<RecordEvent, 'date' | 'earliestDate' | 'sourceId' | 'sourceUrl'>;

/** The known decisions after `date`, oldest first. An annex has the date of its decision. */
export function listLaterDecisions(
  date: CalendarDate,
  { label, registerPage, latestDecisionDate }: DecisionEvidence,
): CalendarDate[] {
  const provenance = label?.presentations[0]?.provenance;
  const dates = compact([
    ...(registerPage?.decisionDates ?? []),
    latestDecisionDate,
    provenance?.source === 'unionRegister' && provenance.date,
  ]);
  return uniq(dates.filter((decisionDate) => decisionDate > date)).sort();
}

/**
 * No source says which opinion a decision follows, so a positive `opinion` is authorised only once
 * section 4.1 has its wording. It stays so when the section is reworded later.
 */
export function findAuthorisation(
  opinion: RecordEvent,
  evidence: DecisionEvidence,
): RecordEvent | null {
  if (opinion.date === null) return null;
  const opinionKey = `${opinion.date} ${opinion.sourceUrl.split('/').at(-1)}`;
  const sighting =
    evidence.previousEvents.find((event) => event.opinionKey === opinionKey) ??
    findWordingInLabel(opinion.wording ?? [], opinion.date, evidence);
  if (!sighting) return null;
  const { date, earliestDate, sourceId, sourceUrl } = narrowDates(sighting, opinion.date, evidence);
  return {
    kind: opinion.kind === 'newUseRecommended' ? 'newUseAuthorised' : 'variationAuthorised',
    date,
    earliestDate,
    use: opinion.use,
    detail: `Section 4.1 has the wording that was recommended on ${formatDate(opinion.date)}`,
    opinionKey,
    sourceId,
    sourceUrl,
  };
}

function findWordingInLabel(
  wording: NonNullable<RecordEvent['wording']>,
  opinionDate: CalendarDate,
  evidence: DecisionEvidence,
): SourcedDate | null {
  // The indication in EMA's table is not section 4.1.
  const presentations = evidence.label?.origin === 'label' ? evidence.label.presentations : [];
  const [first] = presentations;
  if (!first || listLaterDecisions(opinionDate, evidence).length === 0) return null;
  const date = first.provenance.date ?? first.retrievedDate;
  const indicationText = presentations
    .map((presentation) => presentation.indicationText)
    .join('\n');
  if (date <= opinionDate || !hasNewWording(indicationText, wording)) return null;
  return { date, earliestDate: opinionDate, sourceId: 'eu-labels', sourceUrl: first.sourceUrl };
}

/** A Register page that is no older than the label lists every decision that can have changed it. */
function narrowDates(
  sighting: SourcedDate,
  opinionDate: CalendarDate,
  evidence: DecisionEvidence,
): SourcedDate {
  const { registerPage } = evidence;
  const latestDate = sighting.date;
  if (!sighting.earliestDate || !latestDate || !registerPage || registerPage.readDate < latestDate)
    return sighting;
  const dates = listLaterDecisions(opinionDate, evidence).filter((date) => date <= latestDate);
  const lastDate = dates.at(-1);
  if (!lastDate) return sighting;
  return {
    date: lastDate,
    earliestDate: dates.length > 1 ? dates[0] : null,
    sourceId: 'union-register-pages',
    sourceUrl: getRegisterPageUrl(registerPage.serialNumber),
  };
}
