import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { getBrandKey } from '@/models/brand';
import { indexByKeys } from '@/models/key-index';
import { getApplicationDigits } from '@/models/us/application-number';
import { isUnbranded } from '@/models/us/product-name';
import type { UsRecord } from '@/models/us/us-record';

import { getLabelPageUrl } from '../sources/labels/dailymed';
import type { UsLabelRow } from '../sources/labels/label-rows';
import { usLabelsSource } from '../sources/labels/us-labels';
import type { SnapshotSet } from '../sources/snapshot-set';
import { createRepackagerTest, isHolderLabel } from './labelers';
import type { PresentationText, RecordLabel } from './record-label';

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

/** The best label, and those for other dose forms that its labeler keeps as separate sets. */
function selectLabels(rows: UsLabelRow[], record: UsRecord, siblings: UsRecord[]): UsLabelRow[] {
  const rankNames = (row: UsLabelRow): number =>
    Math.max(...row.brandNames.map((brandName) => rankName(brandName, record, siblings)));
  const criteria = [
    (row: UsLabelRow) => !row.isRepackaged,
    (row: UsLabelRow) => !row.isRetired,
    rankNames,
    (row: UsLabelRow) => isHolderLabel(row, record.company),
  ];
  const candidates = orderBy(
    rows.filter((row) => rankNames(row) > NAME_RANK.otherBrand),
    [...criteria, 'effectiveDate', 'setId'],
  ).reverse();
  const [bestRow] = candidates;
  if (!bestRow) return [];
  const peers = candidates.filter(
    (row) =>
      row.labeler === bestRow.labeler &&
      row.source === bestRow.source &&
      criteria.every((criterion) => criterion(row) === criterion(bestRow)),
  );
  return uniqBy(peers, 'form');
}

/** An unbranded copy, or the label of one of a record's names, may cover only some of its products. */
function coversEveryName(rows: UsLabelRow[], { name, otherNames }: UsRecord): boolean {
  const brandKeys = new Set(rows.flatMap((row) => row.brandNames).map(getBrandKey));
  return [name, ...otherNames].every((recordName) => brandKeys.has(getBrandKey(recordName)));
}

function convertLabelRow(row: UsLabelRow): PresentationText {
  const { source, effectiveDate, labeler, isRepackaged, isRetired } = row;
  return {
    ...pick(row, 'form', 'indicationText', 'dosing', 'boxedWarning'),
    ...pick(row, 'mechanismText', 'microbiologyText', 'pharmacologicClasses', 'retrievedDate'),
    sourceUrl: getLabelPageUrl(row.setId),
    provenance: { source, date: effectiveDate, labeler, isRepackaged, isRetired },
  };
}

export function matchUsLabels(
  records: UsRecord[],
  snapshots: SnapshotSet,
): Map<string, RecordLabel> {
  const labelRows = snapshots.getRows(usLabelsSource).filter((row) => row.indicationText !== '');
  const rowsByApplication = indexByKeys(labelRows, listApplicationDigits);
  const recordsByApplication = indexByKeys(records, listApplicationDigits);
  const isRepackager = createRepackagerTest(labelRows);

  const labels = new Map<string, RecordLabel>();
  for (const record of records) {
    const selections = listApplicationDigits(record).map((digits) => {
      const candidates = (rowsByApplication.get(digits) ?? []).map((row) => ({
        ...row,
        // A holder's own label has the mark too when a contractor relabels the product.
        isRepackaged:
          (row.isRepackaged || isRepackager(row)) && !isHolderLabel(row, record.company),
      }));
      return selectLabels(candidates, record, recordsByApplication.get(digits) ?? []);
    });
    const rows = uniqBy(selections.flat(), 'setId');
    if (rows.length === 0) continue;
    labels.set(record.key, {
      region: 'US',
      origin: 'label',
      mayHaveOtherPresentations:
        selections.some((selection) => selection.length === 0) || !coversEveryName(rows, record),
      presentations: rows.map(convertLabelRow),
      // A repackager's new version only catches up with the holder's.
      changes: rows.flatMap((row) => (row.isRepackaged ? [] : (row.changes ?? []))),
    });
  }
  return labels;
}
