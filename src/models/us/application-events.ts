import compact from 'lodash/compact';
import min from 'lodash/min';

import { formatDate, type CalendarDate } from '../calendar-date';
import { DATA_SOURCES, type SourceId } from '../data-source';
import type { RecordEvent } from '../events/event';
import {
  isSameBrand,
  listNamesAtApproval,
  type ApplicationBrand,
  type ApplicationSources,
} from './application-brands';
import { getApplicationDigits, isLegacyLicence } from './application-number';

const DRUGS_FDA_PAGE_URL =
  'https://www.accessdata.fda.gov/scripts/cder/daf/index.cfm?event=overview.process&ApplNo=';
const PURPLE_BOOK_PAGE_URL = 'https://purplebooksearch.fda.gov/';
const COMPILATION_PAGE_URL =
  'https://www.fda.gov/drugs/drug-approvals-and-databases/compilation-cder-new-molecular-entity-nme-drug-and-new-biologic-approvals';

/** On this day the NDAs of insulins and other proteins were deemed BLAs. Nothing was approved. */
const BLA_TRANSITION_DATE = '2020-03-23';
const FORMER_NDA_NUMBER = /^BLA[02]/;
/** The zero of SQL Server and spreadsheet dates. */
const PLACEHOLDER_DATE = '1900-01-01';

interface SourcedDate {
  sourceId: SourceId;
  date: CalendarDate | null;
  sourceUrl?: string;
}

/** Where the Purple Book is wrong: the date of the approval letter on FDA's page for the product. */
const APPROVAL_LETTERS: Partial<Record<string, SourcedDate>> = {
  BLA125736: {
    sourceId: 'cell-gene-products',
    date: '2021-03-26',
    sourceUrl: 'https://www.fda.gov/vaccines-blood-biologics/abecma',
  },
};

function getSourceUrl(sourceId: SourceId, applicationNumber: string): string {
  if (sourceId === 'drugs-fda') return DRUGS_FDA_PAGE_URL + getApplicationDigits(applicationNumber);
  return sourceId === 'purple-book' ? PURPLE_BOOK_PAGE_URL : COMPILATION_PAGE_URL;
}

function getMainSourceId(sources: ApplicationSources): SourceId {
  if (sources.application) return 'drugs-fda';
  return sources.purpleBookRows?.length ? 'purple-book' : 'novel-compilation';
}

export function getApplicationUrl(sources: ApplicationSources, applicationNumber: string): string {
  return getSourceUrl(getMainSourceId(sources), applicationNumber);
}

function isApprovalDate(date: CalendarDate | null, applicationNumber: string): boolean {
  const isTransition = date === BLA_TRANSITION_DATE && FORMER_NDA_NUMBER.test(applicationNumber);
  return date !== null && date > PLACEHOLDER_DATE && !isTransition;
}

/** In order of precedence. Only the Purple Book dates a brand that a supplement has added. */
function listDateCandidates(
  brand: ApplicationBrand,
  isOriginalBrand: boolean,
  sources: ApplicationSources,
): SourcedDate[] {
  const rows = brand.purpleBookRows.filter((row) => row.isOriginal || !isOriginalBrand);
  const purpleBookDate: SourcedDate = {
    sourceId: 'purple-book',
    date: min(rows.map((row) => row.approvalDate)) ?? null,
  };
  const applicationDate: SourcedDate = {
    sourceId: 'drugs-fda',
    date: sources.application?.approvalDate ?? null,
  };
  if (!isOriginalBrand) {
    const isApprovedWithApplication =
      sources.application?.isUnamended || sources.brandsAtApproval?.includes(brand.name);
    return [!purpleBookDate.date && isApprovedWithApplication ? applicationDate : purpleBookDate];
  }
  return compact<SourcedDate>([
    APPROVAL_LETTERS[brand.applicationNumber],
    applicationDate,
    { sourceId: 'novel-compilation', date: sources.compilationRow?.approvalDate ?? null },
    purpleBookDate,
  ]);
}

function describeRenaming(brand: ApplicationBrand, sources: ApplicationSources): string | null {
  const names = listNamesAtApproval(sources);
  const isRenamed = names.length > 0 && !names.some((name) => isSameBrand(name, brand.name));
  return isRenamed ? `Approved under the name ${names.join(', ')}` : null;
}

export function createApprovalEvent(
  brand: ApplicationBrand,
  isOriginalBrand: boolean,
  sources: ApplicationSources,
): RecordEvent {
  const { applicationNumber } = brand;
  const candidates = listDateCandidates(brand, isOriginalBrand, sources).filter(({ date }) =>
    isApprovalDate(date, applicationNumber),
  );
  const { sourceId, date, sourceUrl }: SourcedDate = candidates[0] ?? {
    sourceId: getMainSourceId(sources),
    date: null,
  };
  const conflict = candidates.find((candidate) => candidate.date !== date);
  const mayBeReissue =
    isOriginalBrand &&
    date !== null &&
    sourceId === 'purple-book' &&
    isLegacyLicence(applicationNumber);
  const compilationRow = isOriginalBrand ? sources.compilationRow : undefined;
  const detail = compact([
    isOriginalBrand && describeRenaming(brand, sources),
    compilationRow?.acceleratedUses === 'some' && 'Accelerated for only some of its uses',
    conflict?.date &&
      `The ${DATA_SOURCES[conflict.sourceId].title} gives ${formatDate(conflict.date)}`,
    mayBeReissue && 'For a licence this old, the date may be that of a reissue',
  ]).join('. ');
  return {
    kind: 'approved',
    date,
    use: compilationRow?.use,
    isAccelerated: compilationRow?.acceleratedUses && true,
    applicationNumber,
    detail: detail || null,
    sourceId,
    sourceUrl: sourceUrl ?? getSourceUrl(sourceId, applicationNumber),
  };
}

/** No source dates the end of a licence or of marketing. */
export function createEndEvent(
  kind: 'revoked' | 'discontinued',
  { applicationNumber }: ApplicationBrand,
  sources: ApplicationSources,
): RecordEvent {
  const sourceId = kind === 'revoked' ? 'purple-book' : getMainSourceId(sources);
  return {
    kind,
    date: null,
    applicationNumber: kind === 'revoked' ? applicationNumber : undefined,
    detail: null,
    sourceId,
    sourceUrl: getSourceUrl(sourceId, applicationNumber),
  };
}

/**
 * FDA files a supplement under the application, and does not say which of `brands` it concerns. It
 * counts once, for the first of `approvedBrands` that is still marketed.
 */
export function createSupplementEvent(
  date: CalendarDate,
  brand: ApplicationBrand,
  brands: ApplicationBrand[],
  approvedBrands: ApplicationBrand[],
): RecordEvent {
  const countedBrand = approvedBrands.find(({ isMarketed }) => isMarketed) ?? approvedBrands[0];
  const otherNames = brands.filter((other) => other !== brand).map((other) => other.name);
  return {
    kind: brand === countedBrand ? 'efficacySupplement' : 'sharedSupplement',
    date,
    applicationNumber: brand.applicationNumber,
    detail:
      otherNames.length > 0 ? `The application is shared with ${otherNames.join(', ')}` : null,
    sourceId: 'drugs-fda',
    sourceUrl: getSourceUrl('drugs-fda', brand.applicationNumber),
  };
}
