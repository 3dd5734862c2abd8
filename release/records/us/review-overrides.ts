import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { getCompanyKey } from '@/models/company';
import type { ActionDate } from '@/models/us/action-date';
import type { RecordIndex } from '@/models/us/record-index';
import { listActionDateNames } from '@/models/us/record-matching';

import type { Filing } from '../../sources/sec/filing';
import type { ActionDateRow } from '../../sources/us/action-dates';
import { createReviewEntry, type ReviewEntry } from './review-entry';
import { addOutcomes } from './review-outcomes';
import {
  getNameKey,
  groupReports,
  haveSharedName,
  listDateReports,
  listReportedNames,
  type DateReport,
} from './review-reports';
import { buildReviews, countGapDays, MAX_CORRECTION_DAYS, type Review } from './reviews';

/** One entry for each review: the filings' reviews, as the publisher's table adds to and corrects them. */
export function listReviewEntries(
  filings: Filing[],
  tableRows: ActionDateRow[],
  fdaIndex: RecordIndex,
): ReviewEntry[] {
  const [hidingRows, rows] = partition(tableRows, 'isHidden');
  const reports = groupReports(listDateReports(filings))
    .filter((group) => !hidingRows.some((row) => isRowOfReports(row, group)))
    .flat();
  const reviews = addOutcomes(buildReviews(reports, fdaIndex), filings);
  const reviewsByRow = new Map(rows.map((row) => [row, findReview(row, reviews)]));
  const overriddenReviews = new Set(reviewsByRow.values());
  return [
    ...rows.map((row) => applyRow(row, reviewsByRow.get(row))),
    ...reviews.filter((review) => !overriddenReviews.has(review)).map(createReviewEntry),
  ];
}

function namesMedicine(row: ActionDate, reports: DateReport[]): boolean {
  return haveSharedName(listActionDateNames(row), listReportedNames(reports));
}

function isRowOfReports(row: ActionDate, reports: DateReport[]): boolean {
  return reports.some(({ date }) => date === row.date) && namesMedicine(row, reports);
}

function findReview(row: ActionDate, reviews: Review[]): Review | undefined {
  const hasRowDate = ({ latestReport, moves }: Review): boolean =>
    latestReport.date === row.date || moves.some((move) => move.previousDate === row.date);
  const namedReviews = reviews.filter(({ reports }) => namesMedicine(row, reports));
  const datedReview = namedReviews.find(hasRowDate);
  // A medicine can have several new uses under review, which only their dates tell apart.
  if (datedReview || row.kind === 'newUse' || row.outcome !== null) return datedReview;

  const isByRowCompany = ({ filing }: DateReport): boolean =>
    getCompanyKey(filing.company) === getCompanyKey(row.company);
  const nearReviews = namedReviews.filter(
    (review) =>
      review.kind === row.kind &&
      !review.outcome &&
      countGapDays(row, review.latestReport) <= MAX_CORRECTION_DAYS,
  );
  return (
    minBy(nearReviews, (review) => countGapDays(row, review.latestReport)) ??
    reviews.find(
      (review) =>
        review.kind === row.kind && hasRowDate(review) && review.reports.some(isByRowCompany),
    )
  );
}

/** The row wins, except over a move or an outcome that was filed after it was checked. */
function applyRow(row: ActionDate, review: Review | undefined): ReviewEntry {
  if (!review) {
    return { actionDate: row, applicant: row.company, filers: [], events: [] };
  }
  const { actionDate: filed, filers, events } = createReviewEntry(review);
  const [, ...otherNames] = uniqBy([row, filed].flatMap(listActionDateNames), getNameKey);
  const isOutdated = row.outcome === null && events.some(({ date }) => date && date > row.asOfDate);
  const { product, kind, use } = row;
  return {
    actionDate: isOutdated
      ? { ...filed, product, otherNames, kind, use: use || filed.use }
      : { ...row, otherNames },
    applicant: row.company,
    filers,
    events: events.filter((event) => row.outcome === null || event.kind === 'actionDateMoved'),
  };
}
