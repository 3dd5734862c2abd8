import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';

import { getBrandKey } from '@/models/brand';
import { indexByKeys } from '@/models/key-index';
import { foldText } from '@/models/text-folding';
import { getApplicationDigits } from '@/models/us/application-number';
import { isUnbranded } from '@/models/us/product-name';
import type { UsRecord } from '@/models/us/us-record';

import type { UsLabelRow } from '../sources/labels/label-rows';
import { usLabelsSource } from '../sources/labels/us-labels';
import type { SnapshotSet } from '../sources/snapshot-set';
import type { PresentationText, RecordLabel } from './record-label';

const DAILYMED_URL = 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm';

/** How well a label's name fits a record. A higher rank is better. */
const NAME_RANK = { otherBrand: 0, unbranded: 1, relatedBrand: 2, sameBrand: 3 };

function listApplicationDigits({ applicationNumbers }: { applicationNumbers: string[] }): string[] {
  return applicationNumbers.map(getApplicationDigits);
}

/** A record's other names do not count: one may be a product for another route. */
function hasBrand({ name }: UsRecord, brandName: string): boolean {
  return getBrandKey(name) === getBrandKey(brandName);
}

/** True for "Alpha" and "Alpha Starter Pack", in either order. */
function areRelatedBrands(name: string, otherName: string): boolean {
  const [key, otherKey] = [`${getBrandKey(name)} `, `${getBrandKey(otherName)} `];
  return key.startsWith(otherKey) || otherKey.startsWith(key);
}

/** `siblings` are all records of the label's application, `record` included. */
function rankName(brandName: string, record: UsRecord, siblings: UsRecord[]): number {
  if (hasBrand(record, brandName)) return NAME_RANK.sameBrand;
  if (siblings.some((sibling) => hasBrand(sibling, brandName))) return NAME_RANK.otherBrand;
  const relatedRecords = siblings.filter(({ name }) => areRelatedBrands(name, brandName));
  if (relatedRecords.length === 1 && relatedRecords[0] === record) return NAME_RANK.relatedBrand;

  // An unbranded label does not say which of an application's brands it copies.
  const lacksBrand = isUnbranded(record) || isUnbranded({ ...record, name: brandName });
  return lacksBrand && siblings.length === 1 ? NAME_RANK.unbranded : NAME_RANK.otherBrand;
}

function isHolderLabel(row: UsLabelRow, record: UsRecord): boolean {
  const [companyWord] = foldText(record.company ?? '').split(' ');
  return foldText(row.labeler ?? '').split(' ')[0] === companyWord;
}

function selectLabel(
  rows: UsLabelRow[],
  record: UsRecord,
  siblings: UsRecord[],
): UsLabelRow | undefined {
  const rankRow = (row: UsLabelRow): number =>
    Math.max(...row.brandNames.map((brandName) => rankName(brandName, record, siblings)));
  return orderBy(
    rows.filter((row) => rankRow(row) > NAME_RANK.otherBrand),
    [
      (row) => !row.isRepackaged,
      rankRow,
      (row) => isHolderLabel(row, record),
      'effectiveDate',
      'setId',
    ],
  ).at(-1);
}

/** An unbranded copy, or the label of one of a record's names, may cover only some of its products. */
function coversEveryName(rows: UsLabelRow[], { name, otherNames }: UsRecord): boolean {
  const brandKeys = new Set(rows.flatMap((row) => row.brandNames).map(getBrandKey));
  return [name, ...otherNames].every((recordName) => brandKeys.has(getBrandKey(recordName)));
}

function convertLabelRow(row: UsLabelRow): PresentationText {
  return {
    form: row.form,
    indicationText: row.indicationText,
    dosing: row.dosing,
    mechanismText: row.mechanismText,
    pharmacologicClasses: row.pharmacologicClasses,
    retrievedDate: row.retrievedDate,
    sourceUrl: `${DAILYMED_URL}?${new URLSearchParams({ setid: row.setId })}`,
  };
}

/** Each application of a record gives at most one presentation. */
export function matchUsLabels(
  records: UsRecord[],
  snapshots: SnapshotSet,
): Map<string, RecordLabel> {
  const rowsByApplication = indexByKeys(snapshots.getRows(usLabelsSource), listApplicationDigits);
  const recordsByApplication = indexByKeys(records, listApplicationDigits);

  const labels = new Map<string, RecordLabel>();
  for (const record of records) {
    const selectedRows = listApplicationDigits(record).map((digits) =>
      selectLabel(
        rowsByApplication.get(digits) ?? [],
        record,
        recordsByApplication.get(digits) ?? [],
      ),
    );
    const rows = uniq(compact(selectedRows));
    if (rows.length === 0) continue;
    labels.set(record.key, {
      region: 'US',
      origin: 'label',
      mayHaveOtherPresentations: selectedRows.includes(undefined) || !coversEveryName(rows, record),
      presentations: rows.map(convertLabelRow),
    });
  }
  return labels;
}
