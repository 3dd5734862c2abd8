import type { CalendarDate } from '@/models/calendar-date';
import { getRecentRange } from '@/models/date-range';
import type { Filters } from '@/models/list-filters';
import { US_DATASET_STATUSES } from '@/models/us/us-status';

import type { RecordQuery } from './record-list-repository';

/** One query for each region, US first. */
export type RegionalQueries = [RecordQuery, RecordQuery];

export const REGISTER_MISMATCH_QUERY: RecordQuery = {
  region: 'EU',
  flags: { isConfirmedInRegister: false },
};

export const UNKNOWN_DOSE_FORM_QUERY: RecordQuery = { region: 'EU', flags: { isDrugDevice: null } };

export const UPCOMING_QUERIES: RegionalQueries = [
  { region: 'US', flags: { hasOpenActionDate: true } },
  { region: 'EU', statuses: ['positiveOpinion'] },
];

export function buildUsListQuery(filters: Filters['us'], today: CalendarDate): RecordQuery {
  return {
    region: 'US',
    search: filters.search,
    // Applications that FDA has not approved belong to Upcoming dates.
    statuses: [...US_DATASET_STATUSES, 'announced'],
    flags: { ...requireFlags(filters.flags), ...(filters.isNovelOnly && { isNovel: true }) },
    dateRange: filters.dayCount && getRecentRange(today, filters.dayCount),
  };
}

export function buildEuListQuery(filters: Filters['eu'], today: CalendarDate): RecordQuery {
  return {
    region: 'EU',
    search: filters.search,
    statuses: filters.status ? [filters.status] : undefined,
    // A delisted record holds its last known status, which may have changed since.
    excludesDelisted: filters.status !== null,
    flags: requireFlags(filters.flags),
    dateRange: filters.dayCount && getRecentRange(today, filters.dayCount),
  };
}

function requireFlags(flags: string[]): Record<string, boolean> {
  return Object.fromEntries(flags.map((flag) => [flag, true]));
}

export function buildCellGeneQueries({ search, region }: Filters['cell-gene']): RecordQuery[] {
  const queries: RegionalQueries = [
    { region: 'US', search, flags: { isCellGeneTherapy: true } },
    { region: 'EU', search, flags: { isAtmp: true } },
  ];
  return queries.filter((query) => region === null || query.region === region);
}
