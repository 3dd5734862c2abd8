import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { withArchive } from '@release/archive/with-archive';

import { runNpmScript, runTypeScriptFile } from '../../support/child-processes';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { unpackFormat1Fixture } from './format-1-fixture';
import { publishSample } from './publish-sample';

const createDirectory = setUpTemporaryDirectories();

function createEmptyDirectories() {
  const directory = createDirectory();
  return {
    archiveDirectory: path.join(directory, 'sources'),
    outputDirectory: path.join(directory, 'release'),
  };
}

function readJson(directory, fileName) {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

async function publishAndDescribe(directories) {
  await publishSample(directories);
  return {
    manifest: readJson(directories.outputDirectory, 'manifest.json'),
    history: readJson(directories.archiveDirectory, 'history.json'),
    archiveFileNames: readdirSync(directories.archiveDirectory),
  };
}

beforeAll(() => {
  for (const method of ['log', 'error', 'table']) jest.spyOn(console, method).mockImplementation();
});

describe.each([
  [
    'a first run',
    createEmptyDirectories,
    ['drugs-fda.json', 'history.json', 'release/manifest.json'],
  ],
  [
    'an import of format 1',
    () => unpackFormat1Fixture(createDirectory()),
    ['format-1-import.json', 'drugs-fda.json', 'release/manifest.json'],
  ],
])('%s', (_, createDirectories, fatalPaths) => {
  let expected;

  beforeAll(async () => {
    expected = await publishAndDescribe(createDirectories());
  });

  test.each(fatalPaths)(
    'that is killed while it writes %s is completed by the next',
    async (fatalPath) => {
      const directories = createDirectories();
      const args = [directories.archiveDirectory, directories.outputDirectory, fatalPath];
      expect(runTypeScriptFile(require.resolve('./killed-builder'), args).signal).toBe('SIGKILL');
      expect(await publishAndDescribe(directories)).toEqual(expected);
    },
  );
});

test('deleting --out loses nothing', async () => {
  const directories = unpackFormat1Fixture(createDirectory());
  const expected = await publishAndDescribe(directories);
  rmSync(directories.outputDirectory, { recursive: true });
  expect(await publishAndDescribe(directories)).toEqual(expected);
});

test('a second builder is refused while the first holds the archive', async () => {
  const directories = createEmptyDirectories();
  const args = [
    '--no-fetch',
    '--sources',
    directories.archiveDirectory,
    '--out',
    directories.outputDirectory,
  ];
  expect(
    await withArchive(directories, async () => runNpmScript('release', ...args)),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Another builder is using'),
  });
});

test('a run that fails releases the lock', async () => {
  const directories = createEmptyDirectories();
  await withArchive(directories, () => Promise.reject(new Error('failed'))).catch(() => {});
  expect(await withArchive(directories, async () => 'done')).toBe('done');
});
