import moment from 'moment';

import { addDays, type CalendarDate } from '@/models/calendar-date';
import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import type {
  Announcement,
  CellGeneProduct,
  CompilationRow,
  PurpleBookRow,
} from '@/models/us/source-rows';

import { getSampleUrl } from './identifiers';
import { US_APPLICATIONS, US_PRODUCTS, type UsProduct } from './regional-products';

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
  return US_APPLICATIONS.filter(({ applicationType }) => applicationType === 'BLA').map(
    (product) => ({
      applicationNumber: product.applicationNumber,
      name: product.name,
      ingredient: product.ingredient,
      company: product.company,
      approvalDate: getApprovalDate(product, today),
      isOriginal: true,
      isBiosimilar: product.category === 'biosimilar',
      status: product.endStatus ?? 'approved',
    }),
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
  }));
}

export function createPressReleases(today: CalendarDate): Announcement[] {
  return US_PRODUCTS.flatMap(({ name, ingredient, announcement }) => {
    if (!announcement) return [];
    return {
      name,
      ingredient,
      date: addDays(today, -announcement.daysAgo),
      summary: `FDA approves ${name} ${announcement.use}`,
      sourceUrl: getSampleUrl('press-releases', name),
    };
  });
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
