import { strFromU8 } from 'fflate';
import difference from 'lodash/difference';
import { z } from 'zod';

import { addDays, calendarDateSchema, countDaysBetween } from '@/models/calendar-date';
import { describeError } from '@/models/error-description';
import {
  drugsFdaApplicationSchema,
  parseDrugsFdaApplication,
  type DrugsFdaApplication,
} from '@/models/us/drugs-fda-application';
import { OPEN_FDA_URL } from '@/services/open-fda';

import { readRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { unzipFiles } from '../zip';

const DOWNLOAD_INDEX_URL = `${OPEN_FDA_URL}/download.json`;

// A supplement that moves by up to a month has had its date corrected.
const MAX_CORRECTION_DAYS = 31;
// An older application without any supplement probably has an incomplete history.
const MAX_UNAMENDED_DAYS = 365;

const downloadIndexSchema = z.object({
  results: z.object({
    drug: z.object({ drugsfda: z.object({ partitions: z.array(z.object({ file: z.url() })) }) }),
  }),
});

const partitionSchema = z.object({
  meta: z.object({ last_updated: calendarDateSchema }),
  results: z.array(z.looseObject({ application_number: z.unknown().optional() })),
});

export const drugsFdaSource: Source<DrugsFdaApplication> = {
  id: 'drugs-fda',
  rowSchema: drugsFdaApplicationSchema,
  readerVersion: 2,
  isCumulative: true,
  retention: {
    describeRow: ({ products, applicationNumber }) => `${products[0]?.name} (${applicationNumber})`,
    // An NDA that is deemed a BLA keeps its digits.
    listKeys: ({ applicationNumber }) => [
      applicationNumber,
      applicationNumber.replace(/^NDA/, 'BLA'),
    ],
    listIdentifiers: ({ applicationNumber }) => [applicationNumber],
    fillGaps,
    keepsDelistedRows: true,
  },
  usuallyFilledFields: ['approvalDate', 'products.ingredient'],
  listPastDates: (row) => [row.approvalDate, ...row.efficacySupplementDates],
  async fetchSnapshot({ downloadBytes }) {
    const urls = readPartitionUrls(await downloadBytes(DOWNLOAD_INDEX_URL));
    return readDrugsFda(await Promise.all(urls.map((url) => downloadBytes(url))));
  },
};

export function readDrugsFda(zipFiles: Uint8Array[]): Snapshot<DrugsFdaApplication> {
  const partitions = zipFiles.map(readPartition);
  if (!partitions[0]) throw new Error("openFDA's download index lists no Drugs@FDA file");
  const dataDate = partitions[0].meta.last_updated;
  const completeHistoryDate = addDays(dataDate, -MAX_UNAMENDED_DAYS);
  const parseResult = (result: unknown): DrugsFdaApplication | null => {
    const row = parseDrugsFdaApplication(result);
    return row?.approvalDate && row.approvalDate < completeHistoryDate
      ? { ...row, isUnamended: undefined }
      : row;
  };
  return {
    dataDate,
    ...readRows(
      partitions.flatMap((partition) => partition.results),
      parseResult,
      (result) => `Application ${result.application_number}`,
    ),
  };
}

/** FDA never takes an approved submission back, so one that a row no longer has is a gap. */
function fillGaps(row: DrugsFdaApplication, lastGoodRow: DrugsFdaApplication): DrugsFdaApplication {
  const dates = row.efficacySupplementDates;
  const addedDates = difference(dates, lastGoodRow.efficacySupplementDates);
  const lostDates = difference(lastGoodRow.efficacySupplementDates, dates).filter((date) =>
    addedDates.every((added) => Math.abs(countDaysBetween(date, added)) > MAX_CORRECTION_DAYS),
  );
  return {
    ...row,
    approvalDate: row.approvalDate ?? lastGoodRow.approvalDate,
    efficacySupplementDates: [...dates, ...lostDates].sort(),
  };
}

function readPartitionUrls(bytes: Uint8Array): string[] {
  try {
    const index = downloadIndexSchema.parse(JSON.parse(strFromU8(bytes)));
    return index.results.drug.drugsfda.partitions.map((partition) => partition.file);
  } catch (error) {
    throw new Error(
      `openFDA's download index is an error page or has an unknown layout: ${describeError(error)}`,
    );
  }
}

function readPartition(zipFile: Uint8Array): z.infer<typeof partitionSchema> {
  try {
    const [jsonFile = new Uint8Array()] = Object.values(unzipFiles(zipFile));
    return partitionSchema.parse(JSON.parse(strFromU8(jsonFile)));
  } catch (error) {
    if (error instanceof RangeError) throw error;
    throw new Error(
      `Drugs@FDA is an error page, a damaged zip or has an unknown layout: ${describeError(error)}`,
    );
  }
}
