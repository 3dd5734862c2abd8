import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { getLiveTitle, liveRecordSchema, type LiveRecord } from '../live/live-record';
import { getPrimaryRecord, listOtherBrands, type Medicine } from '../medicine';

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
  /** A device, recall or trial as it was starred, so that opening it needs no request. */
  liveRecord: unknown;
}

export interface WatchItem extends WatchTarget {
  id: string;
  note: string;
  createdAt: string;
  updatedAt: string;
}

export function getMedicineTarget(medicine: Medicine): WatchTarget {
  const { name, ingredient } = getPrimaryRecord(medicine);
  return {
    targetType: 'medicine',
    targetId: medicine.id,
    name,
    description: compact([...listOtherBrands(medicine, name), ingredient]).join(' · '),
    liveRecord: null,
  };
}

/** A recall is starred as a device, by its recall number. */
export function getLiveTarget(record: LiveRecord): WatchTarget {
  return {
    targetType: record.type === 'trial' ? 'trial' : 'device',
    targetId: record.id,
    name: getLiveTitle(record),
    description: record.id,
    liveRecord: record,
  };
}

export function getStarredRecord(target: WatchTarget): LiveRecord | null {
  return liveRecordSchema.safeParse(target.liveRecord).data ?? null;
}

export function hasSameTarget(first: WatchTarget, second: WatchTarget): boolean {
  return getTargetKey(first) === getTargetKey(second);
}

/**
 * Merged records can leave several items on one target. Each distinct note keeps its own item,
 * since a concatenation could exceed `MAX_NOTE_LENGTH`.
 */
export function findRedundantItems(items: WatchItem[]): WatchItem[] {
  return Object.values(groupBy(items, getTargetKey)).flatMap((targetItems) => {
    const notedItems = uniqBy(
      targetItems.filter((item) => item.note !== ''),
      'note',
    );
    return notedItems.length === 0
      ? targetItems.slice(1)
      : targetItems.filter((item) => !notedItems.includes(item));
  });
}

function getTargetKey(target: WatchTarget): string {
  return `${target.targetType}:${target.targetId}`;
}
