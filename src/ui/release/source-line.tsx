import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { useInstalledRelease } from '@/hooks/use-release-query';
import { useToday } from '@/hooks/use-today';
import type { CalendarDate } from '@/models/calendar-date';
import {
  DATA_SOURCES,
  getSourceState,
  type SourceId,
  type SourceReport,
} from '@/models/data-source';
import { getSourceReport } from '@/models/release';

import { AppText, Caption } from '../components/app-text';
import { Banner } from '../components/banner';
import { ProvenanceLine } from '../components/provenance-line';
import { Column } from '../components/stacks';
import { formatCount, formatShortDate, joinDetails } from '../formatting';
import { describeSourceStatus, listOutdatedSources } from './source-status';

export interface SourceLineProps {
  /** Opens the line, such as "249 of 2,321". */
  countText?: string;
  /** Named with their dates in the line. */
  sourceIds: SourceId[];
  /** Named in the details, and counted in the line when they are out of date. */
  supportingSourceIds?: SourceId[];
  /** What the screen covers. Opens the details. */
  coverage?: string;
  /** Follows `coverage` in the details. */
  details?: ReactNode;
}

/** Credits the release's sources, and counts those out of date so that a gap never reads as "no news". */
export function SourceLine({
  countText,
  sourceIds,
  supportingSourceIds = [],
  coverage,
  details,
}: SourceLineProps): ReactNode {
  const release = useInstalledRelease();
  const today = useToday();
  if (!release || sourceIds.length === 0) return null;

  const allSourceIds = uniq([...sourceIds, ...supportingSourceIds]);
  const outdatedReports = listOutdatedSources(release, allSourceIds, today);
  const credits = sourceIds.map((id) => describeCredit(getSourceReport(release, id), today));
  return (
    <ProvenanceLine
      summary={joinDetails(countText, ...uniq(credits))}
      warning={describeOutdatedSources(outdatedReports)}
    >
      {coverage ? <AppText>{coverage}</AppText> : null}
      {details}
      {outdatedReports.length > 0 && <Banner message="Recent changes may be missing." />}
      {allSourceIds.map((id) => (
        <SourceFact key={id} report={getSourceReport(release, id)} today={today} />
      ))}
    </ProvenanceLine>
  );
}

export function SourceFact({
  report,
  today,
}: {
  report: SourceReport;
  today: CalendarDate;
}): ReactNode {
  const { title, credit } = DATA_SOURCES[report.id];
  return (
    <Column gap="xxs" accessible>
      <AppText variant="control">{title}</AppText>
      <Caption color={getSourceState(report, today) === 'current' ? 'secondary' : 'notice'}>
        {joinDetails(credit, describeSourceStatus(report, today))}
      </Caption>
    </Column>
  );
}

function describeCredit({ id, dataDate }: SourceReport, today: CalendarDate): string {
  return `${DATA_SOURCES[id].shortCredit}, ${dataDate ? formatShortDate(dataDate, today) : 'no data'}`;
}

function describeOutdatedSources(reports: SourceReport[]): string | null {
  if (reports.length === 0) return null;
  const state = reports.every(({ dataDate }) => dataDate === null) ? 'missing' : 'late';
  return `${formatCount(reports.length, 'source')} ${state}`;
}
