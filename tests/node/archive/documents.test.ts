import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createSnapshot } from '@dev/create-snapshot';
import { fetchSources } from '@release/archive/fetch-sources';
import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { rereadSources } from '@release/archive/reread-sources';
import { loadSnapshots, loadSource, saveSource } from '@release/archive/snapshot-store';
import { downloadText } from '@release/sources/download-text';

import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const TODAY = '2026-09-01';
const SOURCE = { id: 'press-releases', rowSchema: z.string(), isCumulative: false };

const createDirectory = setUpTemporaryDirectories();
let directory;

const countDocuments = () => readdirSync(path.join(directory, 'documents', SOURCE.id)).length;

function refuseLayout() {
  throw new Error('unknown layout');
}

function fetchText(source, text, today = TODAY) {
  const downloadBytes = async () => Buffer.from(text);
  return fetchSources(directory, [source], { ...OFFLINE_ENVIRONMENT, today, downloadBytes });
}

async function reread(source) {
  await rereadSources(directory, [source], () => {});
  const snapshots = await loadSnapshots(directory, [source]);
  return { rows: snapshots.getRows(source), fetchError: snapshots.getReport(source.id).fetchError };
}

beforeEach(() => {
  directory = createDirectory();
});

describe('a list', () => {
  const createSource = (readerVersion, readText) => ({
    ...SOURCE,
    readerVersion,
    async fetchSnapshot(context) {
      const text = await downloadText(context, 'https://provider.example/list');
      return createSnapshot(readText(text, context.snapshots.getRows(SOURCE)), context.today);
    },
  });
  const firstSource = createSource(1, (text) => [text]);
  const splitText = (text) => text.split(' ');

  test('is re-read by a new reader without a download', async () => {
    await fetchText(firstSource, 'a b');
    expect(await reread(createSource(2, splitText))).toEqual({
      rows: ['a', 'b'],
      fetchError: null,
    });
  });

  test('is not re-read while the reader has the same version', async () => {
    await fetchText(firstSource, 'a b');
    expect(await reread(createSource(1, splitText))).toMatchObject({ rows: ['a b'] });
  });

  test('that the old reader refused is accepted by the new one', async () => {
    await fetchText(createSource(1, refuseLayout), 'a b');
    expect(await reread(createSource(2, splitText))).toEqual({
      rows: ['a', 'b'],
      fetchError: null,
    });
  });

  test('keeps its rows when the new reader refuses it', async () => {
    await fetchText(firstSource, 'a b');
    expect(await reread(createSource(2, refuseLayout))).toEqual({
      rows: ['a b'],
      fetchError: 'unknown layout',
    });
  });

  test('takes the space of its last good and its last refused download', async () => {
    for (const text of ['a', 'b', 'c']) await fetchText(firstSource, text);
    for (const text of ['d', 'e', 'f']) await fetchText(createSource(1, refuseLayout), text);
    expect(countDocuments()).toBe(2);
  });

  test('with several recordings is re-read from the oldest that is kept', async () => {
    for (const text of ['a', 'b', 'c', 'c'])
      await fetchText({ ...createSource(1, () => []), maxRecordingCount: 2 }, text);
    const appendText = (text, storedRows) => [...storedRows, text];
    expect(await reread(createSource(2, appendText))).toMatchObject({ rows: ['b', 'c'] });
  });

  test('with stored rows from later recordings is re-read from the earlier ones too', async () => {
    const createFeed = (readerVersion) => ({
      ...createSource(readerVersion, (date, storedRows) => [
        ...storedRows.filter((row) => !row.startsWith(date)),
        `${date} v${readerVersion}`,
      ]),
      maxRecordingCount: 3,
      listPastDates: (row) => [row.split(' ')[0]],
    });
    const dates = ['2026-07-01', '2026-08-01', '2026-09-01'];
    for (const date of dates) await fetchText(createFeed(1), date, date);
    expect((await reread(createFeed(2))).rows).toEqual(dates.map((date) => `${date} v2`));
  });
});

describe("a row's document", () => {
  const createSource = (readerVersion, readText) => ({
    ...SOURCE,
    readerVersion,
    rowSchema: z.object({ hash: z.string(), text: z.string() }),
    rowDocuments: {
      listHashes: ({ hash }) => [hash],
      rereadRow: async ({ hash }, documents) => ({
        hash,
        text: readText(Buffer.from(await documents.loadDocument(hash)).toString()),
      }),
    },
    async fetchSnapshot(context) {
      const texts = (await downloadText(context, 'https://provider.example/index')).split(' ');
      const saveRow = async (text) => ({
        text,
        hash: await context.documents.saveDocument(Buffer.from(text)),
      });
      return createSnapshot(await Promise.all(texts.map(saveRow)), TODAY);
    },
  });
  const secondSource = createSource(2, (text) => text.toUpperCase());

  beforeEach(() => fetchText(createSource(1), 'a b'));

  test('is re-read by a new reader', async () => {
    expect(await reread(secondSource)).toMatchObject({ rows: [{ text: 'A' }, { text: 'B' }] });
  });

  test('is re-read once', async () => {
    await reread(secondSource);
    const readText = jest.fn();
    await reread(createSource(2, readText));
    expect(readText).not.toHaveBeenCalled();
  });

  test('is re-read from where an interrupted run stopped', async () => {
    const archived = await loadSource(directory, secondSource);
    await saveSource(directory, secondSource, {
      ...archived,
      readerVersion: 2,
      outdatedRowCount: 1,
    });
    expect(await reread(secondSource)).toMatchObject({ rows: [{ text: 'a' }, { text: 'B' }] });
  });

  test('keeps its reading when the new reader rejects it', async () => {
    expect(await reread(createSource(2, refuseLayout))).toMatchObject({
      rows: [{ text: 'a' }, { text: 'b' }],
    });
  });

  test('is deleted once no row lists it', async () => {
    await fetchText(createSource(1), 'c');
    expect(countDocuments()).toBe(1);
  });
});
