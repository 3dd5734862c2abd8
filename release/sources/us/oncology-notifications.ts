import type { CalendarDate } from '@/models/calendar-date';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import { isApprovalTitle } from '../../records/us/approval-wording';
import { listNotifiedMedicines } from '../../records/us/oncology-announcement';
import { downloadText } from '../download-text';
import { readHtmlTable, type HtmlCell } from '../html-table';
import { readRows, requireRows } from '../read-rows';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { addStoredRows, FEED_RECORDING_COUNT } from './announcement-feed';

const PAGE_URL =
  'https://www.fda.gov/drugs/cancer-approvals/oncology-cancerhematologic-malignancies-approval-notifications';
const TITLE = "FDA's oncology notifications page";
// The third column, "Date", is the day of posting. The description has the day of the decision.
const HEADERS = ['Webpage', 'Description'];
const LABELLING_CHANGE = /\blabeling\b/i;

export const oncologyNotificationsSource: Source<Announcement> = {
  id: 'oncology-notifications',
  rowSchema: announcementSchema,
  // FDA removes the oldest years from the page.
  isCumulative: false,
  maxRecordingCount: FEED_RECORDING_COUNT,
  listPastDates: (row) => [row.date],
  async fetchSnapshot(context) {
    const table = readHtmlTable(await downloadText(context, PAGE_URL), HEADERS, TITLE);
    return addStoredRows(
      readNotificationRows(table.rows, table.pageDate ?? context.today),
      context.snapshots.getRows(oncologyNotificationsSource),
      ({ sourceUrl, summary }) => (sourceUrl === PAGE_URL ? summary : sourceUrl),
    );
  },
};

export function readNotificationRows(
  cellRows: HtmlCell[][],
  dataDate: CalendarDate,
): Snapshot<Announcement> {
  const { rows, readCount, rejections } = readRows(
    cellRows,
    parseRow,
    ([title]) => `${title?.text}`,
  );
  const snapshot = { dataDate, rows: rows.flat(), readCount, rejections };
  requireRows(snapshot, TITLE);
  return snapshot;
}

function parseRow([titleCell, descriptionCell]: HtmlCell[]): Announcement[] {
  const title = titleCell?.text ?? '';
  const description = descriptionCell?.text ?? '';
  if (!isApprovalTitle(title)) return [];
  const medicines = listNotifiedMedicines(title, description);
  if (medicines.length === 0 && !LABELLING_CHANGE.test(description)) {
    throw new Error('the description does not read "On DATE, … approved NAME (Brand, Company)"');
  }
  const sourceUrl = new URL(titleCell?.href ?? '', PAGE_URL).href;
  return medicines.map((medicine) =>
    announcementSchema.parse({ ...medicine, summary: title, sourceUrl }),
  );
}
