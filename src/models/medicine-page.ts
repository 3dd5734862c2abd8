import compact from 'lodash/compact';
import { z } from 'zod';

import { cleanBrandName } from './brand';
import { calendarDateSchema } from './calendar-date';
import { getIngredientKey } from './ingredient';
import { getPrimaryRecord, type Medicine } from './medicine';
import type { MedicineDetail, RegionalDetail } from './medicine-detail';
import { regionSchema, type Region } from './region';

/** A longer ingredient is a description, as a vaccine's is, which no trial repeats word for word. */
const MAX_TRIAL_TERM_WORD_COUNT = 5;

const pageSectionSchema = z.enum(['indications', 'dosing', 'biomarkers', 'history']);
export type PageSection = z.infer<typeof pageSectionSchema>;

/** Where a link opens a medicine's page. An invalid parameter is ignored. */
export const pageLinkSchema = z.object({
  region: regionSchema.optional().catch(undefined),
  section: z
    .enum([...pageSectionSchema.options, 'boxedWarning'])
    .optional()
    .catch(undefined),
  /** The date of a change of `section` in the label of `region`. */
  changeDate: calendarDateSchema.optional().catch(undefined),
});
export type PageLink = z.infer<typeof pageLinkSchema>;

/** The sections that have something to say. */
export function listPageSections({ regions, events }: MedicineDetail): PageSection[] {
  const hasLabel = regions.some(({ label }) => label);
  const hasProfile = regions.some(({ profile }) => Object.values(profile).flat().length > 0);
  return compact([
    hasLabel && 'indications',
    hasLabel && 'dosing',
    (hasLabel || hasProfile) && 'biomarkers',
    events.length > 0 && 'history',
  ]);
}

/** That of `region`. Otherwise that of the record that names the medicine, if it has a label. */
export function chooseRegionalDetail(
  { medicine, regions }: MedicineDetail,
  region: Region | undefined,
): RegionalDetail | undefined {
  const labelledRegions = regions.filter(({ label }) => label);
  return (
    regions.find((regional) => regional.region === region) ??
    labelledRegions.find(({ record }) => record.key === getPrimaryRecord(medicine).key) ??
    labelledRegions[0]
  );
}

/** The registry mostly uses US names, without salts. */
export function getTrialSearchTerm(medicine: Medicine): string {
  const ingredient = medicine.us?.ingredient || medicine.eu?.ingredient || '';
  const words = compact(getIngredientKey(ingredient).split(/[+ ]/));
  return words.length > 0 && words.length <= MAX_TRIAL_TERM_WORD_COUNT
    ? words.join(' ')
    : cleanBrandName(getPrimaryRecord(medicine, 'US').name);
}
