import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '../calendar-date';
import { collapseWhitespace } from '../text-folding';
import { applicationNumberSchema, normaliseApplicationNumber } from './application-number';

/** An approved NDA, BLA or ANDA. Names are as FDA writes them, usually in capitals. */
export const drugsFdaApplicationSchema = z.object({
  applicationNumber: applicationNumberSchema,
  company: z.string(),
  /** Null when FDA lists no original submission. */
  approvalDate: calendarDateSchema.nullable(),
  efficacySupplementDates: z.array(calendarDateSchema),
  /** True when there are several products and no supplement, so the original had them all. */
  isUnamended: z.boolean().optional(),
  /** One for each name and ingredient, in FDA's product order: the original product is first. */
  products: z.array(
    z.object({
      name: z.string(),
      ingredient: z.string(),
      /** Null when the marketing status is not given. */
      isDiscontinued: z.boolean().nullable(),
    }),
  ),
});
export type DrugsFdaApplication = z.infer<typeof drugsFdaApplicationSchema>;

const submissionSchema = z.object({
  submission_type: z.string(),
  submission_status: z.string().nullish(),
  submission_status_date: z.string().nullish(),
  submission_class_code: z.string().nullish(),
});
type Submission = z.infer<typeof submissionSchema>;

const productSchema = z.object({
  product_number: z.string().nullish(),
  brand_name: z.string().nullish(),
  active_ingredients: z.array(z.object({ name: z.string() })).nullish(),
  marketing_status: z.string().nullish(),
});
type Product = z.infer<typeof productSchema>;

const openFdaResultSchema = z.object({
  application_number: z.string(),
  sponsor_name: z.string(),
  submissions: z.array(submissionSchema).default([]),
  products: z.array(productSchema).default([]),
});

const TENTATIVE_MARKETING_STATUS = 'None (Tentative Approval)';

function listApprovalDates(submissions: Submission[]): CalendarDate[] {
  const dates = submissions.flatMap(({ submission_status, submission_status_date }) =>
    submission_status === 'AP' && submission_status_date
      ? submission_status_date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      : [],
  );
  return uniq(dates).sort();
}

function summariseProducts(products: Product[]): DrugsFdaApplication['products'] {
  const strengths = sortBy(products, 'product_number')
    .filter((product) => product.marketing_status !== TENTATIVE_MARKETING_STATUS)
    .map((product) => {
      const ingredientNames = (product.active_ingredients ?? []).map(({ name }) => name);
      const ingredient = uniq(ingredientNames.map(collapseWhitespace)).join('; ');
      return {
        name: collapseWhitespace(product.brand_name ?? '') || ingredient,
        ingredient,
        isDiscontinued: product.marketing_status
          ? product.marketing_status === 'Discontinued'
          : null,
      };
    })
    .filter((product) => product.name !== '');
  const groups = groupBy(strengths, ({ name, ingredient }) => `${name}|${ingredient}`);
  return Object.values(groups).flatMap((group) => sortBy(group, 'isDiscontinued').slice(0, 1));
}

/**
 * Reads one result of openFDA's drug/drugsfda, from the API or the bulk file. Returns null for an
 * application that has only tentative approvals or names no product, and throws if it is malformed.
 */
export function parseDrugsFdaApplication(openFdaResult: unknown): DrugsFdaApplication | null {
  const result = openFdaResultSchema.parse(openFdaResult);
  const originals = result.submissions.filter(({ submission_type }) => submission_type === 'ORIG');
  const isApproved = originals.some(({ submission_status }) => submission_status === 'AP');
  // A court can vacate an approval, which leaves an approved original with only tentative products.
  const isVacated =
    isApproved &&
    !result.application_number.startsWith('ANDA') &&
    result.products.every((product) => product.marketing_status === TENTATIVE_MARKETING_STATUS);
  const products = summariseProducts(
    result.products.map((product) =>
      isVacated ? { ...product, marketing_status: null } : product,
    ),
  );
  if ((originals.length > 0 && !isApproved) || products.length === 0) return null;

  const [approvalDate = null] = listApprovalDates(originals);
  // FDA files some new uses as a second original.
  const efficacySupplements = result.submissions.filter(
    (submission) =>
      submission.submission_class_code === 'EFFICACY' &&
      (submission.submission_type === 'SUPPL' ||
        listApprovalDates([submission])[0] !== approvalDate),
  );
  const isUnamended =
    products.length > 1 &&
    approvalDate !== null &&
    listApprovalDates(result.submissions).length === 1;
  return drugsFdaApplicationSchema.parse({
    applicationNumber: normaliseApplicationNumber(result.application_number),
    company: collapseWhitespace(result.sponsor_name),
    approvalDate,
    efficacySupplementDates: listApprovalDates(efficacySupplements),
    isUnamended: isUnamended || undefined,
    products,
  });
}

export function isGenericApplication({ applicationNumber }: DrugsFdaApplication): boolean {
  return applicationNumber.startsWith('ANDA');
}
