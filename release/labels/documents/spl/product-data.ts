import { XmlElement, XmlText } from '@rgrove/parse-xml';
import capitalize from 'lodash/capitalize';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { collapseWhitespace } from '@/models/text-folding';
import {
  applicationNumberSchema,
  normaliseApplicationNumber,
} from '@/models/us/application-number';

import type { UsLabelRow } from '../../../sources/labels/label-rows';
import { getCode, listDescendants, selectElements } from './xml-elements';

type ProductData = Pick<
  UsLabelRow,
  'applicationNumbers' | 'brandNames' | 'form' | 'labeler' | 'registrant' | 'isRepackaged'
>;

/** The NCI codes of the business operations "repack" and "relabel". */
const REPACKAGING_CODES = ['C73606', 'C73607'];

export function readProductData(root: XmlElement, sections: XmlElement[]): ProductData {
  const listings = sections.flatMap((section) =>
    selectElements(section, 'subject', 'manufacturedProduct'),
  );
  const products = listings.flatMap((listing) => selectElements(listing, 'manufacturedProduct'));
  const labelers = selectElements(root, 'author', 'assignedEntity', 'representedOrganization');
  const registrants = labelers.flatMap((labeler) =>
    selectElements(labeler, 'assignedEntity', 'assignedOrganization'),
  );
  const hasRepackagingOperation = labelers
    .flatMap((labeler) => listDescendants(labeler, 'actDefinition'))
    .some((operation) => REPACKAGING_CODES.includes(getCode(operation) ?? ''));
  return {
    applicationNumbers: uniq(listings.flatMap(listApprovalNumbers).filter(isApplicationNumber)),
    brandNames: uniq(products.flatMap(readNames)),
    form: uniq(products.flatMap(listForms)).join('\n') || null,
    labeler: labelers.flatMap(readNames)[0] ?? null,
    registrant: registrants.flatMap(readNames)[0],
    isRepackaged: hasRepackagingOperation || products.some(hasSourceProduct),
  };
}

/** A `suffix` follows the name without a space. */
function readNames(parent: XmlElement): string[] {
  const names = selectElements(parent, 'name').map(({ children }) =>
    children.map((child) =>
      child instanceof XmlElement || child instanceof XmlText ? child.text : '',
    ),
  );
  return compact(names.map((texts) => collapseWhitespace(texts.join(' '))));
}

function listApprovalNumbers(ancestor: XmlElement): string[] {
  return listDescendants(ancestor, 'approval')
    .flatMap((approval) => selectElements(approval, 'id'))
    .map((id) => normaliseApplicationNumber(id.attributes.extension ?? ''));
}

function isApplicationNumber(text: string): boolean {
  return applicationNumberSchema.safeParse(text).success;
}

function hasSourceProduct(product: XmlElement): boolean {
  return selectElements(product, 'asEquivalentEntity', 'definingMaterialKind').some(getCode);
}

/** A kit has the forms of its medicines. Its swabs have monograph numbers; diluents are inactive. */
function listForms(product: XmlElement): string[] {
  const medicines = selectElements(product, 'part')
    .filter((part) => listApprovalNumbers(part).every(isApplicationNumber))
    .flatMap((part) => selectElements(part, 'partProduct'))
    .filter(hasActiveIngredient);
  return (medicines.length > 0 ? medicines : [product])
    .flatMap((medicine) => selectElements(medicine, 'formCode'))
    .map((form) => capitalize(form.attributes.displayName));
}

function hasActiveIngredient(product: XmlElement): boolean {
  return selectElements(product, 'ingredient').some(({ attributes }) =>
    attributes.classCode?.startsWith('ACTI'),
  );
}
