import type { ReactNode } from 'react';

import { useInstalledRelease } from '@/hooks/use-release-query';
import { useToday } from '@/hooks/use-today';
import { addDays, formatDate, type CalendarDate } from '@/models/calendar-date';
import { EC_DECISION_DAYS } from '@/models/eu/decision-window';
import type { StoredEuRecord } from '@/models/eu/eu-record';
import type { DecisionWindow } from '@/models/release';
import { isDecisionPending } from '@/models/upcoming-dates';
import type { ActionDate } from '@/models/us/action-date';

import { AppText, Caption, Heading } from '../components/app-text';
import { Card } from '../components/card';
import { ExternalLink } from '../components/external-link';
import { TagList, type TagProps } from '../components/tag';
import { joinDetails } from '../formatting';
import { DecisionProgress } from '../tracking/decision-progress';

const PENDING_TAG: TagProps = { label: 'Decision pending', tone: 'notice' };

export function EstimatedDecision({ record }: { record: StoredEuRecord }): ReactNode {
  const decisionWindow = useInstalledRelease()?.decisionWindow;
  const { estimatedDecisionDate, opinionDate } = record;
  if (estimatedDecisionDate === null || opinionDate === null) return null;
  return (
    <Card gap="sm">
      <Estimate opinionDate={opinionDate} estimatedDate={estimatedDecisionDate} />
      {decisionWindow && <Caption>{describeWindow(opinionDate, decisionWindow)}</Caption>}
    </Card>
  );
}

interface EstimateProps {
  opinionDate: CalendarDate;
  estimatedDate: CalendarDate;
}

export function Estimate({ opinionDate, estimatedDate }: EstimateProps): ReactNode {
  const today = useToday();
  return (
    <>
      <Heading>{`EC decision estimated by ${formatDate(estimatedDate)}`}</Heading>
      {isDecisionPending(estimatedDate, today) ? (
        <TagList tags={[PENDING_TAG]} />
      ) : (
        <DecisionProgress opinionDate={opinionDate} today={today} />
      )}
      <Caption>{`The estimate is the opinion plus ${EC_DECISION_DAYS} days.`}</Caption>
    </>
  );
}

export function ActionDateCard({ actionDate }: { actionDate: ActionDate }): ReactNode {
  const isPending = isDecisionPending(actionDate.date, useToday());
  const { company, filing, asOfDate } = actionDate;
  return (
    <Card gap="sm">
      <Heading>{`US action date ${formatDate(actionDate.date)}`}</Heading>
      <TagList
        tags={[...(isPending ? [PENDING_TAG] : []), { label: 'Company-reported', tone: 'US' }]}
      />
      <Caption>
        {joinDetails(actionDate.kind === 'newUse' ? 'New use' : 'First approval', actionDate.use)}
      </Caption>
      {filing && <AppText variant="smallQuotation" selectable>{`“${filing.quote}”`}</AppText>}
      <ExternalLink
        label={`${company}, ${filing ? `${filing.form} filed` : 'as of'} ${formatDate(asOfDate)}`}
        url={actionDate.sourceUrl}
      />
    </Card>
  );
}

function describeWindow(
  opinionDate: CalendarDate,
  { startDay, medianDay, endDay, sampleCount }: DecisionWindow,
): string {
  const formatDay = (dayNumber: number): string => formatDate(addDays(opinionDate, dayNumber));
  return (
    `Usual window: ${formatDay(startDay)} to ${formatDay(endDay)}. Of the ${sampleCount} decisions of the last three years, ` +
    `8 in 10 came on days ${startDay} to ${endDay}, and half by day ${medianDay}.`
  );
}
