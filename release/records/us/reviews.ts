import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import type { ActionDate } from '@/models/us/action-date';
import type { RecordIndex } from '@/models/us/record-index';

import { isExtensionOf } from '../../filings/extension';
import type { Filing } from '../../sources/sec/filing';
import { getReviewKind } from './review-kind';
import {
  groupReports,
  haveSharedFiler,
  haveSharedName,
  listReportedNames,
  type DateReport,
} from './review-reports';

/** One cycle of one application at FDA, as the filings tell it. */
export interface Review {
  kind: ActionDate['kind'];
  /** Every report, those of former dates included. */
  reports: DateReport[];
  /** The first and the latest report of the current date. */
  firstReport: DateReport;
  latestReport: DateReport;
  moves: { previousDate: CalendarDate; report: DateReport }[];
  completeResponse?: { quote: string; filing: Filing };
}

export function buildReviews(
  reports: DateReport[],
  filings: Filing[],
  fdaIndex: RecordIndex,
): Review[] {
  const datedReviews = groupReports(reports).flatMap(
    (group) => createReview(group, fdaIndex) ?? [],
  );
  const reviews = new Set<Review>();
  for (const review of sortBy(datedReviews, 'firstReport.filing.filedDate', 'firstReport.date')) {
    const predecessor = findPredecessor(review, [...reviews]);
    if (predecessor) reviews.delete(predecessor);
    // A partner may first state the former date after the applicant has moved it.
    if (!isSuperseded(review, [...reviews])) {
      reviews.add(predecessor ? continueReview(predecessor, review) : review);
    }
  }
  return addCompleteResponses([...reviews], filings);
}

function createReview(reports: DateReport[], fdaIndex: RecordIndex): Review | null {
  const [firstReport] = reports;
  const latestReport = reports.at(-1);
  if (!firstReport || !latestReport) return null;
  const previousDate = reports.find((report) => report.previousDate)?.previousDate;
  const moves = previousDate ? [{ previousDate, report: firstReport }] : [];
  return { kind: getReviewKind(reports, fdaIndex), reports, firstReport, latestReport, moves };
}

function isSameMedicine(first: Review, second: Review): boolean {
  return haveSharedName(listReportedNames(first.reports), listReportedNames(second.reports));
}

function isSuperseded(review: Review, others: Review[]): boolean {
  return others.some(
    (other) =>
      other.moves.some((move) => move.previousDate === review.firstReport.date) &&
      isSameMedicine(review, other),
  );
}

/** The earlier review whose date `review` replaces. A medicine can also have several at once. */
function findPredecessor(review: Review, earlierReviews: Review[]): Review | undefined {
  const { date, filing } = review.firstReport;
  const previousDate = review.moves[0]?.previousDate ?? null;
  const news = review.reports.map((report) => report.news);
  const isStatedExtension = news.includes('extension');
  if (!isStatedExtension && news.includes('acceptance')) return undefined;

  const candidates = earlierReviews.filter(
    (earlier) =>
      (isStatedExtension || earlier.latestReport.filing.filedDate < filing.filedDate) &&
      (isStatedExtension || haveSharedFiler(earlier.reports, review.reports)) &&
      isSameMedicine(earlier, review),
  );
  const extendedReview = candidates.find((earlier) =>
    isExtensionOf({ date, previousDate }, earlier.latestReport.date),
  );
  if (extendedReview || previousDate || review.kind === 'newUse') return extendedReview;
  const openReviews = candidates.filter(
    (earlier) =>
      earlier.latestReport.date >= filing.filedDate &&
      haveSharedFiler(earlier.reports, review.reports),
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

/** A letter ends the review that was due nearest to it, unless a filing has since repeated its date. */
function addCompleteResponses(reviews: Review[], filings: Filing[]): Review[] {
  const responses = new Map<Review, Review['completeResponse']>();
  for (const filing of sortBy(filings, 'filedDate', 'url')) {
    for (const { names, quote, latestDate } of filing.statements?.completeResponses ?? []) {
      const candidates = reviews.filter(
        ({ reports, latestReport }) =>
          latestReport.filing.filedDate < latestDate &&
          reports.some((report) => report.filing.cik === filing.cik || report.isPartnered) &&
          haveSharedName(
            listReportedNames(reports),
            names.map((name) => name.text),
          ),
      );
      const review = minBy(candidates, ({ latestReport }) =>
        Math.abs(countDaysBetween(latestDate, latestReport.date)),
      );
      if (review && !responses.has(review)) responses.set(review, { quote, filing });
    }
  }
  return reviews.map((review) => ({ ...review, completeResponse: responses.get(review) }));
}
