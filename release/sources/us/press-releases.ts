import { decode } from 'he';
import compact from 'lodash/compact';

import { collapseWhitespace } from '@/models/text-folding';
import { announcementSchema, type Announcement } from '@/models/us/source-rows';

import { findApprovedMedicine } from '../../records/us/press-announcement';
import { downloadText } from '../download-text';
import type { Snapshot } from '../snapshot';
import type { Source } from '../source';
import { addStoredRows, FEED_RECORDING_COUNT, readAnnouncementFeed } from './announcement-feed';

const FEED_URL =
  'https://www.fda.gov/about-fda/contact-fda/stay-informed/rss-feeds/press-releases/rss.xml';

export const pressReleasesSource: Source<Announcement> = {
  id: 'press-releases',
  rowSchema: announcementSchema,
  readerVersion: 2,
  // The feed holds twenty items, of which none may be an approval.
  isCumulative: false,
  maxRecordingCount: FEED_RECORDING_COUNT,
  listPastDates: (row) => [row.date],
  async fetchSnapshot(context) {
    const storedRows = context.snapshots.getRows(pressReleasesSource);
    return readPressReleases(await downloadText(context, FEED_URL), storedRows);
  },
};

/** Adds the feed's approvals to `storedRows`. */
export function readPressReleases(xml: string, storedRows: Announcement[]): Snapshot<Announcement> {
  const download = readAnnouncementFeed(xml, "FDA's press feed", ({ title, description }) =>
    compact([findApprovedMedicine(title, collapseWhitespace(decode(description)))]),
  );
  return addStoredRows(download, storedRows);
}
