import { findApprovedMedicine } from '@release/records/us/press-announcement';
import { readPressReleases } from '@release/sources/us/press-releases';

import { buildAnnouncement } from '../../support/us-builders';

const TITLE = 'FDA Approves New Treatment for Gout';

describe('findApprovedMedicine', () => {
  test.each([
    'The FDA today approved Veltrana (veltranib) tablets for gout.',
    'Today, the U.S. Food and Drug Administration approved Veltrana (veltranib).',
    'The U.S. Food and Drug Administration (FDA) has approved Veltrana (veltranib) for gout.',
    'The FDA granted accelerated approval to Veltrana (veltranib), an immune system modulator.',
    'The FDA approved a new indication for Veltrana (veltranib) to treat gout found by a test.',
    'The FDA approved Veltrana (veltranib) for PET imaging of gout.',
    'The FDA expanded the approval of Veltrana (veltranib) to children.',
    'The FDA approved Veltrana (veltranib) as a biosimilar to Tembrio (tembrastat).',
  ])('finds the medicine in "%s"', (description) => {
    expect(findApprovedMedicine(TITLE, description)).toMatchObject({
      name: 'Veltrana',
      ingredient: 'veltranib',
    });
  });

  test('finds a licensed biologic whose proper name follows the brand', () => {
    const description = 'FDA today licensed Aldaplas Spray Dried Plasma (SDP) for adults.';
    expect(findApprovedMedicine('FDA Licenses Plasma Product', description)).toMatchObject({
      name: 'Aldaplas',
      ingredient: 'Spray Dried Plasma',
    });
  });

  test.each([
    ['a device', TITLE, 'The FDA approved the Aldane Pump (model two) for adults.'],
    [
      'a device named like a drug',
      TITLE,
      'The FDA approved Aldagel (collagen matrix), a device for knees.',
    ],
    ['an abbreviation', TITLE, 'The FDA approved Aldane Heart Sensor (AHS) for adults.'],
    ['an animal drug', TITLE, 'The FDA approved Veltrana (veltranib) for gout in dogs.'],
    [
      'a generic',
      'FDA Approves First Generic for Gout',
      'The FDA approved Veltranib Tablets (veltranib).',
    ],
    [
      'a withdrawal',
      'FDA Withdraws Approval of Gout Drug',
      'In 2019 the FDA approved Veltrana (veltranib).',
    ],
    ['a warning', 'FDA Warns of Liver Injury', 'In 2019 the FDA approved Veltrana (veltranib).'],
    ['a labelling change', TITLE, 'The FDA approved labeling changes for Veltrana (veltranib).'],
    ['an unnamed medicine', TITLE, 'The FDA today widened the options for adults with gout.'],
  ])('ignores %s', (_, title, description) => {
    expect(findApprovedMedicine(title, description)).toBeNull();
  });
});

describe('readPressReleases', () => {
  const feed = `<rss><channel><item>
    <title> ${TITLE} </title>
    <link>http://example.org/veltrana</link>
    <description>The FDA approved Veltrana&#160;(veltranib).</description>
    <pubDate>Tue, 06 Jan 2026 21:40:00 EST</pubDate>
  </item></channel></rss>`;
  const expectedRow = buildAnnouncement({
    date: '2026-01-06',
    summary: TITLE,
    sourceUrl: 'https://example.org/veltrana',
  });

  test("dates an evening release by FDA's own day", () => {
    expect(readPressReleases(feed, []).rows).toEqual([expectedRow]);
  });

  test('keeps rows that have left the feed', () => {
    expect(readPressReleases(feed, [buildAnnouncement()]).rows).toEqual([
      buildAnnouncement(),
      expectedRow,
    ]);
  });

  test('replaces the stored row of an edited item', () => {
    expect(readPressReleases(feed, [{ ...expectedRow, name: 'Veltrna' }]).rows).toEqual([
      expectedRow,
    ]);
  });

  test('refuses an error page', () => {
    expect(() => readPressReleases('<html><body>Sorry</body></html>', [])).toThrow('error page');
  });
});
