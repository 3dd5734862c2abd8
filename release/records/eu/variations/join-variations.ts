import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { countDaysBetween } from '@/models/calendar-date';
import { MIN_DAYS_BETWEEN_OPINIONS } from '@/models/eu/decision-window';

import { opinionPagesSource, type OpinionPage } from '../../../sources/eu/opinion-pages';
import { postAuthorisationSource, type Variation } from '../../../sources/eu/post-authorisation';
import type { SnapshotSet } from '../../../sources/snapshot-set';

/** What the post-authorisation report and the opinion's page say of one procedure. */
export interface JoinedVariation extends Omit<Variation, 'name'> {
  page?: OpinionPage;
}

/** By record key. An opinion's page counts even when the report lacks its row. */
export function joinVariations(snapshots: SnapshotSet): Record<string, JoinedVariation[]> {
  const pages = snapshots.getRows(opinionPagesSource);
  const reported = snapshots.getRows(postAuthorisationSource).map((row): JoinedVariation => {
    const page = pages.findLast((candidate) => describesRow(candidate, row));
    return {
      ...row,
      date: row.date ?? page?.date ?? null,
      outcome: row.outcome ?? page?.outcome ?? null,
      page,
    };
  });
  const unreported = pages
    .filter((page) => !isWithdrawalPage(page))
    .filter((page) => page.date && !reported.some((row) => describesRow(page, row)))
    .map((page) => ({ ...page, isWithdrawn: false, publishedDate: null, page }));
  const variations = uniqBy([...reported, ...unreported], ({ url, isWithdrawn, date }) =>
    [url, isWithdrawn, date].join(),
  );
  return groupBy(sortBy(variations, 'date', 'url'), 'recordKey');
}

function isWithdrawalPage({ withdrawnRequest }: OpinionPage): boolean {
  return withdrawnRequest !== undefined;
}

/** An address alone does not join them, since EMA reuses it for a later meeting's opinion. */
function describesRow(page: OpinionPage, row: JoinedVariation): boolean {
  if (row.isWithdrawn !== isWithdrawalPage(page)) return false;
  if (page.url !== row.url || page.recordKey !== row.recordKey) return false;
  const rowDate = row.date ?? row.publishedDate;
  if (page.date === null || rowDate === null) return row.date === null;
  return Math.abs(countDaysBetween(page.date, rowDate)) < MIN_DAYS_BETWEEN_OPINIONS;
}
