import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { criticalSubstanceSchema, type CriticalSubstance } from '@/models/critical-entry';
import { readRegisterDate } from '@/models/eu/register-list';
import type { RegisterPage } from '@release/records/eu/register-page';
import { criticalMedicinesSource } from '@release/sources/eu/critical-medicines';
import { emaMedicinesSource, readEmaMedicines } from '@release/sources/eu/ema-medicines';
import { readUnionRegister, unionRegisterSource } from '@release/sources/eu/union-register';
import {
  readRegisterPage,
  summariseProcedures,
  unionRegisterPagesSource,
} from '@release/sources/eu/union-register-pages';
import type { SnapshotSet } from '@release/sources/snapshot-set';

import { createSnapshot } from '../create-snapshot';
import type { CaptureOptions } from './capture-options';

// The converted captures state no date of their own.
const CRITICAL_LIST_DATE = '2026-01-19';
const SWITCH_PROCEDURES_DATE = '2021-12-31';

const PRODUCT_PAGE_FILE_NAME = /^h(\d+)\.htm$/;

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
  if (!tableFile) throw new Error(`${directory} holds no EMA workbook`);
  snapshots.setSnapshot(emaMedicinesSource, await readEmaMedicines(await readFile(tableFile)));

  const htmlDirectory = path.join(directory, 'union-register/html');
  const register = readUnionRegister(await readFile(path.join(htmlDirectory, 'reg_hum_act.htm')));
  snapshots.setSnapshot(unionRegisterSource, register);

  const pages = [
    ...(await readProductPages(htmlDirectory)),
    ...(await convertSwitchProcedures(
      path.join(directory, 'union-register/switch-procedures-to-2021.csv'),
    )),
  ];
  snapshots.setSnapshot(unionRegisterPagesSource, createSnapshot(pages, register.dataDate));

  const substances = await convertCriticalList(
    path.join(directory, 'critical-medicines/union-list-v2.1-rev1-converted.csv'),
  );
  snapshots.setSnapshot(criticalMedicinesSource, createSnapshot(substances, CRITICAL_LIST_DATE));
}

/** Oldest first: each workbook lies in a directory named for its day. */
export async function listEmaTableFiles(capturesDirectory: string): Promise<string[]> {
  const directory = path.join(capturesDirectory, 'eu/ema-medicines');
  const fileNames = await readdir(directory, { recursive: true });
  return fileNames
    .filter((fileName) => fileName.endsWith('.xlsx'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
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
  const rows = z.array(switchRowSchema).parse(await readCsv(file));
  return rows.map((row) => ({
    serialNumber: row.eunumber,
    readDate: SWITCH_PROCEDURES_DATE,
    wasConditional: true,
    ...summariseProcedures([
      { type: row.proceduretype, ema_number: row.emanumber, decision: { date: row.decisiondate } },
    ]),
  }));
}

async function convertCriticalList(file: string): Promise<CriticalSubstance[]> {
  const rows = await readCsv(file);
  return rows.map((row) =>
    criticalSubstanceSchema.parse({
      atcCode: row['ATC level 5'],
      substance: row['ATC description'],
      route: row['Route of administration'] || null,
      groupHeading: row['Group heading'] || null,
      inclusionDate: row['Date of inclusion'],
    }),
  );
}

async function readCsv(file: string): Promise<Record<string, string>[]> {
  return parse<Record<string, string>>(await readFile(file), { columns: true });
}
