import {
  listApplicationBrands,
  listNamesAtApproval,
  type ApplicationBrand,
  type ApplicationSources,
} from './application-brands';
import {
  createApprovalEvent,
  createSupplementEvent,
  getApplicationUrl,
} from './application-events';
import { getApplicationDigits } from './application-number';
import { isCellGeneTherapyName } from './cell-gene-therapy';
import { formatCompanyName, formatIngredient } from './readable-case';
import { createApplicationKey } from './record-key';
import { createUsRecord, type UsRecord, type UsStatus } from './us-record';

function getBrandStatus({ isMarketed, purpleBookRows }: ApplicationBrand): UsStatus {
  const isRevoked =
    purpleBookRows.length > 0 && purpleBookRows.every((row) => row.status === 'revoked');
  if (isRevoked) return 'revoked';
  return isMarketed === false ? 'discontinued' : 'approved';
}

/** One record for each brand on the application. `reconcileUsRecords` merges those of one brand. */
export function createApplicationRecords(sources: ApplicationSources): UsRecord[] {
  return listApplicationBrands(sources).map((brand, index, brands) => {
    const isOriginalBrand = index === 0;
    const approval = createApprovalEvent(brand, isOriginalBrand, sources);
    const supplements = (sources.application?.efficacySupplementDates ?? [])
      .filter((date) => (approval.date === null ? isOriginalBrand : date > approval.date))
      .map((date) => createSupplementEvent(date, brand, brands));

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
      status: getBrandStatus(brand),
      hasMarketingStatus: brand.isMarketed !== null,
      statusDate: approval.date,
      approvalDate: approval.date,
      isNovel: isOriginalBrand && sources.compilationRow !== undefined,
      isBiosimilar: sources.purpleBookRows?.some((row) => row.isBiosimilar) ?? false,
      isCellGeneTherapy: isCellGeneTherapyName(brand.ingredient),
      sourceUrl: getApplicationUrl(sources, brand.applicationNumber),
      events: [approval, ...supplements],
    });
  });
}
