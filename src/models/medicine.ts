import type { EuRecord } from './eu/eu-record';
import type { UsRecord } from './us/us-record';

/** At most one record of each region, and at least one in all, under an id that never changes. */
export interface Medicine {
  id: string;
  us: UsRecord | null;
  eu: EuRecord | null;
}

/** A medicine with every id and record key that resolves to it, its own id included. */
export interface LinkedMedicine extends Medicine {
  aliases: string[];
}

/** The record that names the medicine: EMA's, which keeps the brand's own letter case. */
export function getPrimaryRecord(medicine: Medicine): EuRecord | UsRecord {
  const isApprovedInUsOnly =
    medicine.us?.status === 'approved' && medicine.eu?.status !== 'authorised';
  const record = isApprovedInUsOnly ? medicine.us : (medicine.eu ?? medicine.us);
  if (!record) throw new Error(`Medicine ${medicine.id} has no regional record`);
  return record;
}
