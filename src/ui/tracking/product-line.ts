import truncate from 'lodash/truncate';

import { shortenCompanyName } from '@/models/company-name';
import type { ListedRecord } from '@/models/medicine';

import { joinDetails } from '../formatting';

// A vaccine's ingredients would otherwise push the company and the number out of the line.
const MAX_INGREDIENT_LENGTH = 28;
const MAX_COMPANY_LENGTH = 28;

/** The start of a row's detail line: "ostarixibat · Corvale Pharma". */
export function describeProduct(
  { ingredient, company }: ListedRecord['record'],
  maxIngredientLength = MAX_INGREDIENT_LENGTH,
): string {
  return joinDetails(
    shortenName(ingredient, maxIngredientLength),
    company && shortenName(shortenCompanyName(company), MAX_COMPANY_LENGTH),
  );
}

function shortenName(name: string, length: number): string {
  return truncate(name, { length, separator: /[,;]? /, omission: '…' });
}
