import { cellGeneProductsSource } from '@release/sources/us/cell-gene-products';
import { novelApprovalsSource } from '@release/sources/us/novel-approvals';
import { readNovelApprovals } from '@release/sources/us/novel-approvals-page';
import {
  novelCompilationSource,
  readNovelCompilation,
} from '@release/sources/us/novel-compilation';

import { buildHtmlTable, buildNovelPage, COMPILATION_HEADERS } from '../../support/provider-files';
import { buildAnnouncement, buildCompilationRow } from '../../support/us-builders';
import { buildUsSnapshot, createNotFoundError, fetchFromReplies } from '../../support/us-sources';
import { buildWorkbook } from '../../support/workbook';

describe('readNovelApprovals', () => {
  const readPage = (html: string) => readNovelApprovals(html, 2026, '2026-09-01');

  test.each(['3/4/2026', '03/04/2026', '3/04/2026', '3/4/0026'])('reads %s as 4 March', (date) => {
    expect(readPage(buildNovelPage(date)).rows).toMatchObject([{ date: '2026-03-04' }]);
  });

  test('rejects a date of another year', () => {
    expect(readPage(buildNovelPage('3/4/2062')).rejections).toEqual([
      'Veltrana (2026): approval date "3/4/2062" is not a day of 2026',
    ]);
  });

  test('drops the snapshot link from the use', () => {
    const html = buildNovelPage(
      '3/4/2026',
      'Veltrana',
      'To treat gout&nbsp;<br><a href="/x">Drug Trials Snapshot</a>',
    );
    expect(readPage(html).rows).toMatchObject([{ summary: 'To treat gout' }]);
  });

  test.each(['/index.cfm?ApplNo=900001', '/label/2026/900001s000lbl.pdf'])(
    'takes the application from the link %s',
    (href) => {
      const html = buildNovelPage('3/4/2026', `<a href="${href}">Veltrana</a>`);
      expect(readPage(html).rows).toMatchObject([{ applicationDigits: '900001' }]);
    },
  );
});

describe('novelApprovalsSource', () => {
  const lastYearReply = { '-2025': buildNovelPage('6/9/2025') };
  const januaryDate = '2026-01-08';

  test('accepts a missing page for this year in January', async () => {
    const snapshot = await fetchFromReplies(novelApprovalsSource, lastYearReply, {
      today: januaryDate,
    });
    expect(snapshot.rows).toMatchObject([{ date: '2025-06-09' }]);
  });

  describe("this year's page without a table", () => {
    const replies = { ...lastYearReply, '-2026': '<h1>Novel Drug Approvals for 2026</h1>' };

    test('is an empty list early in the year', async () => {
      const { rows } = await fetchFromReplies(novelApprovalsSource, replies, {
        today: januaryDate,
      });
      expect(rows).toMatchObject([{ date: '2025-06-09' }]);
    });

    test('is an unknown layout later in the year', async () => {
      await expect(fetchFromReplies(novelApprovalsSource, replies)).rejects.toThrow(
        'unknown layout',
      );
    });
  });

  test('fails in January on an error page', async () => {
    const replies = { ...lastYearReply, '-2026': '<h1>Service unavailable</h1>' };
    await expect(
      fetchFromReplies(novelApprovalsSource, replies, { today: januaryDate }),
    ).rejects.toThrow('error page');
  });

  test("keeps last year's rows when only that page fails", async () => {
    const lastGoodCopy = buildUsSnapshot([buildAnnouncement({ date: '2025-06-09' })]);
    const replies = { '-2026': buildNovelPage('3/4/2026') };
    expect(await fetchFromReplies(novelApprovalsSource, replies, { lastGoodCopy })).toMatchObject({
      rows: [{ date: '2025-06-09' }, { date: '2026-03-04' }],
      notes: [expect.stringContaining('kept the rows of 2025')],
    });
  });

  test('fails on a missing page later in the year', async () => {
    await expect(fetchFromReplies(novelApprovalsSource, lastYearReply)).rejects.toThrow(
      'of 2026 answered 404',
    );
  });

  test('fails in January on a missing page that was read before', async () => {
    const lastGoodCopy = buildUsSnapshot([buildAnnouncement({ date: '2026-01-02' })]);
    await expect(
      fetchFromReplies(novelApprovalsSource, lastYearReply, { today: januaryDate, lastGoodCopy }),
    ).rejects.toThrow('answered 404');
  });

  test('fails in January on the abuse-detection page', async () => {
    const replies = {
      ...lastYearReply,
      '-2026': createNotFoundError('<title>FDA Apology</title>'),
    };
    await expect(
      fetchFromReplies(novelApprovalsSource, replies, { today: januaryDate }),
    ).rejects.toThrow('abuse detection');
  });

  test('fails when a page has lost rows', async () => {
    const row = buildAnnouncement({ date: '2025-06-09' });
    const options = { today: januaryDate, lastGoodCopy: buildUsSnapshot([row, row], '2025-12-30') };
    await expect(fetchFromReplies(novelApprovalsSource, lastYearReply, options)).rejects.toThrow(
      'last good copy has 2',
    );
  });

  test('keeps older years and replaces the two that it reads', async () => {
    const lastGoodCopy = buildUsSnapshot(
      ['2024-03-14', '2025-06-08'].map((date) => buildAnnouncement({ date })),
    );
    const replies = { ...lastYearReply, '-2026': buildNovelPage('3/4/2026') };
    const { rows } = await fetchFromReplies(novelApprovalsSource, replies, { lastGoodCopy });
    expect(rows.map((row) => row.date)).toEqual(['2024-03-14', '2025-06-09', '2026-03-04']);
  });
});

describe('novelCompilationSource', () => {
  test('reads number and date cells of the workbook', async () => {
    const workbook = await buildWorkbook([
      COMPILATION_HEADERS,
      ['Veltrana', 'veltranib', 'Norvane', 'NDA', 19999, 900001, null, new Date('2024-03-14')],
    ]);
    expect(await fetchFromReplies(novelCompilationSource, { attachment: workbook })).toMatchObject({
      dataDate: '2024-12-31',
      rows: [buildCompilationRow({ applicationNumbers: ['NDA019999', 'NDA900001'] })],
    });
  });

  test('names an unbranded drug by its ingredient', () => {
    const cells = ['[no brand]', 'veltranib', 'Norvane', 'NDA', '900001', '', '', '3/14/2024'];
    expect(readNovelCompilation([COMPILATION_HEADERS, cells], '2026-09-01').rows).toMatchObject([
      { name: 'veltranib' },
    ]);
  });

  test('takes no date from a year that has not ended', () => {
    const rows = ['3/14/2024', '3/14/2204'].map((date) => [
      'Veltrana',
      'veltranib',
      'Norvane',
      'NDA',
      '900001',
      '',
      '',
      date,
    ]);
    expect(readNovelCompilation([COMPILATION_HEADERS, ...rows], '2026-09-01').dataDate).toBe(
      '2024-12-31',
    );
  });

  test('names a missing column', () => {
    expect(() => readNovelCompilation([COMPILATION_HEADERS.slice(0, -1)])).toThrow(
      'no column "FDA Approval Date"',
    );
  });
});

describe('cellGeneProductsSource', () => {
  const fetchPage = (html: string) =>
    fetchFromReplies(cellGeneProductsSource, { 'therapy-products': html });
  const fetchProduct = (cell: string) =>
    fetchPage(buildHtmlTable(['Product &amp; Trade Name', 'Manufacturer'], [cell, 'Aldane']));

  test.each([
    ['DERMAVEX (aldastemcel)', 'DERMAVEX', 'aldastemcel'],
    ['DERMAVEX (aldastemcel [alda-cel])', 'DERMAVEX', 'aldastemcel'],
    ['DERMAVEX&nbsp;(aldastemcel', 'DERMAVEX', 'aldastemcel'],
    ['Dermavex, HPC Cord Blood', 'Dermavex', 'HPC Cord Blood'],
    ['HPC, Cord Blood - Aldane Bank', null, 'HPC, Cord Blood'],
  ])('reads "%s"', async (cell, name, ingredient) => {
    expect((await fetchProduct(cell)).rows).toMatchObject([{ name, ingredient }]);
  });

  test('resolves the link to the product page', async () => {
    const { rows } = await fetchProduct('<a href="/dermavex">DERMAVEX (aldastemcel)</a>');
    expect(rows).toMatchObject([{ sourceUrl: 'https://www.fda.gov/dermavex' }]);
  });

  test('refuses another layout', async () => {
    await expect(fetchPage('<ul><li>DERMAVEX</li></ul>')).rejects.toThrow('unknown layout');
  });
});
