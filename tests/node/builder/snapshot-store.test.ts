import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSnapshot } from '@dev/create-snapshot';
import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { SOURCES } from '@release/sources';
import { unionRegisterSource } from '@release/sources/eu/union-register';
import { SnapshotSet } from '@release/sources/snapshot-set';
import { loadSnapshots, saveSource } from '@release/archive/snapshot-store';

import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const createDirectory = setUpTemporaryDirectories();
const sampleSnapshots = createSampleSnapshots('2026-09-01');

test.each(SOURCES)('the snapshot of $id loads as it was saved', async (source) => {
  const directory = path.join(createDirectory(), 'sources');
  await saveSource(directory, source, sampleSnapshots);
  const snapshots = await loadSnapshots(directory, SOURCES);
  expect(snapshots.getSnapshot(source)).toEqual(sampleSnapshots.getSnapshot(source));
});

test('a source that has only ever failed keeps its error and has no date', async () => {
  const directory = createDirectory();
  const snapshots = new SnapshotSet();
  snapshots.setFetchError('union-register', 'The host is down');
  await saveSource(directory, unionRegisterSource, snapshots);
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
      fetchError: null,
      snapshot: createSnapshot([{ name: 'Velmora' }], '2026-09-01'),
    }),
    /union-register\.json: snapshot\.rows\.0\.euNumber/,
  ],
])('the error for %s names the file and the cause', async (_, content, expectedMessage) => {
  const directory = createDirectory();
  writeFileSync(path.join(directory, 'union-register.json'), content);
  await expect(loadSnapshots(directory, SOURCES)).rejects.toThrow(expectedMessage);
});
