import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { CalendarDate } from '../calendar-date';
import type { RecordEvent } from '../events/event';
import {
  listApplicationBrands,
  listNamesAtApproval,
  type ApplicationBrand,
  type ApplicationSources,
} from './application-brands';
import {
  createApprovalEvent,
  createEndEvent,
  createSupplementEvent,
  getApplicationUrl,
} from './application-events';
import { getApplicationDigits } from './application-number';
import { isCellGeneTherapyName } from './cell-gene-therapy';
import { mergeInterchangeability } from './merge-records';
import { formatBrandName, formatCompanyName, formatIngredient } from './readable-case';
import { createApplicationKey } from './record-key';
import { createUsRecord, type UsRecord } from './us-record';

function getBrandStatus({
  isMarketed,
  purpleBookRows,
}: ApplicationBrand): 'approved' | 'discontinued' | 'revoked' {
  const isRevoked =
    purpleBookRows.length > 0 && purpleBookRows.every((row) => row.status === 'revoked');
  if (isRevoked) return 'revoked';
  return isMarketed === false ? 'discontinued' : 'approved';
}

function describeBiosimilarity({
  purpleBookRows,
}: ApplicationBrand): Pick<UsRecord, 'referenceProducts' | 'interchangeability'> {
  const rows = purpleBookRows.filter((row) => row.isInterchangeable !== undefined);
  if (rows.length === 0) return {};
  return {
    referenceProducts: uniq(compact(rows.map((row) => row.referenceProduct)).map(formatBrandName)),
    interchangeability: mergeInterchangeability(
      rows.map((row) => (row.isInterchangeable ? 'all' : 'none')),
    ),
  };
}

/** The brands that a supplement of `date` may concern. One that was added on that day comes first. */
function listApprovedBrands(
  approvals: { brand: ApplicationBrand; approval: RecordEvent }[],
  date: CalendarDate,
): ApplicationBrand[] {
  const knownApprovals = approvals.filter(
    ({ approval }, index) => index === 0 || (approval.date !== null && approval.date <= date),
  );
  return sortBy(knownApprovals, ({ approval }) => approval.date !== date).map(({ brand }) => brand);
}

/** One record for each brand on the application. `reconcileUsRecords` merges those of one brand. */
export function createApplicationRecords(sources: ApplicationSources): UsRecord[] {
  const brands = listApplicationBrands(sources);
  const approvals = brands.map((brand, index) => ({
    brand,
    approval: createApprovalEvent(brand, index === 0, sources),
  }));
  return approvals.map(({ brand, approval }, index) => {
    const isOriginalBrand = index === 0;
    const status = getBrandStatus(brand);
    const supplements = (sources.application?.efficacySupplementDates ?? []).flatMap((date) => {
      const approvedBrands = listApprovedBrands(approvals, date);
      return approvedBrands.includes(brand)
        ? createSupplementEvent(date, brand, brands, approvedBrands)
        : [];
    });
    const endEvents = status === 'approved' ? [] : [createEndEvent(status, brand, sources)];

    return createUsRecord({
      key: createApplicationKey(
        getApplicationDigits(brand.applicationNumber),
        isOriginalBrand ? '' : brand.name,
      ),
      name: brand.name,
      otherNames: [...brand.productNames, ...(isOriginalBrand ? listNamesAtApproval(sources) : [])],
      ingredient: formatIngredient(brand.ingredient),
      company: formatCompanyName(brand.company) || null,
      applicationNumbers: [brand.applicationNumber],
      revokedApplicationNumbers: status === 'revoked' ? [brand.applicationNumber] : undefined,
      status,
      hasMarketingStatus: brand.isMarketed !== null,
      statusDate: approval.date,
      approvalDate: approval.date,
      isNovel: isOriginalBrand && sources.compilationRow !== undefined,
      novelDate: (isOriginalBrand && sources.compilationRow && approval.date) || undefined,
      isBiosimilar: sources.purpleBookRows?.some((row) => row.isBiosimilar) ?? false,
      ...describeBiosimilarity(brand),
      isCellGeneTherapy: isCellGeneTherapyName(brand.ingredient),
      sourceUrl: getApplicationUrl(sources, brand.applicationNumber),
      events: [approval, ...supplements, ...endEvents],
    });
  });
}
