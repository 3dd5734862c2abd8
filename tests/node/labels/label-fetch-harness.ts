import { createDocumentStore } from '@release/archive/document-store';
import { createDownloadClient } from '@release/sources/http/download-client';
import { SnapshotSet } from '@release/sources/snapshot-set';

import { buildEuFetchContext } from '../../support/eu-builders';
import { startProviderStandIn } from '../../support/provider-stand-in';
import { setUpTemporaryDirectories } from '../../support/temporary-directory';

export const sendRateLimit = (_request, response) => response.sendStatus(429);

/** Gives each test an empty archive, and runs `source` on it with the real download client. */
export function setUpLabelFetch(source) {
  const createDirectory = setUpTemporaryDirectories();
  const harness = {
    snapshots: new SnapshotSet(),
    documents: undefined,
    getRows: () => harness.snapshots.getRows(source),
    getSnapshot: () => harness.snapshots.getSnapshot(source),
    /** Resolves to the requested URLs. */
    async runFetch(routes, overrides = {}) {
      const { snapshots, documents } = harness;
      const standIn = await startProviderStandIn(routes);
      const context = buildEuFetchContext({
        snapshots,
        documents,
        downloadBytes: createDownloadClient(standIn.downloadSettings),
        saveCheckpoint: async (_, snapshot) => snapshots.setSnapshot(source, snapshot),
        ...overrides,
      });
      try {
        const snapshot = await source.fetchSnapshot(context);
        const rows = snapshot.rows.map((row) => source.rowSchema.parse(row));
        snapshots.setSnapshot(source, { ...snapshot, rows });
        return standIn.requests.map(({ url }) => url);
      } finally {
        standIn.close();
      }
    },
  };
  beforeEach(() => {
    harness.snapshots = new SnapshotSet();
    harness.documents = createDocumentStore(createDirectory());
  });
  return harness;
}
