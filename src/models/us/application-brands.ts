import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import upperFirst from 'lodash/upperFirst';

import { getBrandKey, removePackagingRemark } from '../brand';
import { foldText } from '../text-folding';
import type { DrugsFdaApplication } from './drugs-fda-application';
import { isUnbranded, splitBrandNames } from './product-name';
import { formatBrandName, formatIngredient } from './readable-case';
import type { CompilationRow, PurpleBookRow } from './source-rows';

/** What each dataset holds under one application's six digits. At least one has something. */
export interface ApplicationSources {
  application?: DrugsFdaApplication;
  purpleBookRows?: PurpleBookRow[];
  compilationRow?: CompilationRow & { applicationNumber: string; use?: string };
  /** The brands that an earlier release dated with the application. */
  brandsAtApproval?: string[];
}

interface Product {
  applicationNumber: string;
  name: string;
  ingredient: string;
  company: string;
  /** Null when the source does not say. */
  isMarketed: boolean | null;
  purpleBookRow?: PurpleBookRow;
}
type ProductGroup = [Product, ...Product[]];

/** One brand on one application, with its presentations from every source. */
export interface ApplicationBrand extends Omit<Product, 'purpleBookRow'> {
  productNames: string[];
  purpleBookRows: PurpleBookRow[];
}

/** From the first strength or diluent on: "-250", " 5% in Water", " w/ Dextrose". */
const STRENGTH_OR_DILUENT = /[ ,-]+['#]?\d.*$| (?:in |and |with |w\/).*$/i;

function listProducts({
  application,
  purpleBookRows = [],
  compilationRow,
}: ApplicationSources): Product[] {
  const drugsFdaProducts =
    application?.products.map(({ name, ingredient, isDiscontinued }) => ({
      applicationNumber: application.applicationNumber,
      name,
      ingredient,
      company: application.company,
      isMarketed: isDiscontinued === null ? null : !isDiscontinued,
    })) ?? [];
  const sortedRows = sortBy(purpleBookRows, [
    (row) => !row.isOriginal,
    'approvalDate',
    'name',
    'ingredient',
    'company',
  ]);
  const purpleBookProducts = sortedRows.map((row) => ({
    ...row,
    name: row.name ?? row.ingredient,
    isMarketed: row.status === 'approved',
    purpleBookRow: row,
  }));
  const products = [...drugsFdaProducts, ...purpleBookProducts];
  if (!compilationRow) return products;
  if (products.length === 0) return [{ ...compilationRow, isMarketed: null }];
  // The compilation names the original product, whatever its product number.
  return sortBy(
    products,
    (product) => getBrandKey(product.name) !== getBrandKey(compilationRow.name),
  );
}

function removeStrength(name: string): string {
  return name.replace(STRENGTH_OR_DILUENT, '');
}

/** Compares whole words, except that sources space one name differently (Redi-Ject, RediJect). */
function startsWithName(name: string, prefix: string): boolean {
  const foldedName = foldText(name);
  const foldedPrefix = foldText(prefix);
  return (
    foldedName.startsWith(`${foldedPrefix} `) ||
    foldedName.replaceAll(' ', '') === foldedPrefix.replaceAll(' ', '')
  );
}

/** "Wegovy HD" is a presentation of Wegovy, and "Isovue-300" one of the same brand as "Isovue-370". */
export function isSameBrand(first: string, second: string): boolean {
  return (
    startsWithName(first, removeStrength(second)) || startsWithName(second, removeStrength(first))
  );
}

function listBrandNames(products: Product[]): string[] {
  return products.flatMap((product) => splitBrandNames(product.name));
}

function groupByBrand(products: Product[]): ProductGroup[] {
  const groups: ProductGroup[] = [];
  for (const product of products) {
    const names = splitBrandNames(product.name);
    const group = groups.find((members) =>
      listBrandNames(members).some((memberName) =>
        names.some((name) => isSameBrand(name, memberName)),
      ),
    );
    if (group) group.push(product);
    else groups.push([product]);
  }
  return groups;
}

/** A number stays in the name ("Prevnar 13") unless the brand's products differ in it. */
function removeVaryingStrength(name: string, productNames: string[]): string {
  const variants = productNames.filter((productName) => isSameBrand(name, productName));
  const hasStrength = STRENGTH_OR_DILUENT.test(name);
  if (!hasStrength || variants.every((variant) => startsWithName(variant, name))) return name;
  return minBy(variants.map(removeStrength), 'length') ?? name;
}

function getGroupName(group: ProductGroup): string {
  return uniqWith(splitBrandNames(group[0].name), isSameBrand)
    .map((name) => formatBrandName(removeVaryingStrength(name, listBrandNames(group))))
    .join(' / ');
}

function getUnbrandedName(group: ProductGroup): string {
  const name = removePackagingRemark(group[0].name);
  const isCommonName = group.every((product) => startsWithName(product.name, name));
  return upperFirst(formatIngredient(isCommonName ? name : group[0].ingredient));
}

function createBrand(group: ProductGroup, name: string, productNames: string[]): ApplicationBrand {
  const [{ applicationNumber, ingredient, company }] = group;
  const statuses = group.flatMap((product) => product.isMarketed ?? []);
  return {
    applicationNumber,
    name,
    productNames,
    ingredient,
    company,
    // Drugs@FDA and the Purple Book lag each other, so "discontinued" needs both to agree.
    isMarketed: statuses.length === 0 ? null : statuses.includes(true),
    purpleBookRows: group.flatMap((product) => product.purpleBookRow ?? []),
  };
}

/** The original brand comes first. The unbranded copy of a branded product is left out. */
export function listApplicationBrands(sources: ApplicationSources): ApplicationBrand[] {
  const [firstProduct, ...otherProducts] = listProducts(sources);
  if (!firstProduct) return [];
  const products: ProductGroup = [firstProduct, ...otherProducts];
  if (products.every(isUnbranded)) return [createBrand(products, getUnbrandedName(products), [])];

  return groupByBrand(products.filter((product) => !isUnbranded(product))).map((group) =>
    createBrand(group, getGroupName(group), listBrandNames(group).map(formatBrandName)),
  );
}

/** The compilation keeps the original brand's name at approval, such as Brintellix for Trintellix. */
export function listNamesAtApproval({ compilationRow }: ApplicationSources): string[] {
  return compilationRow && !isUnbranded(compilationRow) ? splitBrandNames(compilationRow.name) : [];
}
