import { load } from 'cheerio';
import compact from 'lodash/compact';

import { collapseWhitespace } from '@/models/text-folding';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import { isApprovalTitle, type ApprovedMedicine } from '../../records/us/approval-wording';
import { listNotifiedMedicines } from '../../records/us/oncology-announcement';
import { findApprovedMedicine } from '../../records/us/press-announcement';
import { downloadText } from '../download-text';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import {
  addStoredRows,
  FEED_RECORDING_COUNT,
  readAnnouncementFeed,
  type FeedItem,
} from './announcement-feed';

const FEED_URL = 'https://public.govdelivery.com/topics/USFDA_118/feed.rss';
const APPROVAL_WORD = /\bapprov/;

export const drugBulletinsSource: Source<Announcement> = {
  id: 'drug-bulletins',
  rowSchema: announcementSchema,
  isCumulative: false,
  maxRecordingCount: FEED_RECORDING_COUNT,
  listPastDates: (row) => [row.date],
  async fetchSnapshot(context) {
    const storedRows = context.snapshots.getRows(drugBulletinsSource);
    return readDrugBulletins(await downloadText(context, FEED_URL), storedRows);
  },
};

/** Adds the feed's approvals to `storedRows`. */
export function readDrugBulletins(xml: string, storedRows: Announcement[]): Snapshot<Announcement> {
  return addStoredRows(readAnnouncementFeed(xml, "FDA's bulletin feed", listMedicines), storedRows);
}

/** `description` is a whole e-mail. The paragraphs after the decision recall earlier approvals. */
function listMedicines({ title, description }: FeedItem): ApprovedMedicine[] {
  if (!isApprovalTitle(title)) return [];
  const $ = load(description);
  const decision = $('p')
    .toArray()
    .map((paragraph) => collapseWhitespace($(paragraph).text()))
    .find((text) => text !== title && APPROVAL_WORD.test(text));
  if (!decision) throw new Error('no <p> element of the description reports an approval');
  const notifiedMedicines = listNotifiedMedicines(title, decision);
  return notifiedMedicines.length > 0
    ? notifiedMedicines
    : compact([findApprovedMedicine(title, decision)]);
}
