import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import moment from 'moment';

import { addDays } from '@/models/calendar-date';
import { fetchSources } from '@release/archive/fetch-sources';
import { loadHistory, saveHistory } from '@release/archive/history-store';
import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { buildRelease } from '@release/build-release';
import { emaMedicinesSource } from '@release/sources/eu/ema-medicines';
import { actionDatesSource } from '@release/sources/us/action-dates';
import { drugsFdaSource } from '@release/sources/us/drugs-fda';

import { buildEmaWorkbook, EMA_ROW } from '../../support/provider-files';
import {
  buildOpenFdaApplication,
  buildOpenFdaProduct,
  buildSubmission,
} from '../../support/us-builders';

const FIRST_DATE = '2026-07-01';
const BULK_FILE_URL = 'https://download.open.fda.gov/drug/drugsfda/drugsfda.json.zip';
const ACTION_DATES_HEADER =
  'Product,Other names,Company,Use,Kind,Action date,Source link,As of,Outcome';

/** Each is authorised in both regions. One row is less than a tenth of its source. */
const NAMES =
  'Velmora Quorzel Tembrio Nuvexa Orbexa Dalvira Kestrin Lumavo Pravex Sorbina Wexolo Zandrix'.split(
    ' ',
  );

export const ACTION_DATE_LINE =
  'Tessaprin,,Norvane,gout,first approval,2027-03-18,https://example.org,2026-06-15,';

export const getDate = (day: number) => addDays(FIRST_DATE, day);

/** `overrides` apply to the first row, Velmora's. */
export function buildEmaRows(overrides = {}) {
  return NAMES.map((name, index) => ({
    ...EMA_ROW,
    'Name of medicine': name,
    'EMA product number': `EMEA/H/C/00${9001 + index}`,
    'International non-proprietary name (INN) / common name': `${name.toLowerCase()}nib`,
    'Medicine URL': `https://www.ema.europa.eu/en/medicines/human/EPAR/${name.toLowerCase()}`,
    ...(index === 0 && overrides),
  }));
}

export function buildApplications(overrides = {}) {
  return NAMES.map((name, index) =>
    buildOpenFdaApplication({
      application_number: `NDA${900001 + index}`,
      submissions: [
        buildSubmission('2024-03-14'),
        buildSubmission('2025-05-06', 'SUPPL', 'AP', 'EFFICACY'),
      ],
      products: [
        buildOpenFdaProduct({ brand_name: name, active_ingredients: [{ name: `${name}nib` }] }),
      ],
      ...(index === 0 && overrides),
    }),
  );
}

/** Runs the real readers, the archive and the build on one day's files, which are sound by default. */
export async function runDay(archiveDirectory: string, day: number, files = {}) {
  const today = getDate(day);
  const {
    emaRows = buildEmaRows(),
    applications = buildApplications(),
    actionDateLines = [ACTION_DATE_LINE],
    dataDate = today,
    isHostDown = false,
  } = files;
  const actionDatesFile = path.join(archiveDirectory, 'action-dates.csv');
  writeFileSync(actionDatesFile, [ACTION_DATES_HEADER, ...actionDateLines].join('\n'));

  const encodeJson = (value) => new Uint8Array(strToU8(JSON.stringify(value)));
  const downloadBytes = async (url: string) => {
    if (isHostDown) throw new Error('The host is down');
    if (url.endsWith('.xlsx'))
      return buildEmaWorkbook(emaRows, [moment(dataDate).format('DD/MM/YYYY')]);
    return url === BULK_FILE_URL
      ? zipSync({
          'drugsfda.json': encodeJson({ meta: { last_updated: dataDate }, results: applications }),
        })
      : encodeJson({ results: { drug: { drugsfda: { partitions: [{ file: BULK_FILE_URL }] } } } });
  };
  const sources = [emaMedicinesSource, drugsFdaSource, actionDatesSource];
  const snapshots = await fetchSources(archiveDirectory, sources, {
    ...OFFLINE_ENVIRONMENT,
    today,
    actionDatesFile,
    downloadBytes,
  });
  const { history } = await buildRelease({
    snapshots,
    previousRelease: await loadHistory(archiveDirectory),
    publishedAt: new Date(today),
  });
  await saveHistory(archiveDirectory, history);

  return {
    medicines: history.medicines,
    findMedicine: (id: string) => history.medicines.find(({ aliases }) => aliases.includes(id)),
    notes: sources.flatMap((source) => snapshots.getSnapshot(source)?.notes ?? []),
    errors: sources.flatMap(({ id }) => snapshots.getReport(id).fetchError ?? []),
  };
}
