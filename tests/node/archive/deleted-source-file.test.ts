import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { fetchSources } from '@release/archive/fetch-sources';
import { OFFLINE_ENVIRONMENT } from '@release/archive/offline-environment';
import { drugBulletinsSource } from '@release/sources/us/drug-bulletins';

import { buildBulletinFeed } from '../../support/fda-announcements';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';

const LINKS = ['https://example.org/bulletins/1', 'https://example.org/bulletins/2'];

const createDirectory = setUpTemporaryDirectories();
let directory;

function fetchFeed(link) {
  return fetchSources(directory, [drugBulletinsSource], {
    ...OFFLINE_ENVIRONMENT,
    today: '2026-09-01',
    downloadBytes: async () => Buffer.from(buildBulletinFeed({ link })),
  });
}

beforeEach(async () => {
  directory = createDirectory();
  await fetchFeed(LINKS[0]);
  rmSync(path.join(directory, 'drug-bulletins.json'));
});

test("an item that has left a feed outlasts the deletion of the source's file", async () => {
  const snapshots = await fetchFeed(LINKS[1]);
  expect(snapshots.getRows(drugBulletinsSource).map((row) => row.sourceUrl)).toEqual(LINKS);
});

test("a feed's earlier documents outlast the deletion of the source's file", async () => {
  await fetchFeed(LINKS[1]);
  expect(readdirSync(path.join(directory, 'documents', 'drug-bulletins'))).toHaveLength(2);
});
