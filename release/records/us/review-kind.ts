import uniqBy from 'lodash/uniqBy';

import { getCompanyKey } from '@/models/company';
import type { ActionDate } from '@/models/us/action-date';
import { isAfterReviewStart } from '@/models/us/action-date-resolution';
import type { RecordIndex } from '@/models/us/record-index';
import type { UsRecord } from '@/models/us/us-record';

import { listReportedNames, type DateReport } from './review-reports';

/** A review is of a new use if a filing says so, or if the medicine was approved before it began. */
export function getReviewKind(reports: DateReport[], fdaIndex: RecordIndex): ActionDate['kind'] {
  const applicationTypes = reports.map((report) => report.applicationType);
  if (applicationTypes.includes('supplement')) return 'newUse';

  const names = listReportedNames(reports);
  const filerKeys = reports.map(({ filing }) => getCompanyKey(filing.company));
  // An original application for an approved ingredient is a new product.
  const ingredientRecords = applicationTypes.includes('original')
    ? []
    : names.flatMap(fdaIndex.findByIngredient);
  const isSoleProduct = uniqBy(ingredientRecords, 'name').length === 1;
  const records = [
    ...names.flatMap(fdaIndex.findByBrand),
    ...ingredientRecords.filter(
      ({ company }) => isSoleProduct || filerKeys.includes(getCompanyKey(company)),
    ),
  ];
  const predatesReview = ({ approvalDate }: UsRecord): boolean =>
    approvalDate !== null && !reports.some((report) => isAfterReviewStart(approvalDate, report));
  return records.some(predatesReview) ? 'newUse' : 'firstApproval';
}
