import path from 'node:path';

import keyBy from 'lodash/keyBy';
import union from 'lodash/union';
import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';
import { applicationNumberSchema } from '@/models/us/application-number';
import type { DrugsFdaApplication } from '@/models/us/drugs-fda-application';
import type { Snapshot } from '@release/sources/snapshot';

import { readGzippedJsonLines } from '../labels/json-lines';

const CAPTURE_FILE = 'events/us/efficacy/efficacy-supplements_2019-2026.converted.jsonl.gz';
export const SUPPLEMENTS_CAPTURE_DATE = '2026-09-16';

const supplementSchema = z.object({
  application_number: applicationNumberSchema,
  sponsor_name: z.string(),
  brand_name: z.string(),
  substance_name: z.string(),
  decision_date: calendarDateSchema,
});

/**
 * Adds the supplements since July 2019, which the bulk capture lacks. `bulkFile` keeps its date,
 * because its original approvals end there. An application that it lacks has no date or status.
 */
export async function addEfficacySupplements(
  bulkFile: Snapshot<DrugsFdaApplication>,
  capturesDirectory: string,
): Promise<Snapshot<DrugsFdaApplication>> {
  const file = path.join(capturesDirectory, CAPTURE_FILE);
  const applications = keyBy(bulkFile.rows, 'applicationNumber');
  const productsByName = keyBy(
    bulkFile.rows.flatMap((application) => application.products),
    'name',
  );
  for (const supplement of await readGzippedJsonLines(file, supplementSchema)) {
    const { application_number: applicationNumber, brand_name: name } = supplement;
    const ingredient = supplement.substance_name || (productsByName[name]?.ingredient ?? '');
    const application = applications[applicationNumber] ?? {
      applicationNumber,
      company: supplement.sponsor_name,
      approvalDate: null,
      efficacySupplementDates: [],
      products: [{ name, ingredient, isDiscontinued: null }],
    };
    const dates = union(application.efficacySupplementDates, [supplement.decision_date]).sort();
    applications[applicationNumber] = { ...application, efficacySupplementDates: dates };
  }
  const rows = Object.values(applications);
  return { ...bulkFile, rows, readCount: bulkFile.readCount + rows.length - bulkFile.rows.length };
}
