import { purpleBookSource, readPurpleBook } from '@release/sources/us/purple-book';

import { buildPurpleBookCsv, type PurpleBookCells } from '../../support/provider-files';
import { buildPurpleBookRow } from '../../support/us-builders';
import { buildUsSnapshot, createNotFoundError, fetchFromReplies } from '../../support/us-sources';

const readCsv = (csv: string) => readPurpleBook(csv, '2026-07-31');
const readRows = (...rows: PurpleBookCells[]) => readCsv(buildPurpleBookCsv(...rows)).rows;

describe('readPurpleBook', () => {
  test('reads the full list and not the changes above it', () => {
    expect(readRows({})).toEqual([buildPurpleBookRow()]);
  });

  test('reads the older layout', () => {
    const csv = buildPurpleBookCsv({ 'Approval Date': '"June 17, 2015"' }).replaceAll(
      'License Type',
      'BLA Type',
    );
    expect(readCsv(csv).rows).toEqual([buildPurpleBookRow()]);
  });

  test.each([
    [{ 'Proprietary Name': 'N/A' }, { name: null }],
    [{ 'BLA Number': '21999' }, { applicationNumber: 'BLA021999' }],
    [{ 'License Type': '351(k) Interchangeable' }, { isBiosimilar: true }],
    [{ 'Marketing Status': 'Disc*' }, { status: 'discontinued' }],
    [{ Licensure: 'Voluntarily Revoked' }, { status: 'revoked' }],
    [{ 'Approval Date': '' }, { approvalDate: null }],
  ])('reads %j as %j', (cells, expected) => {
    expect(readRows(cells)).toMatchObject([expected]);
  });

  test.each([
    ['900002', 'Original', '9-Apr-26', '2026-04-09'],
    ['019999', 'Original', '9-Apr-64', '1964-04-09'],
    ['109999', 'Original', '9-Apr-24', '1924-04-09'],
    ['109999', 'Supplement', '9-Apr-24', '2024-04-09'],
  ])('reads the two-digit year of BLA %s (%s) in %s as %s', (number, type, text, expected) => {
    const [row] = readRows({
      'BLA Number': number,
      'Submission Type': type,
      'Approval Date': text,
    });
    expect(row?.approvalDate).toBe(expected);
  });

  test('drops a date that legacy licences of one company share', () => {
    const rows = ['109998', '109999'].map((number) => ({
      'BLA Number': number,
      'Approval Date': '2-Dec-99',
    }));
    expect(readRows(...rows)).toMatchObject([{ approvalDate: null }, { approvalDate: null }]);
  });

  test('drops the original date of a legacy licence that has an earlier supplement', () => {
    const original = { 'BLA Number': '109999', 'Approval Date': '2-Dec-99' };
    const supplement = {
      ...original,
      'Approval Date': '2-Dec-95',
      'Submission Type': 'Supplement',
    };
    expect(readRows(original, supplement)[0].approvalDate).toBeNull();
  });

  test('does not date a legacy licence by a presentation that follows its dropped date', () => {
    const rows = readRows(
      { 'BLA Number': '109998', 'Approval Date': '2-Dec-99' },
      { 'BLA Number': '109999', 'Approval Date': '2-Dec-99' },
      { 'BLA Number': '109999', 'Approval Date': '2-Dec-02' },
    );
    expect(rows[2].approvalDate).toBeNull();
  });

  test('keeps a date that recent licences share', () => {
    const rows = readRows({}, { 'BLA Number': '900003' });
    expect(rows.map((row) => row.approvalDate)).toEqual(['2015-06-17', '2015-06-17']);
  });

  test('reports a row with an unreadable date', () => {
    expect(readCsv(buildPurpleBookCsv({ 'Approval Date': 'soon' })).rejections).toEqual([
      'BLA 900002: approval date "soon" is not a date',
    ]);
  });

  test('names a missing column', () => {
    expect(() => readCsv(buildPurpleBookCsv({}).replaceAll('Licensure', 'State'))).toThrow(
      'no column "Licensure"',
    );
  });

  test('refuses an error page', () => {
    expect(() => readCsv('<html>"Sorry"</html>')).toThrow('error page');
  });
});

describe('purpleBookSource', () => {
  const julyReply = { '2026/purplebook-search-july-data-download.csv': buildPurpleBookCsv({}) };

  test('falls back to the newest published month, in either letter case', async () => {
    expect(await fetchFromReplies(purpleBookSource, julyReply)).toMatchObject({
      dataDate: '2026-07-31',
    });
  });

  test('never returns an edition older than the last good copy', async () => {
    const lastGoodCopy = buildUsSnapshot([buildPurpleBookRow()], '2026-08-31');
    await expect(fetchFromReplies(purpleBookSource, julyReply, { lastGoodCopy })).rejects.toThrow(
      'no recent monthly file',
    );
  });

  test('fails on the abuse-detection page instead of trying an older month', async () => {
    const replies = {
      ...julyReply,
      'August-data-download.csv': createNotFoundError('<title>FDA Apology</title>'),
    };
    await expect(fetchFromReplies(purpleBookSource, replies)).rejects.toThrow('abuse detection');
  });
});
