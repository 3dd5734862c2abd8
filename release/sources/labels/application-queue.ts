import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { countDaysBetween, type CalendarDate } from '@/models/calendar-date';
import { getApplicationDigits } from '@/models/us/application-number';
import { isGenericApplication } from '@/models/us/drugs-fda-application';

import type { SnapshotSet } from '../snapshot-set';
import { drugsFdaSource } from '../us/drugs-fda';
import { purpleBookSource } from '../us/purple-book';
import type { UsLabelRow } from './label-rows';

export const RELISTING_INTERVAL_DAYS = 7;
const EPOCH_DATE = '1970-01-01';

export interface MarketedApplication {
  applicationNumber: string;
  holder: string;
  productNames: string[];
}

/** Newest approval first. Only the Purple Book has vaccines, and cell and gene therapies. */
export function listMarketedApplications(snapshots: SnapshotSet): MarketedApplication[] {
  const products = [
    ...snapshots
      .getRows(drugsFdaSource)
      .filter((application) => !isGenericApplication(application))
      .flatMap((application) =>
        application.products
          .filter((product) => !product.isDiscontinued)
          .map(({ name }) => ({ ...application, name })),
      ),
    ...snapshots.getRows(purpleBookSource).filter(({ status }) => status === 'approved'),
  ];
  if (products.length === 0) {
    throw new Error('Neither Drugs@FDA nor the Purple Book has supplied application numbers');
  }
  const newestFirst = orderBy(products, ({ approvalDate }) => approvalDate ?? '', 'desc');
  return Object.entries(groupBy(newestFirst, 'applicationNumber')).map(
    ([applicationNumber, group]) => ({
      applicationNumber,
      holder: group.map(({ company }) => company).join(' '),
      productNames: group.flatMap(({ name }) => name ?? []),
    }),
  );
}

/**
 * The applications without a current DailyMed label, and a seventh of the others for each day
 * since `lastRunDate`. Only a listing by application shows a new or retired set.
 */
export function selectDueApplications(
  applications: MarketedApplication[],
  rows: UsLabelRow[],
  lastRunDate: CalendarDate,
  today: CalendarDate,
): MarketedApplication[] {
  const currentRows = rows.filter((row) => row.source === 'dailyMed' && !row.isRetired);
  const coveredNumbers = new Set(currentRows.flatMap((row) => row.applicationNumbers));
  const lastRunDay = countDaysBetween(EPOCH_DATE, lastRunDate);
  const currentDay = countDaysBetween(EPOCH_DATE, today);
  return applications.filter(({ applicationNumber }) => {
    const offset = Number(getApplicationDigits(applicationNumber));
    const getWeekIndex = (day: number): number =>
      Math.floor((day + offset) / RELISTING_INTERVAL_DAYS);
    return (
      !coveredNumbers.has(applicationNumber) || getWeekIndex(currentDay) > getWeekIndex(lastRunDay)
    );
  });
}
