import { z } from 'zod';

import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  RELEASE_FORMAT_VERSION,
  type FileEntry,
  type Manifest,
} from '@/models/release';

import type { DownloadBuffer } from './download-buffer';
import type { HttpClient } from './http-client';
import { ReleaseRefusal } from './release-refusal';
import { RequestError } from './request-error';
import { UserFacingError } from './user-facing-error';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

const secureUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: LOOPBACK_HOSTNAME }),
]);

export interface ReleaseSource {
  fetchManifest(): Promise<Manifest>;
  downloadFile(entry: FileEntry, buffer?: DownloadBuffer): Promise<Uint8Array<ArrayBuffer>>;
}

/** `getBaseUrl` runs for each request, so a missing address fails a refresh and not the start. */
export function createReleaseSource(
  httpClient: HttpClient,
  getBaseUrl: () => string,
): ReleaseSource {
  return {
    async fetchManifest() {
      return parseManifest(await httpClient.getJson(`${getBaseUrl()}/${MANIFEST_FILE_NAME}`));
    },
    async downloadFile({ file, bytes }, buffer) {
      try {
        return await httpClient.getBytes(`${getBaseUrl()}/${file}`, {
          maxByteCount: bytes,
          buffer,
        });
      } catch (error) {
        const isLongerThanPublished = error instanceof RequestError && error.failure === 'tooLarge';
        throw isLongerThanPublished ? new ReleaseRefusal('hashMismatch') : error;
      }
    },
  };
}

/** The manifest carries the hash, so it must come over TLS. Returns the URL of its directory. */
export function parseReleaseUrl(url: string | undefined): string {
  if (!url?.trim()) {
    throw new UserFacingError(
      'This build has no release address. Set EXPO_PUBLIC_RELEASE_URL and build it again.',
    );
  }
  if (!secureUrlSchema.safeParse(url).success) {
    throw new UserFacingError(`The release address must start with https://, but it is "${url}".`);
  }
  return url.trim().replace(/\/+(manifest\.json)?$/, '');
}

function parseManifest(json: unknown): Manifest {
  // A newer format may change the manifest's other fields, so its version is read first.
  const formatVersion = manifestSchema.pick({ formatVersion: true }).safeParse(json)
    .data?.formatVersion;
  if (formatVersion !== undefined && formatVersion > RELEASE_FORMAT_VERSION)
    throw new ReleaseRefusal('newerFormat');
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw new ReleaseRefusal('invalidManifest');
  if (manifest.data.formatVersion < RELEASE_FORMAT_VERSION) throw new ReleaseRefusal('olderFormat');
  return manifest.data;
}
