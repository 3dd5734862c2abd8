import uniq from 'lodash/uniq';

import { countDaysBetween } from '../calendar-date';
import { getCompanyKey } from '../company';
import { getBiologicSuffix } from '../ingredient';
import type { ActionDate } from './action-date';
import { isAfterReviewStart } from './action-date-resolution';
import { ANNOUNCEMENT_TOLERANCE_DAYS } from './announcement-matching';
import { areIngredientsRelated } from './product-name';
import type { RecordIndex } from './record-index';
import { getRecordOrigin } from './record-origin';
import type { UsRecord } from './us-record';

/** An ambiguous match is no match. */
export function getSoleRecord(candidates: UsRecord[]): UsRecord | undefined {
  return uniq(candidates).length === 1 ? candidates[0] : undefined;
}

/** Biosimilars of one molecule differ in nothing but the suffix. */
function haveDifferentSuffixes(firstIngredient: string, secondIngredient: string): boolean {
  const suffixes = [firstIngredient, secondIngredient].map(getBiologicSuffix);
  return !suffixes.includes(null) && suffixes[0] !== suffixes[1];
}

function isApprovedNearAnnouncement(candidate: UsRecord, announced: UsRecord): boolean {
  const announcementDate = announced.events.find((event) => event.kind === 'announced')?.date;
  if (!announcementDate) return false;
  return candidate.events.some(
    ({ kind, date }) =>
      kind === 'approved' &&
      date !== null &&
      Math.abs(countDaysBetween(date, announcementDate)) <= ANNOUNCEMENT_TOLERANCE_DAYS,
  );
}

function matchAnnouncement(announced: UsRecord, index: RecordIndex): UsRecord | undefined {
  const isRelated = (candidate: UsRecord): boolean =>
    areIngredientsRelated(candidate.ingredient, announced.ingredient);
  const isNear = (candidate: UsRecord): boolean => isApprovedNearAnnouncement(candidate, announced);

  const numberMatches = index.findByApplicationDigits(announced.announcedApplicationDigits ?? '');
  const numberMatch = getSoleRecord(numberMatches.filter(isRelated));
  if (numberMatch) return numberMatch;

  // Sources word an ingredient differently, but a novel drug is never an old one of the same name.
  const brandMatches = index
    .findByBrand(announced.name)
    .filter((candidate) => !announced.isNovel || isRelated(candidate) || isNear(candidate));
  if (brandMatches.length > 0) {
    return (
      getSoleRecord(brandMatches) ??
      getSoleRecord(brandMatches.filter(isRelated)) ??
      getSoleRecord(brandMatches.filter(isNear))
    );
  }

  const ingredientMatches = index
    .findByIngredient(announced.ingredient)
    .filter((candidate) => !haveDifferentSuffixes(candidate.ingredient, announced.ingredient));
  return getSoleRecord(ingredientMatches.filter(isNear));
}

/** Where several medicines hold the ingredient, only the company tells which one is meant. */
function listIngredientMatches(actionDate: ActionDate, index: RecordIndex): UsRecord[] {
  const candidates = uniq(
    listActionDateNames(actionDate).flatMap((name) =>
      index
        .findByIngredient(name)
        .filter((candidate) => !haveDifferentSuffixes(candidate.ingredient, name)),
    ),
  );
  return candidates
    .filter(
      (candidate) =>
        candidates.length === 1 ||
        getCompanyKey(candidate.company) === getCompanyKey(actionDate.company),
    )
    .filter(
      (candidate) =>
        actionDate.kind === 'newUse' ||
        candidate.events.some(
          ({ kind, date }) =>
            (kind === 'approved' || kind === 'announced') && isAfterReviewStart(date, actionDate),
        ),
    );
}

export function listActionDateNames(actionDate: ActionDate): string[] {
  return [actionDate.product, ...actionDate.otherNames];
}

function matchActionDates(actionDates: ActionDate[], index: RecordIndex): UsRecord | undefined {
  return (
    getSoleRecord(actionDates.flatMap((actionDate) => index.findByBrand(actionDate.product))) ??
    getSoleRecord(actionDates.flatMap(listActionDateNames).flatMap(index.findByBrand)) ??
    getSoleRecord(actionDates.flatMap((actionDate) => listIngredientMatches(actionDate, index)))
  );
}

/** The indexed record that a record without an application number belongs to. */
export function matchProvisionalRecord(record: UsRecord, index: RecordIndex): UsRecord | undefined {
  return getRecordOrigin(record) === 'actionDate'
    ? matchActionDates(record.actionDates, index)
    : matchAnnouncement(record, index);
}
