import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { getLiveNumber, getLiveTitle } from '../live/live-record';
import { parseRecordCopy, type RecordCopy } from '../live/record-copy';
import { getPrimaryRecord, getRegionalRecord, listOtherBrands, type Medicine } from '../medicine';
import { regionSchema, type Region } from '../region';

export const MAX_NOTE_LENGTH = 1000;

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export const noteSchema = z
  .string()
  .refine(
    (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
    'A note can have at most 1,000 characters.',
  );

/** What a star points to. It holds its own copy of the names, so it outlives the cache. */
export interface WatchTarget {
  targetType: 'medicine' | 'device' | 'trial';
  targetId: string;
  name: string;
  description: string;
  /** The region whose brand names a medicine. */
  region: Region | null;
  /** The newest copy seen of a device, recall or trial, so that opening it needs no request. */
  liveRecord: unknown;
  liveDataDate: RecordCopy['dataDate'];
  liveRetrievedAt: RecordCopy['retrievedAt'];
}

export interface WatchItem extends WatchTarget {
  id: string;
  note: string;
  createdAt: string;
  updatedAt: string;
}

/** The target keeps the brand of `preferredRegion`, as the medicine's page shows it. */
export function getMedicineTarget(medicine: Medicine, preferredRegion?: Region): WatchTarget {
  const record = getPrimaryRecord(medicine, preferredRegion);
  return {
    targetType: 'medicine',
    targetId: medicine.id,
    name: record.name,
    description: compact([...listOtherBrands(medicine, record.name), record.ingredient]).join(
      ' · ',
    ),
    region: record === medicine.us ? 'US' : 'EU',
    liveRecord: null,
    liveDataDate: null,
    liveRetrievedAt: null,
  };
}

/** Points `item` at `medicine` under the brand by which it was starred. */
export function retargetItem(item: WatchItem, medicine: Medicine): WatchItem {
  // Format 1 stored no region.
  const region = item.region ?? findBrandRegion(medicine, item.name);
  return { ...item, ...getMedicineTarget(medicine, region) };
}

/** Undefined unless exactly one region has a record called `name`. */
function findBrandRegion(medicine: Medicine, name: string): Region | undefined {
  const regions = regionSchema.options.filter(
    (region) => getRegionalRecord(medicine, region)?.name === name,
  );
  return regions.length === 1 ? regions[0] : undefined;
}

/** A recall is starred as a device. */
export function getLiveTarget({ record, dataDate, retrievedAt }: RecordCopy): WatchTarget {
  return {
    targetType: record.type === 'trial' ? 'trial' : 'device',
    targetId: record.id,
    name: getLiveTitle(record),
    description: getLiveNumber(record) ?? '',
    region: null,
    liveRecord: record,
    liveDataDate: dataDate,
    liveRetrievedAt: retrievedAt,
  };
}

export function getStarredCopy(target: WatchTarget): RecordCopy | null {
  if (target.targetType === 'medicine') return null;
  return parseRecordCopy({
    record: target.liveRecord,
    dataDate: target.liveDataDate,
    retrievedAt: target.liveRetrievedAt,
  });
}

export function listStarredMedicineIds(items: WatchItem[]): string[] {
  return items.filter(({ targetType }) => targetType === 'medicine').map((item) => item.targetId);
}

export function hasSameTarget(first: WatchTarget, second: WatchTarget): boolean {
  return getWatchTargetKey(first) === getWatchTargetKey(second);
}

/**
 * Merged records can leave several items on one target. Each distinct note keeps its own item,
 * since a concatenation could exceed `MAX_NOTE_LENGTH`.
 */
export function findRedundantItems(items: WatchItem[]): WatchItem[] {
  return Object.values(groupBy(items, getWatchTargetKey)).flatMap((targetItems) => {
    const notedItems = uniqBy(
      targetItems.filter((item) => item.note !== ''),
      'note',
    );
    return notedItems.length === 0
      ? targetItems.slice(1)
      : targetItems.filter((item) => !notedItems.includes(item));
  });
}

function getWatchTargetKey(target: WatchTarget): string {
  return `${target.targetType}:${target.targetId}`;
}
