import type { Medicine } from './medicine';
import { regionSchema, type Region } from './region';
import { US_APPROVED_STATUSES } from './us/us-status';

export interface Counterparts {
  /** Products with the same ingredients in a region where the medicine is not authorised. */
  medicines: Medicine[];
  /** True when FDA has approved a generic (ANDA) of those ingredients. Generics have no record. */
  hasUsGenerics: boolean;
}

export function isAuthorisedIn(medicine: Medicine, region: Region): boolean {
  if (region === 'EU') return medicine.eu?.status === 'authorised';
  return medicine.us !== null && US_APPROVED_STATUSES.includes(medicine.us.status);
}

export function listUnauthorisedRegions(medicine: Medicine): Region[] {
  return regionSchema.options.filter((region) => !isAuthorisedIn(medicine, region));
}

/** A discontinued US product usually keeps its approval, so it rules out "not authorised" too. */
export function isCounterpartIn(medicine: Medicine, region: Region): boolean {
  return (
    isAuthorisedIn(medicine, region) || (region === 'US' && medicine.us?.status === 'discontinued')
  );
}
