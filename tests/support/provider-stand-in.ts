import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type RequestHandler } from 'express';

import { getStandInDownloadSettings } from '@dev/stand-in/provider-url';
import { createDownloadClient, type DownloadSettings } from '@release/sources/http/download-client';

/**
 * Replies by the provider's HTTPS URL. A body answers only that exact URL, query included. A
 * handler under a URL without a query receives every query, and validates it itself.
 */
export type ProviderRoutes = Record<string, string | Uint8Array | RequestHandler>;

const APOLOGY_PATH = '/www.fda.gov/apology_objects/abuse-detection-apology.html';
const LIBRARY_USER_AGENT = /^(?:node|undici)?$/;

/** How fda.gov refuses a client: a redirect to a page that answers 404. */
export const redirectToApology: RequestHandler = (_request, response) =>
  response.redirect(APOLOGY_PATH);

/** Serves `routes` on loopback. Any other URL answers 404, and an anonymous client is refused. */
export async function startProviderStandIn(routes: ProviderRoutes) {
  const requests: { url: string; userAgent: string }[] = [];
  const app = express()
    .use(cors())
    .get(APOLOGY_PATH, (_request, response) => {
      response.status(404).send('<html><title>FDA</title></html>');
    })
    .get('/*path', (request, response, next) => {
      const url = `https:/${request.originalUrl}`;
      const userAgent = request.get('User-Agent') ?? '';
      requests.push({ url, userAgent });
      const pathRoute = routes[`https:/${request.path}`];
      const route = routes[url] ?? (typeof pathRoute === 'function' ? pathRoute : undefined);

      if (LIBRARY_USER_AGENT.test(userAgent)) response.sendStatus(403);
      else if (route === undefined) response.status(404).send('<html>Page not found</html>');
      else if (typeof route === 'function') route(request, response, next);
      else response.end(route);
    });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const downloadSettings: DownloadSettings = {
    contact: 'publisher@example.org',
    ...getStandInDownloadSettings(url),
    reportProgress: () => {},
  };
  return {
    url,
    /** Change its entries to change the replies. */
    routes,
    requests,
    /** For a new client, as each run has: a client gives up on a host that keeps refusing. */
    downloadSettings,
    /** The real client, without its pauses. */
    downloadBytes: createDownloadClient(downloadSettings),
    close: () => server.close().closeAllConnections(),
  };
}
