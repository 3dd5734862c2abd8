import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSampleSnapshots } from '@dev/sample/sample-snapshots';
import { loadHistory, saveHistory } from '@release/archive/history-store';
import { loadSnapshots } from '@release/archive/snapshot-store';
import { withArchive } from '@release/archive/with-archive';
import { buildAndPublish } from '@release/commands/build-and-publish';
import { SOURCES } from '@release/sources';

import { hashFiles, setUpTemporaryDirectories } from '../../support/temporary-directory';
import { unpackFormat1Fixture } from './format-1-fixture';

const CARVENZO_ID = 'us-action-former-owner-carvenzo';
const NYSTRAVA_SWITCH = 'eu-009602 typeChange 2026-09-01';

const createDirectory = setUpTemporaryDirectories();
let directories;

const openArchive = (overrides = {}) =>
  withArchive({ ...directories, ...overrides }, async () => {});

async function publish(overrides = {}, snapshots = null) {
  const target = { ...directories, ...overrides };
  await withArchive(target, async () =>
    buildAndPublish(
      snapshots ?? (await loadSnapshots(target.archiveDirectory, SOURCES)),
      target,
      new Date('2026-09-02'),
    ),
  );
  return summariseHistory(target.archiveDirectory);
}

async function summariseHistory(archiveDirectory = directories.archiveDirectory) {
  const { medicines } = await loadHistory(archiveDirectory);
  const records = medicines.flatMap(({ us, eu }) => [us ?? [], eu ?? []].flat());
  return {
    ids: medicines.map(({ id }) => id),
    aliases: medicines
      .flatMap(({ id, aliases }) => aliases.map((alias) => `${alias} ${id}`))
      .sort(),
    events: records.flatMap(({ key, events }) =>
      events.map(({ kind, date }) => `${key} ${kind} ${date}`),
    ),
  };
}

beforeEach(() => {
  for (const method of ['log', 'error', 'table']) jest.spyOn(console, method).mockImplementation();
  directories = unpackFormat1Fixture(createDirectory());
});

test('every id, alias and event is imported', async () => {
  await openArchive();
  expect(await summariseHistory()).toMatchObject({
    ids: { length: 56 },
    aliases: { length: 99 },
    events: { length: 142 },
  });
});

test('every source is imported with its rows and its error', async () => {
  const { archiveDirectory } = directories;
  const files = readdirSync(archiveDirectory).map((fileName) => [
    path.basename(fileName, '.json'),
    JSON.parse(readFileSync(path.join(archiveDirectory, fileName), 'utf8')),
  ]);
  await openArchive();
  const snapshots = await loadSnapshots(archiveDirectory, SOURCES);
  expect(files).toHaveLength(14);
  for (const [id, content] of files) {
    expect({
      snapshot: snapshots.getSnapshot({ id }),
      fetchError: snapshots.getReport(id).fetchError,
    }).toMatchObject(content);
  }
});

test('the next release has all that was imported, even after --out is deleted', async () => {
  await openArchive();
  const { ids, aliases, events } = await summariseHistory();
  rmSync(directories.outputDirectory, { recursive: true });
  expect(await publish()).toEqual({ ids, aliases, events: expect.arrayContaining(events) });
});

describe.each([
  [
    '--out alone',
    () => publish({ archiveDirectory: createDirectory() }, createSampleSnapshots('2026-09-01')),
  ],
  [
    '--out after a trial with another',
    () => publish({ outputDirectory: createDirectory() }).then(() => publish()),
  ],
])('%s', (_, runImport) => {
  test('gives the id and the event that no source holds', async () => {
    expect(await runImport()).toMatchObject({
      ids: expect.arrayContaining([CARVENZO_ID]),
      events: expect.arrayContaining([NYSTRAVA_SWITCH]),
    });
  });
});

test('--sources alone gives a release of every medicine', async () => {
  expect((await publish({ outputDirectory: createDirectory() })).ids).toHaveLength(56);
});

test('--out is imported once', async () => {
  await openArchive();
  const history = await loadHistory(directories.archiveDirectory);
  await saveHistory(directories.archiveDirectory, { ...history, medicines: [] });
  await openArchive();
  expect((await summariseHistory()).ids).toEqual([]);
});

test.each([/^manifest/, /\.db$/])(
  'a damaged %s is refused, and --out is unchanged',
  async (pattern) => {
    const { outputDirectory } = directories;
    const fileName = readdirSync(outputDirectory).find((name) => pattern.test(name));
    writeFileSync(path.join(outputDirectory, fileName), '<html>');
    const expectedHashes = hashFiles(outputDirectory);
    await expect(publish()).rejects.toThrow('Cannot import the format 1 release');
    expect(hashFiles(outputDirectory)).toEqual(expectedHashes);
  },
);
