import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { secFilingsSource } from '@release/sources/sec/sec-filings';
import type { SnapshotSet } from '@release/sources/snapshot-set';
import { actionDatesSource } from '@release/sources/us/action-dates';
import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { drugBulletinsSource, readDrugBulletins } from '@release/sources/us/drug-bulletins';
import { drugsFdaSource, readDrugsFda } from '@release/sources/us/drugs-fda';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { readNovelApprovals } from '@release/sources/us/novel-approvals-page';
import {
  novelCompilationSource,
  readNovelCompilation,
} from '@release/sources/us/novel-compilation';
import { oncologyNotificationsSource } from '@release/sources/us/oncology-notifications';
import { pressReleasesSource, readPressReleases } from '@release/sources/us/press-releases';
import { purpleBookSource } from '@release/sources/us/purple-book';
import { readWorkbookText } from '@release/sources/workbook';

import type { CaptureOptions } from './capture-options';
import {
  appendNovelRows,
  convertActionDates,
  convertCellGeneProducts,
  convertOncologyNotifications,
} from './us/converted-captures';
import { addEfficacySupplements } from './us/efficacy-supplements';
import { convertFilings } from './us/filing-captures';
import { convertPurpleBook } from './us/purple-book-capture';

const COMPILATION_DATE = '2025-12-31';
const NOVEL_PAGE_YEAR = 2026;
const NOVEL_PAGE_DATE = '2026-09-14';

export async function loadUsCaptures(
  snapshots: SnapshotSet,
  { capturesDirectory }: CaptureOptions,
): Promise<void> {
  const readBytes = (file: string): Promise<Buffer> => readFile(path.join(capturesDirectory, file));
  const readText = async (file: string): Promise<string> =>
    new TextDecoder().decode(await readBytes(file));

  const bulkZip = await readBytes('us/drugsfda-bulk/drug-drugsfda_2026-07.converted.json.zip');
  snapshots.setSnapshot(
    drugsFdaSource,
    await addEfficacySupplements(readDrugsFda([bulkZip]), capturesDirectory),
  );

  const purpleBookGzip = await readBytes(
    'labels/us/purple-book/purplebook-november-2026.trimmed.csv.gz',
  );
  const earlierPurpleBookCsv = await readText('us/cber/purplebook_2025-04.csv');
  snapshots.setSnapshot(
    purpleBookSource,
    convertPurpleBook(gunzipSync(purpleBookGzip).toString(), earlierPurpleBookCsv),
  );

  const novelHtml = await readText('formats/novel-drug-approvals-2026.html');
  const novelPage = readNovelApprovals(novelHtml, NOVEL_PAGE_YEAR, NOVEL_PAGE_DATE);
  const laterNovelTsv = await readText('us/novel/novel-2026-rows-41-47.converted.tsv');
  snapshots.setSnapshot(
    novelApprovalsSource,
    appendNovelRows(novelPage, laterNovelTsv, NOVEL_PAGE_YEAR),
  );

  const compilationWorkbook = await readBytes('formats/nme-compilation-1985-2025.xlsx');
  snapshots.setSnapshot(
    novelCompilationSource,
    readNovelCompilation(
      await readWorkbookText(compilationWorkbook, 'The compilation'),
      COMPILATION_DATE,
    ),
  );

  for (const file of [
    'us/feeds/press-releases_2026-09.xml',
    'us/feeds/press-releases_2026-10-06.xml',
  ]) {
    const storedRows = snapshots.getRows(pressReleasesSource);
    snapshots.setSnapshot(pressReleasesSource, readPressReleases(await readText(file), storedRows));
  }

  const notificationsTsv = await readText(
    'events/us/oncology/notifications_2026-12-22.converted.tsv',
  );
  snapshots.setSnapshot(
    oncologyNotificationsSource,
    convertOncologyNotifications(notificationsTsv),
  );

  const bulletinsXml = await readText(
    'events/us/feeds/drug-information-bulletins_2026-11-06.trimmed.xml',
  );
  snapshots.setSnapshot(drugBulletinsSource, readDrugBulletins(bulletinsXml, []));

  const cellGeneJson = await readText('formats/cell-gene-products.cells.json');
  snapshots.setSnapshot(cellGeneProductsSource, convertCellGeneProducts(cellGeneJson));

  const passagesGzip = await readBytes(
    'events/us/pdufa/filing-passages_2016-2026.converted.jsonl.gz',
  );
  const sentencesJsonLines = await readText(
    'events/us/pdufa/filing-sentences_2025-2026.converted.jsonl',
  );
  snapshots.setSnapshot(
    secFilingsSource,
    convertFilings(gunzipSync(passagesGzip).toString(), sentencesJsonLines),
  );

  const actionDatesTsv = await readText('us/pdufa/pdufa-dates_as-of-2026-11-03.facts.tsv');
  snapshots.setSnapshot(
    actionDatesSource,
    convertActionDates(actionDatesTsv, snapshots.getRows(drugsFdaSource)),
  );
}
