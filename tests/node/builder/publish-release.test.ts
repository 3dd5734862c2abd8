import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import union from 'lodash/union';

import { publishRelease } from '@release/publish/publish-release';
import { readPublishedRelease } from '@release/publish/release-directory';

import { runTypeScriptFile } from '../../support/child-processes';
import { hashFiles, setUpTemporaryDirectories } from '../../support/temporary-directory';
import { buildMinimalRelease } from './built-release';

const createDirectory = setUpTemporaryDirectories();
let archiveDirectory;
let outputDirectory;
let firstRelease;

const getPath = (file) => path.join(outputDirectory, file);
const readPublishedVersion = async () =>
  (await readPublishedRelease(outputDirectory)).manifest.version;
const listOutputFiles = () => readdirSync(outputDirectory, { recursive: true }).sort();

async function publishVersion(version, reportProgress?) {
  return publishRelease(await buildMinimalRelease(version), {
    archiveDirectory,
    outputDirectory,
    reportProgress,
  });
}

function publishWithFault(fault, functionName, callNumber) {
  return runTypeScriptFile(require.resolve('./publish-with-fault'), [
    archiveDirectory,
    outputDirectory,
    fault,
    functionName,
    String(callNumber),
  ]);
}

function listExpectedFiles(...releases) {
  const files = union(...releases.map((release) => [...release.files.keys()]));
  return [
    'manifest.json',
    'parts',
    'changes',
    ...files.flatMap((file) => [file, `${file}.gz`]),
  ].sort();
}

beforeEach(async () => {
  archiveDirectory = createDirectory();
  outputDirectory = path.join(createDirectory(), 'release');
  firstRelease = await publishVersion('first');
});

test('a new release replaces the published one', async () => {
  await publishVersion('second');
  expect(await readPublishedVersion()).toBe('second');
});

test('publishing the same release again changes no file', async () => {
  const expectedHashes = hashFiles(outputDirectory);
  await publishVersion('first');
  expect(hashFiles(outputDirectory)).toEqual(expectedHashes);
});

test('a gzip copy holds the same bytes', () => {
  const [{ file }] = firstRelease.index.parts;
  expect(gunzipSync(readFileSync(getPath(`${file}.gz`)))).toEqual(readFileSync(getPath(file)));
});

test('deleting the output directory loses no change file', async () => {
  const secondRelease = await publishVersion('second');
  rmSync(outputDirectory, { recursive: true });
  await publishVersion('third');
  const { index } = await readPublishedRelease(outputDirectory);
  expect(index.changes.map((changeSet) => changeSet.baseSha256)).toEqual(
    [firstRelease, secondRelease].map((release) => release.manifest.sha256),
  );
});

test('a damaged file in the output directory is written again', async () => {
  writeFileSync(getPath(firstRelease.index.parts[0].file), '[]');
  await publishVersion('first');
  expect(await readPublishedVersion()).toBe('first');
});

test('a damaged copy in the archive is reported, and costs only the change files', async () => {
  rmSync(path.join(archiveDirectory, 'published', 'parts'), { recursive: true });
  const reportProgress = jest.fn();
  const { index } = await publishVersion('second', reportProgress);
  expect(index.changes).toEqual([]);
  expect(reportProgress).toHaveBeenCalledWith(expect.stringMatching(/is missing.*no change files/));
});

// Calls 1 to 4 write the archive's copy, 5 to 10 the output's files, and 11 its manifest.
describe.each([
  ['write', 1],
  ['rename', 4],
  ['write', 5],
  ['write', 11],
  ['rename', 11],
])('at %s %i, the published release survives', (functionName, callNumber) => {
  test('a killed builder', async () => {
    expect(publishWithFault('SIGKILL', functionName, callNumber).signal).toBe('SIGKILL');
    expect(await readPublishedVersion()).toBe('first');
  });

  test('a full disk', async () => {
    expect(publishWithFault('ENOSPC', functionName, callNumber).stderr).toContain('Error: ENOSPC');
    expect(await readPublishedVersion()).toBe('first');
  });
});

describe('pruning', () => {
  test('keeps the files of the new and the previous release only', async () => {
    const releases = [await publishVersion('second'), await publishVersion('third')];
    expect(listOutputFiles()).toEqual(listExpectedFiles(...releases));
  });

  test('removes the data files that a killed builder left', async () => {
    publishWithFault('SIGKILL', 'rename', 7);
    const release = await publishVersion('third');
    expect(listOutputFiles()).toEqual(listExpectedFiles(firstRelease, release));
  });

  test('removes the database of format 1', async () => {
    writeFileSync(getPath('release-0123456789ab.db'), '');
    await publishVersion('second');
    expect(listOutputFiles()).not.toContain('release-0123456789ab.db');
  });

  test("leaves the publisher's own files", async () => {
    writeFileSync(getPath('index-notes.json'), '');
    await publishVersion('second');
    expect(listOutputFiles()).toContain('index-notes.json');
  });
});

test.each([
  ['manifest.json is missing', () => rmSync(getPath('manifest.json'))],
  ['manifest.json is not a release manifest', () => writeFileSync(getPath('manifest.json'), '{')],
  ['.json is missing, although', () => rmSync(getPath(firstRelease.manifest.file))],
  [
    '.json does not have the SHA-256',
    () => writeFileSync(getPath(firstRelease.index.parts[0].file), '[]'),
  ],
])('reading a release throws when %s', async (cause, corruptRelease) => {
  corruptRelease();
  await expect(readPublishedRelease(outputDirectory)).rejects.toThrow(cause);
});
