import compact from 'lodash/compact';
import moment from 'moment';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { SourceId } from '@/models/data-source';
import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import type {
  Announcement,
  CellGeneProduct,
  CompilationRow,
  PurpleBookRow,
} from '@/models/us/source-rows';

import { getApplicationNumber, getSampleUrl } from './identifiers';
import { US_APPLICATIONS, US_PRODUCTS, type UsProduct } from './regional-products';

const REVOKED_LICENCE_SERIAL_NUMBER = 100;

export function createDrugsFdaApplications(today: CalendarDate): DrugsFdaApplication[] {
  return US_APPLICATIONS.filter(
    ({ category }) => category !== 'vaccine' && category !== 'cellGene',
  ).map((product) => ({
    applicationNumber: product.applicationNumber,
    company: product.company.toUpperCase(),
    approvalDate: getApprovalDate(product, today),
    efficacySupplementDates: (product.supplementDaysAgo ?? []).map((daysAgo) =>
      addDays(today, -daysAgo),
    ),
    products: [
      {
        name: product.name.toUpperCase(),
        ingredient: product.ingredient.toUpperCase(),
        isDiscontinued: product.endStatus !== undefined,
      },
    ],
  }));
}

export function createPurpleBookRows(today: CalendarDate): PurpleBookRow[] {
  return US_APPLICATIONS.filter(({ applicationType }) => applicationType === 'BLA').flatMap(
    (product) => {
      const { referenceProduct, revokedLicenceDaysAgo, secondBrand } = product;
      const row: PurpleBookRow = {
        applicationNumber: product.applicationNumber,
        name: product.name,
        ingredient: product.ingredient,
        company: product.company,
        approvalDate: getApprovalDate(product, today),
        isOriginal: true,
        isBiosimilar: product.category === 'biosimilar',
        ...(referenceProduct && { referenceProduct, isInterchangeable: true }),
        status: product.endStatus ?? 'approved',
      };
      return compact<PurpleBookRow>([
        row,
        revokedLicenceDaysAgo !== undefined && {
          ...row,
          applicationNumber: getApplicationNumber('BLA', REVOKED_LICENCE_SERIAL_NUMBER),
          approvalDate: addDays(today, -revokedLicenceDaysAgo),
          status: 'revoked',
        },
        secondBrand && {
          ...row,
          name: secondBrand.name,
          approvalDate: addDays(today, -secondBrand.approvedDaysAgo),
          isOriginal: false,
        },
      ]);
    },
  );
}

export function createNovelApprovals(today: CalendarDate): Announcement[] {
  return US_PRODUCTS.filter(
    (product) => product.category === 'novel' && isInYearlyTables(product, today),
  ).map((product) => ({
    name: product.name,
    ingredient: product.ingredient,
    date: getApprovalDate(product, today),
    summary: product.indications.join(' '),
    sourceUrl: getSampleUrl('novel-approvals', product.name),
  }));
}

export function createCompilationRows(today: CalendarDate): CompilationRow[] {
  return US_APPLICATIONS.filter(
    (product) => product.category === 'novel' && !isInYearlyTables(product, today),
  ).map((product) => ({
    applicationNumbers: [product.applicationNumber],
    name: product.name,
    ingredient: product.ingredient,
    company: product.company,
    approvalDate: getApprovalDate(product, today),
    indication: product.indications.slice(0, 2).join('\n'),
  }));
}

export function createAnnouncements(sourceId: SourceId, today: CalendarDate): Announcement[] {
  return US_PRODUCTS.flatMap(({ name, ingredient, announcements = [] }) =>
    announcements
      .filter((announcement) => (announcement.sourceId ?? 'press-releases') === sourceId)
      .map(({ daysAgo, use, pathway }) => ({
        name,
        ingredient,
        date: addDays(today, -daysAgo),
        summary: `FDA approves ${name} ${use}`,
        indication: use,
        pathway,
        sourceUrl: getSampleUrl(sourceId, name),
      })),
  );
}

export function createCellGeneProducts(): CellGeneProduct[] {
  return US_PRODUCTS.filter(({ category }) => category === 'cellGene').map(
    ({ name, ingredient, company }) => ({
      name,
      ingredient,
      company,
      sourceUrl: getSampleUrl('cell-gene-products', name),
    }),
  );
}

function getApprovalDate(product: UsProduct, today: CalendarDate): CalendarDate {
  return addDays(today, -product.approvedDaysAgo);
}

/** The builder reads the novel-approvals tables of this year and last; the compilation has the rest. */
function isInYearlyTables(product: UsProduct, today: CalendarDate): boolean {
  return moment.utc(getApprovalDate(product, today)).year() >= moment.utc(today).year() - 1;
}
