import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { countDaysBetween } from '@/models/calendar-date';
import { areUsesDistinct } from '@/models/us/use-names';

import type { OutcomeStatement } from '../../filings/statement';
import type { Filing } from '../../sources/sec/filing';
import { haveSharedName, listReportedNames } from './review-reports';
import { readReviewedUse } from './review-use';
import { countGapDays, type Review } from './reviews';

type OutcomeReport = OutcomeStatement & NonNullable<Review['outcome']>;

/** A later outcome is more likely that of a resubmission whose date was not read. */
const MAX_OUTCOME_DELAY_DAYS = 180;

/** Each reported complete response or withdrawal ends the matching review that was due nearest to it. */
export function addOutcomes(reviews: Review[], filings: Filing[]): Review[] {
  const outcomes = new Map<Review, OutcomeReport>();
  for (const outcome of sortBy(filings, 'filedDate', 'url').flatMap(listOutcomeReports)) {
    const review = minBy(
      reviews.filter((candidate) => isOutcomeOf(outcome, candidate)),
      ({ latestReport }) => countGapDays({ date: outcome.latestDate }, latestReport),
    );
    if (review && !outcomes.has(review)) outcomes.set(review, outcome);
  }
  return reviews.map((review) => ({ ...review, outcome: outcomes.get(review) }));
}

function listOutcomeReports(filing: Filing): OutcomeReport[] {
  const { completeResponses = [], withdrawals = [] } = filing.statements ?? {};
  return [
    ...completeResponses.map((statement) => ({ ...statement, kind: 'completeResponse' as const })),
    ...withdrawals.map((statement) => ({ ...statement, kind: 'withdrawn' as const })),
  ].map((statement) => ({ ...statement, filing }));
}

/** A review whose date a filing repeats after the outcome is still open. */
function isOutcomeOf(outcome: OutcomeReport, review: Review): boolean {
  const { reports, latestReport } = review;
  const outcomeNames = outcome.names.map((name) => name.text);
  return (
    latestReport.filing.filedDate < outcome.latestDate &&
    reports.some((report) => report.filing.cik === outcome.filing.cik || report.isPartnered) &&
    haveSharedName(listReportedNames(reports), outcomeNames) &&
    countDaysBetween(latestReport.date, outcome.latestDate) <= MAX_OUTCOME_DELAY_DAYS &&
    !isOfOtherApplication(outcome, review)
  );
}

function isOfOtherApplication(outcome: OutcomeStatement, { kind, reports }: Review): boolean {
  if (kind === 'firstApproval') return outcome.applicationType === 'supplement';
  return areUsesDistinct(readReviewedUse([outcome]), readReviewedUse(reports));
}
