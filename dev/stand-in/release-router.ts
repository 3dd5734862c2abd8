import compression from 'compression';
import { Router } from 'express';

import { MANIFEST_FILE_NAME } from '@/models/release';

import type { StandInState } from './stand-in-state';

const ALTERED_HASH = '0'.repeat(64);

/** Serves the release as a static host does, with `Content-Encoding`. */
export function createReleaseRouter(state: StandInState): Router {
  return Router()
    .use(compression({ filter: () => true }))
    .get(`/${MANIFEST_FILE_NAME}`, (_request, response) => {
      const { manifest } = state.release;
      response.json(
        state.fault === 'altered-hash' ? { ...manifest, sha256: ALTERED_HASH } : manifest,
      );
    })
    .get('/:fileName', (request, response) => {
      const { manifest, bytes } = state.release;
      if (request.params.fileName === manifest.file) response.type('bin').end(bytes);
      else response.sendStatus(404);
    });
}
