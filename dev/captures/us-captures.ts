import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import type { SnapshotSet } from '@release/sources/snapshot-set';
import { actionDatesSource } from '@release/sources/us/action-dates';
import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { drugsFdaSource, readDrugsFda } from '@release/sources/us/drugs-fda';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { readNovelApprovals } from '@release/sources/us/novel-approvals-page';
import {
  novelCompilationSource,
  readNovelCompilation,
} from '@release/sources/us/novel-compilation';
import { pressReleasesSource, readPressReleases } from '@release/sources/us/press-releases';
import { purpleBookSource, readPurpleBook } from '@release/sources/us/purple-book';

import type { CaptureOptions } from './capture-options';
import {
  appendNovelRows,
  convertActionDates,
  convertCellGeneProducts,
} from './us/converted-captures';

const PURPLE_BOOK_DATE = '2025-04-30';
const COMPILATION_DATE = '2024-12-31';
const NOVEL_PAGE_YEAR = 2026;
const NOVEL_PAGE_DATE = '2026-09-14';

export async function loadUsCaptures(
  snapshots: SnapshotSet,
  { capturesDirectory }: CaptureOptions,
): Promise<void> {
  const readBytes = (file: string): Promise<Buffer> =>
    readFile(path.join(capturesDirectory, 'us', file));
  const readText = async (file: string): Promise<string> =>
    new TextDecoder().decode(await readBytes(file));

  const bulkZip = await readBytes('drugsfda-bulk/drug-drugsfda_2026-07.converted.json.zip');
  snapshots.setSnapshot(drugsFdaSource, readDrugsFda([bulkZip]));

  const purpleBookCsv = await readText('cber/purplebook_2025-04.csv');
  snapshots.setSnapshot(purpleBookSource, readPurpleBook(purpleBookCsv, PURPLE_BOOK_DATE));

  const novelHtml = await readText('novel/novel-drug-approvals-2026_2026-09-14.fragment.html');
  const novelPage = readNovelApprovals(novelHtml, NOVEL_PAGE_YEAR, NOVEL_PAGE_DATE);
  const laterNovelTsv = await readText('novel/novel-2026-rows-41-47.converted.tsv');
  snapshots.setSnapshot(
    novelApprovalsSource,
    appendNovelRows(novelPage, laterNovelTsv, NOVEL_PAGE_YEAR),
  );

  const compilationCsv = await readText('novel/cder-nme-compilation_1985-2024.csv');
  snapshots.setSnapshot(
    novelCompilationSource,
    readNovelCompilation(parse(compilationCsv), COMPILATION_DATE),
  );

  for (const file of ['feeds/press-releases_2026-09.xml', 'feeds/press-releases_2026-10-06.xml']) {
    const storedRows = snapshots.getRows(pressReleasesSource);
    snapshots.setSnapshot(pressReleasesSource, readPressReleases(await readText(file), storedRows));
  }

  const cellGeneCsv = await readText('novel/novel-2021-2024_and_cber-cgt.converted.csv');
  snapshots.setSnapshot(cellGeneProductsSource, convertCellGeneProducts(cellGeneCsv));

  const actionDatesTsv = await readText('pdufa/pdufa-dates_as-of-2026-11-03.facts.tsv');
  snapshots.setSnapshot(
    actionDatesSource,
    convertActionDates(actionDatesTsv, snapshots.getRows(drugsFdaSource)),
  );
}
