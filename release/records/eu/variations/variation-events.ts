import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';

import { addDays, formatDate, type CalendarDate } from '@/models/calendar-date';
import { isEuRecordAuthorised } from '@/models/counterparts';
import { EC_DECISION_DAYS } from '@/models/eu/decision-window';
import type { EuRecord } from '@/models/eu/eu-record';
import { isVariationPending } from '@/models/eu/pending-variations';
import type { RecordEvent } from '@/models/events/event';
import type { EventKind } from '@/models/events/event-kinds';

import type { BuildInput } from '../../../build-input';
import type { RecordLabel } from '../../../labels/record-label';
import { emaMedicinesSource } from '../../../sources/eu/ema-medicines';
import { getEmaRowKey } from '../../../sources/eu/ema-row-retention';
import { hasMarks } from '../../../sources/eu/opinion-wording';
import { unionRegisterPagesSource } from '../../../sources/eu/union-register-pages';
import { isFutureDate } from '../../../sources/future-date';
import {
  findAuthorisation,
  listLaterDecisions,
  type DecisionEvidence,
} from './authorisation-event';
import { describeNewUse } from './describe-use';
import { joinVariations, type JoinedVariation } from './join-variations';
import { describeWithdrawnUse } from './withdrawn-use';

type VariationEventBuilder = (
  record: EuRecord,
  label: RecordLabel | undefined,
  previousEvents: RecordEvent[],
) => EuRecord;

/** Returns a function that adds to a record the events of the changes to its authorisation. */
export function createVariationEventBuilder({
  snapshots,
  today,
}: BuildInput): VariationEventBuilder {
  const variationsByKey = joinVariations(snapshots);
  const tableRows = keyBy(snapshots.getRows(emaMedicinesSource), getEmaRowKey);
  const registerPages = keyBy(snapshots.getRows(unionRegisterPagesSource), 'recordKey');

  return (record, label, previousEvents) => {
    const variations = variationsByKey[record.key];
    if (!variations) return record;
    const tableDate = tableRows[record.key]?.latestDecisionDate;
    const evidence: DecisionEvidence = {
      label,
      previousEvents,
      registerPage: registerPages[record.key],
      latestDecisionDate: tableDate && isFutureDate(tableDate, today) ? null : tableDate,
    };
    const events = variations.flatMap((variation) => {
      const event = createEvent(variation);
      if (variation.isWithdrawn || variation.outcome !== 'positive') return event;
      const authorisation = findAuthorisation(event, evidence);
      const isOpen =
        !authorisation && isEuRecordAuthorised(record) && !isWithdrawnLater(variation, variations);
      return compact([isOpen ? addEstimate(event, evidence, today) : event, authorisation]);
    });
    // A record that EMA's table no longer yields still has the last build's events.
    return {
      ...record,
      events: [...record.events.filter((event) => !isVariationEvent(event)), ...events],
    };
  };
}

function isVariationEvent({ sourceId, opinionKey }: RecordEvent): boolean {
  return (
    sourceId === 'ema-post-authorisation' ||
    sourceId === 'ema-opinion-pages' ||
    opinionKey !== undefined
  );
}

function isWithdrawnLater(opinion: JoinedVariation, variations: JoinedVariation[]): boolean {
  return variations.some(
    ({ isWithdrawn, url, date }) =>
      isWithdrawn && url === opinion.url && (date ?? '') >= (opinion.date ?? ''),
  );
}

function createEvent(variation: JoinedVariation): RecordEvent {
  const { date, publishedDate, url, page } = variation;
  return {
    kind: getEventKind(variation),
    date,
    use: page?.withdrawnRequest
      ? describeWithdrawnUse(page.withdrawnRequest)
      : page && describeNewUse(page.wording),
    // Without marks, nothing says whether the page quotes the old wording or the new.
    wording: page?.wording.some(hasMarks) ? page.wording : undefined,
    detail:
      date === null && publishedDate ? `EMA published it on ${formatDate(publishedDate)}` : null,
    sortDate: date === null ? publishedDate : null,
    sourceId: page ? 'ema-opinion-pages' : 'ema-post-authorisation',
    sourceUrl: url,
  };
}

/** The report also lists new contraindications, so only the page tells a new use. */
function getEventKind({ isWithdrawn, outcome, page }: JoinedVariation): EventKind {
  if (isWithdrawn) return 'variationWithdrawn';
  if (outcome === null) return 'variationOpinion';
  if (outcome === 'negative') return 'variationNegativeOpinion';
  return page?.scope === 'newUse' ? 'newUseRecommended' : 'variationRecommended';
}

function addEstimate(
  opinion: RecordEvent,
  evidence: DecisionEvidence,
  today: CalendarDate,
): RecordEvent {
  if (opinion.date === null || listLaterDecisions(opinion.date, evidence).length > 0)
    return opinion;
  const estimated = { ...opinion, estimatedDecisionDate: addDays(opinion.date, EC_DECISION_DAYS) };
  return isVariationPending(estimated, today) ? estimated : opinion;
}
