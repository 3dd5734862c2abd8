import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { getRegisterSerialNumber, readRegisterDate } from '@/models/eu/register-list';
import {
  procedureSchema,
  readRegisterPage,
  summariseProcedures,
} from '@/models/eu/register-procedures';
import type { RegisterPage } from '@release/records/eu/register-page';
import {
  criticalMedicinesSource,
  readCriticalMedicines,
} from '@release/sources/eu/critical-medicines';
import { emaMedicinesSource, readEmaMedicines } from '@release/sources/eu/ema-medicines';
import { readUnionRegister, unionRegisterSource } from '@release/sources/eu/union-register';
import { unionRegisterPagesSource } from '@release/sources/eu/union-register-pages';
import type { SnapshotSet } from '@release/sources/snapshot-set';

import { createSnapshot } from '../create-snapshot';
import type { CaptureOptions } from './capture-options';
import { loadVariationCaptures } from './eu-variation-captures';
import { readGzippedJsonLines } from './labels/json-lines';

const CRITICAL_LIST_DOWNLOAD_DATE = '2026-09-14';
// The converted capture states no date of its own.
const SWITCH_PROCEDURES_DATE = '2021-12-31';

const PRODUCT_PAGE_FILE_NAME = /^h(\d+)\.htm$/;

const EMA_TABLE_DIRECTORIES = ['eu/ema-medicines', 'events/eu/ema-medicines'];
const DATED_FILE_PATH = /^\d{4}-\d{2}-\d{2}.+/;

const convertedPageSchema = z.object({
  eu_number: z.string(),
  fetched: z.iso.date(),
  dataSet_proc: z.array(procedureSchema),
});

const switchRowSchema = z.object({
  eunumber: z.string(),
  emanumber: z.string(),
  proceduretype: z.string(),
  decisiondate: z.string(),
});

export async function loadEuCaptures(
  snapshots: SnapshotSet,
  options: CaptureOptions,
): Promise<void> {
  const directory = path.join(options.capturesDirectory, 'eu');
  const tableFile =
    options.emaTableFile ?? (await listEmaTableFiles(options.capturesDirectory)).at(-1);
  if (!tableFile) throw new Error(`${directory} holds no EMA table`);
  const bytes = await readFile(tableFile);
  const table = await readEmaMedicines(tableFile.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  snapshots.setSnapshot(emaMedicinesSource, table);

  const htmlDirectory = path.join(directory, 'union-register/html');
  const register = readUnionRegister(await readFile(path.join(htmlDirectory, 'reg_hum_act.htm')));
  snapshots.setSnapshot(unionRegisterSource, register);

  const pages = await readNewestPages(options.capturesDirectory);
  const pagesDate = max(pages.map(({ readDate }) => readDate)) ?? register.dataDate;
  snapshots.setSnapshot(unionRegisterPagesSource, createSnapshot(pages, pagesDate));

  await loadVariationCaptures(snapshots, options.capturesDirectory);

  const criticalList = await readFile(
    path.join(options.capturesDirectory, 'formats/union-list-critical-medicines-en.xlsx'),
  );
  snapshots.setSnapshot(
    criticalMedicinesSource,
    await readCriticalMedicines(criticalList, CRITICAL_LIST_DOWNLOAD_DATE),
  );
}

/** Oldest first: each complete table lies in a directory named for its day. */
export async function listEmaTableFiles(capturesDirectory: string): Promise<string[]> {
  const files: string[] = [];
  for (const subdirectory of EMA_TABLE_DIRECTORIES) {
    const directory = path.join(capturesDirectory, subdirectory);
    const filePaths = await readdir(directory, { recursive: true });
    const datedPaths = filePaths.filter((filePath) => DATED_FILE_PATH.test(filePath)).sort();
    files.push(...datedPaths.map((filePath) => path.join(directory, filePath)));
  }
  return files;
}

async function readNewestPages(capturesDirectory: string): Promise<RegisterPage[]> {
  const getPath = (filePath: string): string => path.join(capturesDirectory, filePath);
  const pages = await Promise.all([
    readProductPages(getPath('eu/union-register/html')),
    readProductPages(getPath('events/eu/union-register')),
    convertProductPages(getPath('events/eu/union-register/product-pages_2026.converted.jsonl.gz')),
    convertSwitchProcedures(getPath('eu/union-register/switch-procedures-to-2021.csv')),
  ]);
  return uniqBy(orderBy(pages.flat(), 'readDate', 'desc'), 'serialNumber');
}

async function convertProductPages(file: string): Promise<RegisterPage[]> {
  return (await readGzippedJsonLines(file, convertedPageSchema)).map((page) => ({
    serialNumber: getRegisterSerialNumber(page.eu_number),
    readDate: page.fetched,
    wasConditional: false,
    ...summariseProcedures(page.dataSet_proc),
  }));
}

async function readProductPages(directory: string): Promise<RegisterPage[]> {
  const pages: RegisterPage[] = [];
  for (const fileName of await readdir(directory)) {
    const serialNumber = PRODUCT_PAGE_FILE_NAME.exec(fileName)?.[1];
    if (!serialNumber) continue;
    const html = await readFile(path.join(directory, fileName), 'utf8');
    pages.push({
      serialNumber,
      readDate: readRegisterDate(html),
      wasConditional: false,
      ...readRegisterPage(html),
    });
  }
  return pages;
}

async function convertSwitchProcedures(file: string): Promise<RegisterPage[]> {
  const rows = z.array(switchRowSchema).parse(parse(await readFile(file), { columns: true }));
  return rows.map((row) => ({
    serialNumber: row.eunumber,
    readDate: SWITCH_PROCEDURES_DATE,
    wasConditional: true,
    ...summariseProcedures([
      { type: row.proceduretype, ema_number: row.emanumber, decision: { date: row.decisiondate } },
    ]),
  }));
}
