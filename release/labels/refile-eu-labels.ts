import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';

import { getCompactBrandKey } from '@/models/brand';
import { findEuRecordKey, type EmaMedicine } from '@/models/eu/ema-medicine';
import { isOpinionStatus, wasEverAuthorised } from '@/models/eu/eu-status';
import { getCurrentName, getFormerNames } from '@/models/eu/product-names';
import { indexByKeys } from '@/models/key-index';

import type { EuLabelRow } from '../sources/labels/label-rows';

type FiledLabel = Pick<EuLabelRow, 'productNumber' | 'sourceUrl' | 'updatedAt'>;

const FILE_NAME_BRAND = /\/([^/]+?)-(?:epar|product-information)[^/]*$/;

/** The record key. A row of EMA's table may have no product number, and then matches no label. */
export function getProductKey({ productNumber }: { productNumber: string }): string {
  return findEuRecordKey(productNumber) ?? '';
}

/** EMA's table may still say "opinion" when the label of a new authorisation appears. */
export function mayHaveLabel({ productNumber, status }: EmaMedicine): boolean {
  if (!findEuRecordKey(productNumber)) return false;
  return wasEverAuthorised(status) || isOpinionStatus(status);
}

/**
 * Corrects the product number of each label that EMA files under a failed application or an earlier
 * authorisation. It belongs to the medicine that its file is named after, if that one has no label.
 */
export function refileEuLabels<Label extends FiledLabel>(
  labels: Label[],
  medicines: EmaMedicine[],
): Label[] {
  const medicinesByKey = keyBy(medicines, getProductKey);
  const labelKeys = new Set(labels.map(getProductKey));
  const candidatesByBrand = indexByKeys(
    medicines.filter(
      (medicine) => mayHaveLabel(medicine) && !labelKeys.has(getProductKey(medicine)),
    ),
    ({ name }) => [getCurrentName(name), ...getFormerNames(name)].map(getCompactBrandKey),
  );
  return labels.map((label) => {
    const filedMedicine = medicinesByKey[getProductKey(label)];
    if (filedMedicine?.status === 'authorised') return label;
    const hasFailed = filedMedicine && !mayHaveLabel(filedMedicine);
    const brandKey = getCompactBrandKey(FILE_NAME_BRAND.exec(label.sourceUrl)?.[1] ?? '');
    const candidates = candidatesByBrand
      .get(brandKey)
      ?.filter((medicine) => hasFailed || getProductKey(medicine) > getProductKey(label))
      .filter(({ authorisationDate, opinionDate }) => {
        const earliestDate = authorisationDate ?? opinionDate;
        return earliestDate !== null && earliestDate <= (label.updatedAt ?? '');
      });
    const owner = maxBy(candidates, getProductKey);
    return owner ? { ...label, productNumber: owner.productNumber } : label;
  });
}
