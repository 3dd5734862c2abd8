import range from 'lodash/range';

import { addDays } from '@/models/calendar-date';
import { decodeDataFile } from '@release/publish/data-files';
import { packageRelease } from '@release/publish/package-release';

import { buildMinimalRelease } from './built-release';

const packageRows = async (dosingRows, previous?) =>
  packageRelease(await buildMinimalRelease('same', { dosingRows }), previous);

async function listChangeDates(releaseDates) {
  let release = null;
  for (const date of releaseDates)
    release = await packageRelease(await buildMinimalRelease(date, { date }), release);
  return release.index.changes.map((changeSet) => changeSet.publishedAt.slice(0, 10));
}

test('a change file holds only the deleted keys and the new and changed rows', async () => {
  const previous = await packageRows([
    { id: 1, blocks: ['kept'] },
    { id: 2, blocks: ['deleted'] },
    { id: 3, blocks: ['old'] },
  ]);
  const { index, files } = await packageRows(
    [
      { id: 1, blocks: ['kept'] },
      { id: 3, blocks: ['changed'] },
      { id: 4, blocks: ['new'] },
    ],
    previous,
  );
  expect(decodeDataFile(files.get(index.changes[0].files[0].file))).toEqual([
    { table: 'dosings', action: 'delete', columns: ['id'], rows: [[2]] },
    {
      table: 'dosings',
      action: 'write',
      columns: ['id', 'blocks'],
      rows: [
        [3, ['changed']],
        [4, ['new']],
      ],
    },
  ]);
});

test('a repeated build gives the same manifest', async () => {
  const previous = await packageRows([]);
  expect((await packageRows([], previous)).manifest).toEqual(previous.manifest);
});

test('change files are kept for 30 days', async () => {
  const dates = range(33).map((dayCount) => addDays('2026-09-01', dayCount));
  expect(await listChangeDates(dates)).toEqual(dates.slice(-30));
});

test('a change file dated in the future is not kept until that date', async () => {
  expect(await listChangeDates(['2026-09-01', '2036-09-02', '2026-09-03'])).toEqual(['2026-09-03']);
});

test('a large table is split by bytes, not by characters', async () => {
  const { index } = await packageRows(
    range(12).map((id) => ({ id, blocks: ['≥'.repeat(100_000)] })),
  );
  expect(index.parts.map((part) => Math.round(part.bytes / 100_000))).toEqual([9, 9, 9, 9]);
});

test('a row that fits no file is refused', async () => {
  await expect(packageRows([{ id: 1, blocks: ['a'.repeat(2_000_000)] }])).rejects.toThrow(
    /row of "dosings".*limit is 2000000/,
  );
});
