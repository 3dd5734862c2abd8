import compression from 'compression';
import { Router } from 'express';

import { MANIFEST_FILE_NAME } from '@/models/release';

import type { StandInState } from './stand-in-state';

const ALTERED_HASH = '0'.repeat(64);
const ERROR_PAGE = '<!DOCTYPE html><title>Down for maintenance</title>';

/** Serves the release as a static host does, with `Content-Encoding`. */
export function createReleaseRouter(state: StandInState): Router {
  return Router()
    .use(compression({ filter: () => true }))
    .use((_request, response, next) => {
      if (state.fault === 'unavailable') response.status(503).send(ERROR_PAGE);
      else if (state.fault === 'error-page') response.send(ERROR_PAGE);
      else next();
    })
    .get(`/${MANIFEST_FILE_NAME}`, (_request, response) => {
      const { manifest } = state.release;
      response.json(
        state.fault === 'altered-hash' ? { ...manifest, sha256: ALTERED_HASH } : manifest,
      );
    })
    .get('/*path', (request, response) => {
      const bytes = state.release.files.get(request.path.slice(1));
      if (bytes) response.type('json').end(bytes);
      else response.sendStatus(404);
    });
}
