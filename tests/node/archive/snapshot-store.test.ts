import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { archiveSnapshots } from '@dev/archive-snapshots';
import { createSnapshot } from '@dev/create-snapshot';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { SOURCES } from '@release/sources';
import { unionRegisterSource } from '@release/sources/eu/union-register';
import { createArchivedSource } from '@release/archive/archived-source';
import { loadSnapshots, saveSource } from '@release/archive/snapshot-store';

import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const createDirectory = setUpTemporaryDirectories();
const sampleSnapshots = createSampleSnapshots('2026-09-01');

test.each(SOURCES)('the snapshot of $id loads as it was saved', async (source) => {
  const directory = path.join(createDirectory(), 'sources');
  await archiveSnapshots(directory, sampleSnapshots, '2026-09-01', [source]);
  const snapshots = await loadSnapshots(directory, SOURCES);
  expect(snapshots.getSnapshot(source)).toEqual(sampleSnapshots.getSnapshot(source));
});

test('a source that has only ever failed keeps its error and has no date', async () => {
  const directory = createDirectory();
  await saveSource(directory, unionRegisterSource, {
    ...createArchivedSource(unionRegisterSource),
    fetchError: 'The host is down',
  });
  expect((await loadSnapshots(directory, SOURCES)).getReport('union-register')).toMatchObject({
    dataDate: null,
    fetchError: 'The host is down',
  });
});

test.each([
  ['truncated JSON', '{"snapshot":', /union-register\.json: .*JSON/],
  [
    'a row of another shape',
    JSON.stringify({
      ...createArchivedSource(unionRegisterSource),
      snapshot: createSnapshot([{ name: 'Velmora' }], '2026-09-01'),
    }),
    /union-register\.json: snapshot\.rows\.0\.euNumber/,
  ],
])('the error for %s names the file and the cause', async (_, content, expectedMessage) => {
  const directory = createDirectory();
  writeFileSync(path.join(directory, 'union-register.json'), content);
  await expect(loadSnapshots(directory, SOURCES)).rejects.toThrow(expectedMessage);
});
