import compact from 'lodash/compact';

import { formatDate } from '@/models/calendar-date';
import { shortenCompanyName } from '@/models/company-name';
import type { RecordEvent } from '@/models/events/event';
import type { ActionDate } from '@/models/us/action-date';
import { formatBrandName, formatCompanyName } from '@/models/us/readable-case';

import type { Filing } from '../../sources/sec/filing';
import { listReportedNames } from './review-reports';
import { readReviewedUse } from './review-use';
import type { Review } from './reviews';

/** One review as the release shows it. */
export interface ReviewEntry {
  actionDate: ActionDate;
  /** Null when only a partner reports the review. */
  applicant: string | null;
  /** Every company whose filings report it. */
  filers: string[];
  events: RecordEvent[];
}

const CAPITALISED_BRAND = /^[A-Z]+$/;
const EVENT_KIND_BY_OUTCOME = {
  completeResponse: 'completeResponse',
  withdrawn: 'applicationWithdrawn',
} as const;

export function createReviewEntry(review: Review): ReviewEntry {
  const { kind, reports, latestReport, outcome } = review;
  const { date, quote, filing } = latestReport;
  const [product = '', ...otherNames] = listReportedNames(reports).map((name) =>
    CAPITALISED_BRAND.test(name) ? formatBrandName(name) : name,
  );
  const use = readReviewedUse(reports);
  const applicantReport = reports.findLast((report) => !report.isPartnered);
  return {
    actionDate: {
      product,
      otherNames,
      company: getFilerName(filing),
      use: use ?? '',
      kind,
      date,
      sourceUrl: filing.url,
      asOfDate: filing.filedDate,
      outcome: outcome?.kind ?? null,
      filing: { form: filing.form, quote },
    },
    applicant: applicantReport ? getFilerName(applicantReport.filing) : null,
    filers: reports.map((report) => getFilerName(report.filing)),
    events: listReviewEvents(review).map((event) => ({ ...event, use })),
  };
}

function getFilerName({ company }: Filing): string {
  return formatCompanyName(shortenCompanyName(company));
}

/** Each is dated by its filing, because a filing seldom says on which day FDA wrote. */
function listReviewEvents({ moves, outcome }: Review): RecordEvent[] {
  const createEvent = (kind: RecordEvent['kind'], filing: Filing, text: string): RecordEvent => ({
    kind,
    date: filing.filedDate,
    detail: `Company-reported on this day: ${text}`,
    sourceId: 'sec-filings',
    sourceUrl: filing.url,
  });
  return compact([
    ...moves.map(({ previousDate, report: { date, filing } }) =>
      createEvent(
        'actionDateMoved',
        filing,
        `from ${formatDate(previousDate)} to ${formatDate(date)}`,
      ),
    ),
    outcome &&
      createEvent(EVENT_KIND_BY_OUTCOME[outcome.kind], outcome.filing, `“${outcome.quote}”`),
  ]);
}
