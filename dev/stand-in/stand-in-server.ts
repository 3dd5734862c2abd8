import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type RequestHandler } from 'express';

import { createControlRouter } from './control-router';
import { createOpenFdaRouter } from './open-fda/open-fda-router';
import { createReleaseRouter } from './release-router';
import { getStandInEndpoints } from './stand-in-endpoints';
import type { StandInState } from './stand-in-state';
import { createTrialRegistryRouter } from './trial-registry/trial-registry-router';
import { createUnionRegisterRouter } from './union-register-router';

// Longer than the app's timeout of 15 s.
const SLOW_DELAY_MILLISECONDS = 20_000;

interface StandInOptions {
  host?: string;
  /** An exported web build to serve from the same origin. */
  webBuildDirectory?: string;
}

export interface StandIn {
  state: StandInState;
  port: number;
  url: string;
  close(): void;
}

/** Listens on a free port. */
export async function startStandIn(
  state: StandInState,
  { host = '127.0.0.1', webBuildDirectory }: StandInOptions = {},
): Promise<StandIn> {
  const paths = getStandInEndpoints('');
  const applyFault = createFaultHandler(state);
  const app = express()
    .use(cors())
    .use('/control', createControlRouter(state))
    .use(paths.getReleaseUrl(), applyFault, createReleaseRouter(state))
    .use(
      paths.openFdaUrl,
      applyFault,
      createOpenFdaRouter(() => state.openFda),
    )
    .use(
      paths.trialRegistryUrl,
      applyFault,
      createTrialRegistryRouter(() => state.trialRegistry),
    )
    .use(
      paths.unionRegisterUrl,
      applyFault,
      createUnionRegisterRouter(() => state.register),
    );
  if (webBuildDirectory) {
    app.use(express.static(webBuildDirectory));
    app.use((_request, response) => response.sendFile('index.html', { root: webBuildDirectory }));
  }

  const server = app.listen(0, host);
  // After a test blocks the event loop, the idle timeout would close a socket that is being reused.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    state,
    port,
    url: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}

function createFaultHandler(state: StandInState): RequestHandler {
  return (request, response, next) => {
    state.requestUrls.push(request.originalUrl);
    switch (state.fault) {
      case 'slow':
        setTimeout(next, SLOW_DELAY_MILLISECONDS).unref();
        break;
      case 'unreachable':
        request.socket.destroy();
        break;
      case 'rate-limited':
        response
          .status(429)
          .json({ error: { code: 'OVER_RATE_LIMIT', message: 'Rate limit exceeded' } });
        break;
      default:
        next();
    }
  };
}
