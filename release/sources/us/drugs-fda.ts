import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';

import { calendarDateSchema } from '@/models/calendar-date';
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

const DOWNLOAD_INDEX_URL = `${OPEN_FDA_URL}/download.json`;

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
  isCumulative: true,
  async fetchSnapshot({ downloadBytes }) {
    const urls = readPartitionUrls(await downloadBytes(DOWNLOAD_INDEX_URL));
    return readDrugsFda(await Promise.all(urls.map((url) => downloadBytes(url))));
  },
};

export function readDrugsFda(zipFiles: Uint8Array[]): Snapshot<DrugsFdaApplication> {
  const partitions = zipFiles.map(readPartition);
  if (!partitions[0]) throw new Error("openFDA's download index lists no Drugs@FDA file");
  return {
    dataDate: partitions[0].meta.last_updated,
    ...readRows(
      partitions.flatMap((partition) => partition.results),
      parseDrugsFdaApplication,
      (result) => `Application ${result.application_number}`,
    ),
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
    const [jsonFile = new Uint8Array()] = Object.values(unzipSync(zipFile));
    return partitionSchema.parse(JSON.parse(strFromU8(jsonFile)));
  } catch (error) {
    throw new Error(
      `Drugs@FDA is an error page, a damaged zip or has an unknown layout: ${describeError(error)}`,
    );
  }
}
