import { z } from 'zod';

import type { CalendarDate } from '@/models/calendar-date';
import type { RegisterList } from '@/models/eu/register-list';
import { getSourceReport } from '@/models/release';
import { listLinkedMedicines } from '@/storage/release/medicine-repository';
import { getReleaseMetadata } from '@/storage/release/metadata-repository';
import { queryRelease } from '@release/publish/query-release';
import type { PublishedRelease } from '@release/publish/release-directory';

import { createSampleClearanceRecords, createSamplePmaRecords } from '../sample/devices';
import { createSampleRecallRecords } from '../sample/recalls';
import { createSampleStudies } from '../sample/trials';
import type { OpenFdaData } from './open-fda/open-fda-router';
import type { TrialRegistryData } from './trial-registry/trial-registry-router';
import { buildRegisterFromRecords } from './union-register-router';

export const faultSchema = z.enum([
  'none',
  'slow',
  'unreachable',
  'rate-limited',
  'altered-hash',
  'unavailable',
  'error-page',
]);

/** What the stand-in serves. Tests change it directly, and developers through `/control`. */
export interface StandInState {
  release: PublishedRelease;
  register: RegisterList;
  openFda: OpenFdaData;
  trialRegistry: TrialRegistryData;
  fault: z.infer<typeof faultSchema>;
  /** The path and query of every provider request so far. */
  requestUrls: string[];
}

/** The confirmations agree with `release`, so a refresh changes none of its records. */
export async function createStandInState(
  release: PublishedRelease,
  today: CalendarDate,
): Promise<StandInState> {
  const { metadata, medicines } = await queryRelease(release, async (database) => ({
    metadata: await getReleaseMetadata(database),
    medicines: await listLinkedMedicines(database),
  }));
  const euRecords = medicines.flatMap((medicine) => medicine.eu ?? []);
  return {
    release,
    register: buildRegisterFromRecords(
      euRecords,
      getSourceReport(metadata, 'union-register').dataDate ?? today,
    ),
    openFda: {
      dataDate: today,
      records: {
        'device/pma': createSamplePmaRecords(today),
        'device/510k': createSampleClearanceRecords(today),
        'device/enforcement': createSampleRecallRecords(today),
      },
    },
    trialRegistry: { dataDate: today, studies: createSampleStudies(today) },
    fault: 'none',
    requestUrls: [],
  };
}
