import { listNotifiedMedicines } from '@release/records/us/oncology-announcement';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { drugBulletinsSource } from '@release/sources/us/drug-bulletins';
import { oncologyNotificationsSource } from '@release/sources/us/oncology-notifications';

import { buildEuFetchContext } from '../../support/eu-builders';
import {
  buildBulletinFeed,
  buildOncologyPage,
  BULLETIN_FEED_URL,
  ONCOLOGY_PAGE_URL,
} from '../../support/fda-announcements';
import { buildHtmlTable } from '../../support/provider-files';
import { redirectToApology, startProviderStandIn } from '../../support/provider-stand-in';
import { buildAnnouncement } from '../../support/us-builders';
import { buildUsSnapshot } from '../../support/us-sources';

const OPENING = 'On March 14, 2024, the Food and Drug Administration';

let standIn;

beforeAll(async () => {
  standIn = await startProviderStandIn({});
});
afterAll(() => standIn.close());

function fetchSource(source, url, reply, storedRows = []) {
  standIn.routes[url] = reply;
  const snapshots = new SnapshotSet();
  snapshots.setSnapshot(source, buildUsSnapshot(storedRows));
  return source.fetchSnapshot(
    buildEuFetchContext({ snapshots, downloadBytes: standIn.downloadBytes }),
  );
}

describe('oncologyNotificationsSource', () => {
  const fetchPage = (reply, storedRows?) =>
    fetchSource(oncologyNotificationsSource, ONCOLOGY_PAGE_URL, reply, storedRows);

  test('dates a row by its sentence, not by the day of posting', async () => {
    expect((await fetchPage(buildOncologyPage({}))).rows).toEqual([
      {
        name: 'Veltrana',
        ingredient: 'veltranib',
        company: 'Norvane, Inc.',
        date: '2024-03-14',
        indication: 'for adults with melanoma.',
        summary: 'FDA approves veltranib for melanoma',
        sourceUrl: 'https://www.fda.gov/drugs/veltranib-melanoma',
      },
    ]);
  });

  test.each([
    ['a safety notice', { title: 'Safety update for veltranib' }],
    ['a withdrawal', { title: 'FDA withdraws approval of veltranib' }],
    [
      'a labelling update',
      { description: `${OPENING} approved updated labeling for tembrastat (Tembrio, Arbex).` },
    ],
  ])('skips %s', async (_, notification) => {
    expect(await fetchPage(buildOncologyPage({}, notification))).toMatchObject({
      rows: { length: 1 },
      rejections: [],
    });
  });

  test('reports an approval in an unknown wording', async () => {
    const { rejections } = await fetchPage(buildOncologyPage({}, { description: 'Now approved.' }));
    expect(rejections).toEqual([expect.stringContaining('does not read "On DATE')]);
  });

  test('keeps a row that has left the page', async () => {
    const storedRow = buildAnnouncement({ name: 'Tembrio', date: '2020-01-06' });
    expect((await fetchPage(buildOncologyPage({}), [storedRow])).rows).toContainEqual(storedRow);
  });

  test('replaces the row of an edited notification', async () => {
    const storedRow = buildAnnouncement({
      name: 'Veltrna',
      sourceUrl: 'https://www.fda.gov/drugs/veltranib-melanoma',
    });
    expect((await fetchPage(buildOncologyPage({}), [storedRow])).rows).toMatchObject([
      { name: 'Veltrana' },
    ]);
  });

  test('refuses another layout, and names the expected columns', async () => {
    await expect(fetchPage(buildHtmlTable(['Title', 'Summary'], ['a', 'b']))).rejects.toThrow(
      'no table with the columns "Webpage", "Description"',
    );
  });

  test("does not read FDA's apology page as an empty list", async () => {
    await expect(fetchPage(redirectToApology)).rejects.toThrow('www.fda.gov');
  });
});

describe('listNotifiedMedicines', () => {
  test.each([
    [
      'granted accelerated approval to veltranib (VELTRANA; Norvane), a kinase inhibitor, for melanoma.',
      [{ name: 'VELTRANA', pathway: 'accelerated', indication: 'for melanoma.' }],
    ],
    [
      'granted traditional approval to veltranib (Veltrana, Norvane) for melanoma. It had accelerated approval.',
      [{ pathway: 'traditional', indication: 'for melanoma.' }],
    ],
    [
      'approved veltranib (Veltrana, Norvane) for melanoma. FDA previously granted accelerated approval to tembrastat (Tembrio, Arbex).',
      [{ name: 'Veltrana', pathway: undefined }],
    ],
    [
      'approved veltranib (Veltrana, Norvane) for melanoma. The FDA also granted traditional approval to veltranib for glioma.',
      [{ pathway: undefined, convertsEarlierUse: true }],
    ],
    [
      'approved veltranib (Veltrana, Norvane) with tembrastat (Tembrio, Arbex) for melanoma.',
      [
        { isCombinationPartner: undefined },
        { ingredient: 'tembrastat', isCombinationPartner: true },
      ],
    ],
    [
      'approved veltranib (Veltrana, Norvane) as well as veltranib and hyaluronidase (Veltrana Swift, Norvane) for melanoma.',
      [{ name: 'Veltrana' }, { name: 'Veltrana Swift', isCombinationPartner: undefined }],
    ],
    [
      'approved veltranib and hyaluronidase (Veltrana Swift, Norvane) for the uses of veltranib (Veltrana, Norvane).',
      [{ name: 'Veltrana Swift' }],
    ],
    [
      'approved Tembrio (quorzelimab-abcd, Arbex Ltd.) as a biosimilar to Quorzel (quorzelimab, Aldane).',
      [{ name: 'Tembrio', ingredient: 'quorzelimab-abcd', company: 'Arbex Ltd.' }],
    ],
    ['approved veltranib (Norvane, Inc.) for melanoma.', [{ name: 'veltranib' }]],
    ['approved veltranib (Norvane) for melanoma.', []],
  ])('reads "%s"', (wording, expectedMedicines) => {
    expect(listNotifiedMedicines('FDA approves a drug', `${OPENING} ${wording}`)).toMatchObject(
      expectedMedicines,
    );
  });
});

describe('drugBulletinsSource', () => {
  const fetchFeed = (reply) => fetchSource(drugBulletinsSource, BULLETIN_FEED_URL, reply);

  test("reads the e-mail's first paragraph on an approval, on FDA's own day", async () => {
    expect((await fetchFeed(buildBulletinFeed({}))).rows).toMatchObject([
      { name: 'Veltrana', date: '2024-03-14', indication: 'for adults with melanoma.' },
    ]);
  });

  test('takes the day that a notification states', async () => {
    const paragraphs = [`${OPENING} approved veltranib (Veltrana, Norvane) for melanoma.`];
    const feed = buildBulletinFeed({ paragraphs, pubDate: 'Fri, 29 Mar 2024 09:00:00 -0500' });
    expect((await fetchFeed(feed)).rows).toMatchObject([{ date: '2024-03-14' }]);
  });

  test.each([
    [
      'a later paragraph',
      {
        paragraphs: [
          'FDA approved a new carton.',
          'In 2019 FDA approved Veltrana (veltranib) for gout.',
        ],
      },
    ],
    ['a warning', { title: 'FDA Approves New Warning in Labeling' }],
  ])('takes no approval from %s', async (_, bulletin) => {
    expect((await fetchFeed(buildBulletinFeed(bulletin))).rows).toEqual([]);
  });

  test('reports an approval whose e-mail has an unknown layout', async () => {
    const { rejections } = await fetchFeed(buildBulletinFeed({ paragraphs: [] }));
    expect(rejections).toEqual([expect.stringContaining('no <p> element')]);
  });

  test('refuses an error page', async () => {
    await expect(fetchFeed('<html><body>Sorry</body></html>')).rejects.toThrow(
      "FDA's bulletin feed is an error page",
    );
  });
});
