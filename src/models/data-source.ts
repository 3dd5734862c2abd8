import { z } from 'zod';

import { calendarDateSchema, countDaysBetween, type CalendarDate } from './calendar-date';
import type { Region } from './region';

export const sourceIdSchema = z.enum([
  'ema-medicines',
  'union-register',
  'union-register-pages',
  'ema-post-authorisation',
  'ema-opinion-pages',
  'critical-medicines',
  'eu-labels',
  'drugs-fda',
  'purple-book',
  'novel-approvals',
  'novel-compilation',
  'press-releases',
  'oncology-notifications',
  'drug-bulletins',
  'sec-filings',
  'action-dates',
  'cell-gene-products',
  'companion-diagnostics',
  'us-labels',
]);
export type SourceId = z.infer<typeof sourceIdSchema>;

export const MAIN_SOURCE_IDS: Record<Region, SourceId> = { US: 'drugs-fda', EU: 'ema-medicines' };

/** The other sources through which a region's list learns of a decision. */
export const SUPPORTING_SOURCE_IDS: Record<Region, SourceId[]> = {
  US: [
    'purple-book',
    'novel-approvals',
    'press-releases',
    'oncology-notifications',
    'drug-bulletins',
  ],
  EU: ['union-register', 'ema-post-authorisation'],
};

export const ACTION_DATE_SOURCE_IDS: SourceId[] = ['sec-filings', 'action-dates'];

export function isCompanyReported(sourceId: SourceId): boolean {
  return ACTION_DATE_SOURCE_IDS.includes(sourceId);
}

interface DataSource {
  title: string;
  credit: string;
  /** Stands for `credit` in a list's provenance line. */
  shortCredit: string;
  /** Data older than this has missed several of the provider's usual updates. */
  staleAfterDays: number;
  /** The publisher has to turn it on. */
  isOptional?: boolean;
}

const EMA = { credit: 'European Medicines Agency', shortCredit: 'EMA' };
const COMMISSION = { credit: 'European Commission (CC BY 4.0)', shortCredit: 'EC' };
const FDA = { credit: 'US Food and Drug Administration', shortCredit: 'FDA' };
const OPEN_FDA = { ...FDA, credit: `${FDA.credit}, through openFDA` };

export const DATA_SOURCES: Record<SourceId, DataSource> = {
  'ema-medicines': { title: 'EMA medicines table', ...EMA, staleAfterDays: 7 },
  'union-register': { title: 'Union Register', ...COMMISSION, staleAfterDays: 14 },
  'union-register-pages': {
    title: 'Union Register product pages',
    ...COMMISSION,
    staleAfterDays: 30,
  },
  'ema-post-authorisation': { title: 'EMA post-authorisation report', ...EMA, staleAfterDays: 7 },
  'ema-opinion-pages': { title: 'EMA opinion pages', ...EMA, staleAfterDays: 30 },
  'critical-medicines': {
    title: 'Union list of critical medicines',
    ...EMA,
    staleAfterDays: 550,
  },
  'eu-labels': {
    title: 'EU product information',
    credit: `${EMA.credit}; ${COMMISSION.credit}`,
    shortCredit: 'EU labels',
    staleAfterDays: 30,
  },
  'drugs-fda': { title: 'Drugs@FDA', ...OPEN_FDA, staleAfterDays: 14 },
  'purple-book': { title: 'Purple Book', ...FDA, staleAfterDays: 90 },
  'novel-approvals': { title: 'FDA novel drug approvals', ...FDA, staleAfterDays: 60 },
  'novel-compilation': {
    title: 'FDA compilation of novel drugs',
    ...FDA,
    staleAfterDays: 730,
  },
  'press-releases': { title: 'FDA press releases', ...FDA, staleAfterDays: 30 },
  'oncology-notifications': { title: 'FDA oncology notifications', ...FDA, staleAfterDays: 45 },
  'drug-bulletins': { title: 'FDA drug information bulletins', ...FDA, staleAfterDays: 30 },
  'sec-filings': {
    title: 'SEC filings',
    credit: 'Company filings, through SEC EDGAR',
    shortCredit: 'SEC',
    staleAfterDays: 7,
    isOptional: true,
  },
  'action-dates': {
    title: 'US action dates',
    credit: 'Company announcements',
    shortCredit: 'Companies',
    staleAfterDays: 45,
  },
  'cell-gene-products': {
    title: 'FDA cellular and gene therapy products',
    ...FDA,
    staleAfterDays: 270,
  },
  'companion-diagnostics': { title: 'FDA companion diagnostics', ...FDA, staleAfterDays: 270 },
  'us-labels': {
    title: 'US prescribing information',
    credit: 'DailyMed, US National Library of Medicine',
    shortCredit: 'US labels',
    staleAfterDays: 30,
  },
};

export const sourceReportSchema = z.object({
  id: sourceIdSchema,
  /** Null when the source was never supplied. */
  dataDate: calendarDateSchema.nullable(),
  readCount: z.int(),
  keptCount: z.int(),
  rejectedCount: z.int(),
  /** Why the latest fetch failed; the counts then describe the last good copy. */
  fetchError: z.string().nullable(),
});
export type SourceReport = z.infer<typeof sourceReportSchema>;

export type SourceState = 'current' | 'stale' | 'failed' | 'missing' | 'off';

export function getSourceState(report: SourceReport, today: CalendarDate): SourceState {
  if (report.dataDate === null) {
    return DATA_SOURCES[report.id].isOptional && report.fetchError === null ? 'off' : 'missing';
  }
  if (report.fetchError !== null) return 'failed';
  const ageInDays = countDaysBetween(report.dataDate, today);
  return ageInDays > DATA_SOURCES[report.id].staleAfterDays ? 'stale' : 'current';
}
