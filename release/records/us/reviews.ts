import sortBy from 'lodash/sortBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { groupLinkedItems } from '@/models/linked-groups';
import type { ActionDate } from '@/models/us/action-date';
import type { RecordIndex } from '@/models/us/record-index';
import { areUsesDistinct } from '@/models/us/use-names';

import { isExtensionOf } from '../../filings/extension';
import type { ReportedOutcome } from '../../filings/statement';
import type { Filing } from '../../sources/sec/filing';
import { getReviewKind } from './review-kind';
import {
  groupReports,
  haveSharedFiler,
  haveSharedName,
  listReportedNames,
  sortReports,
  type DateReport,
} from './review-reports';
import { readReviewedUse } from './review-use';

/** One cycle of one application at FDA, as the filings tell it. */
export interface Review {
  kind: ActionDate['kind'];
  /** Every report, those of former dates included. */
  reports: DateReport[];
  /** The first and the latest report of the current date. */
  firstReport: DateReport;
  latestReport: DateReport;
  moves: { previousDate: CalendarDate; report: DateReport }[];
  outcome?: { kind: ReportedOutcome; quote: string; filing: Filing };
}

/** Dates of a first approval that lie further apart belong to different reviews. */
export const MAX_CORRECTION_DAYS = 125;
/** For a date on a weekend or holiday, a filer may give that day or the working day before. */
const MAX_RESTATEMENT_DAYS = 3;

export function buildReviews(reports: DateReport[], fdaIndex: RecordIndex): Review[] {
  const datedReviews = groupLinkedItems(groupReports(reports), isRestatement).flatMap(
    (groups) => createReview(sortReports(groups.flat()), fdaIndex) ?? [],
  );
  const reviews = new Set<Review>();
  for (const review of sortBy(datedReviews, 'firstReport.filing.filedDate', 'firstReport.date')) {
    // A filing may first state the former date after another has moved it.
    if (isSuperseded(review, [...reviews])) continue;
    const predecessor = findPredecessor(review, [...reviews]);
    if (predecessor) reviews.delete(predecessor);
    reviews.add(predecessor ? continueReview(predecessor, review) : review);
  }
  return [...reviews];
}

function isRestatement(first: DateReport[], second: DateReport[]): boolean {
  const [firstReport] = first;
  const [secondReport] = second;
  if (!firstReport || !secondReport || !haveSharedFiler(first, second)) return false;
  return (
    countGapDays(firstReport, secondReport) <= MAX_RESTATEMENT_DAYS && isSameUse(first, second)
  );
}

function createReview(reports: DateReport[], fdaIndex: RecordIndex): Review | null {
  const [firstReport] = reports;
  const latestReport = reports.at(-1);
  if (!firstReport || !latestReport) return null;
  const previousDate = reports.find((report) => report.previousDate)?.previousDate;
  const moves = previousDate ? [{ previousDate, report: firstReport }] : [];
  return { kind: getReviewKind(reports, fdaIndex), reports, firstReport, latestReport, moves };
}

export function countGapDays(
  first: { date: CalendarDate },
  second: { date: CalendarDate },
): number {
  return Math.abs(countDaysBetween(first.date, second.date));
}

function isSameMedicine(first: DateReport[], second: DateReport[]): boolean {
  return haveSharedName(listReportedNames(first), listReportedNames(second));
}

/** True for one medicine, unless both sides state a use and the uses differ. */
function isSameUse(first: DateReport[], second: DateReport[]): boolean {
  return (
    isSameMedicine(first, second) &&
    !areUsesDistinct(readReviewedUse(first), readReviewedUse(second))
  );
}

function isSuperseded(review: Review, others: Review[]): boolean {
  return others.some(
    (other) =>
      other.moves.some((move) => move.previousDate === review.firstReport.date) &&
      isSameMedicine(review.reports, other.reports),
  );
}

/** The earlier review whose date `review` replaces. A medicine can also have several at once. */
function findPredecessor(review: Review, earlierReviews: Review[]): Review | undefined {
  const { date, filing } = review.firstReport;
  const previousDate = review.moves[0]?.previousDate ?? null;
  const news = review.reports.map((report) => report.news);
  const isStatedExtension = news.includes('extension');
  if (!isStatedExtension && news.includes('acceptance')) return undefined;

  const candidates = earlierReviews.filter(({ reports, latestReport }) =>
    isStatedExtension
      ? isSameMedicine(reports, review.reports)
      : latestReport.filing.filedDate < filing.filedDate &&
        haveSharedFiler(reports, review.reports) &&
        isSameUse(reports, review.reports),
  );
  const extendedReview = candidates.find(({ firstReport, latestReport }) =>
    [firstReport, latestReport].some((report) =>
      isExtensionOf({ date, previousDate }, report.date),
    ),
  );
  if (extendedReview || previousDate || review.kind === 'newUse') return extendedReview;
  const openReviews = candidates.filter(
    ({ reports, latestReport }) =>
      latestReport.date >= filing.filedDate &&
      countGapDays(latestReport, review.firstReport) <= MAX_CORRECTION_DAYS &&
      haveSharedFiler(reports, review.reports),
  );
  return openReviews.length === 1 ? openReviews[0] : undefined;
}

function continueReview(predecessor: Review, review: Review): Review {
  const move = { previousDate: predecessor.latestReport.date, report: review.firstReport };
  return {
    ...review,
    kind: predecessor.kind === 'newUse' ? 'newUse' : review.kind,
    reports: [...predecessor.reports, ...review.reports],
    moves: [...predecessor.moves, move],
  };
}
