import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  publishRelease,
  readPreviousRelease,
  readPublishedRelease,
} from '@release/publish/release-directory';

import { runTypeScriptFile } from '../../support/child-processes';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildTextRelease } from './built-release';

const createDirectory = setUpTemporaryDirectories();
let directory;
let firstManifest;

const getPath = (fileName) => path.join(directory, fileName);
const publishVersion = (version) => publishRelease(directory, buildTextRelease(version));
const readPublishedText = async () => String((await readPublishedRelease(directory)).bytes);

function publishWithFault(fault, functionName, callNumber) {
  return runTypeScriptFile(require.resolve('./publish-with-fault'), [
    directory,
    fault,
    functionName,
    String(callNumber),
  ]);
}

function listExpectedFiles(...manifests) {
  return ['manifest.json', ...manifests.flatMap(({ file }) => [file, `${file}.gz`])].sort();
}

beforeEach(async () => {
  directory = path.join(createDirectory(), 'release');
  firstManifest = await publishVersion('first');
});

test('a new release replaces the published one', async () => {
  await publishVersion('second');
  expect(await readPublishedText()).toBe('second');
});

test('the gzip copy holds the same bytes', () => {
  expect(String(gunzipSync(readFileSync(getPath(`${firstManifest.file}.gz`))))).toBe('first');
});

// Calls 1, 2 and 3 are for the data file, its gzip copy and the manifest.
describe.each([
  ['write', 1],
  ['write', 2],
  ['write', 3],
  ['rename', 1],
  ['rename', 2],
  ['rename', 3],
])('at %s %i, the published release survives', (functionName, callNumber) => {
  test('a killed builder', async () => {
    expect(publishWithFault('SIGKILL', functionName, callNumber).signal).toBe('SIGKILL');
    expect(await readPublishedText()).toBe('first');
  });

  test('a full disk', async () => {
    expect(publishWithFault('ENOSPC', functionName, callNumber).stderr).toContain('Error: ENOSPC');
    expect(await readPublishedText()).toBe('first');
  });
});

describe('pruning', () => {
  test('keeps the files of the new and the previous release only', async () => {
    const manifests = [await publishVersion('second'), await publishVersion('third')];
    expect(readdirSync(directory).sort()).toEqual(listExpectedFiles(...manifests));
  });

  test('removes the data files that a killed builder left', async () => {
    publishWithFault('SIGKILL', 'rename', 2);
    const manifest = await publishVersion('third');
    expect(readdirSync(directory).sort()).toEqual(listExpectedFiles(firstManifest, manifest));
  });

  test("leaves the publisher's own files", async () => {
    writeFileSync(getPath('release-notes.db'), '');
    await publishVersion('second');
    expect(readdirSync(directory)).toContain('release-notes.db');
  });
});

describe('readPreviousRelease', () => {
  test('returns null for a directory that does not exist', async () => {
    expect(await readPreviousRelease(getPath('new'))).toBeNull();
  });

  test.each([
    ['manifest.json is missing', () => rmSync(getPath('manifest.json'))],
    ['manifest.json is not a release manifest', () => writeFileSync(getPath('manifest.json'), '{')],
    ['.db is missing', () => rmSync(getPath(firstManifest.file))],
    ['.db does not have the SHA-256', () => writeFileSync(getPath(firstManifest.file), 'fir')],
  ])('throws when %s', async (cause, corruptRelease) => {
    corruptRelease();
    await expect(readPreviousRelease(directory)).rejects.toThrow(cause);
  });

  test('throws when the file is not a database', async () => {
    await expect(readPreviousRelease(directory)).rejects.toThrow(
      /previous release: .*not a database/s,
    );
  });
});
