import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import compression from 'compression';
import cors from 'cors';
import express from 'express';

/** Serves `outputDirectory` on a free port, as a publisher's static host does. */
export async function startReleaseHost(
  outputDirectory: string,
  host: string,
): Promise<{ port: number; close(): void }> {
  const server = express()
    .use(cors(), compression({ filter: () => true }), express.static(outputDirectory))
    .listen(0, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}
