import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { openExpoSqliteFile } from '@/storage/expo-sqlite-file';

import type { AppDependencies } from './app-dependencies';
import { createHttpClient } from './http-client';
import { createProviderClients, type Endpoints } from './provider-clients';

// Native fetch ignores the `cache` option. In a browser this header would force a CORS preflight.
const REQUEST_HEADERS = Platform.select({ native: { 'Cache-Control': 'no-cache, no-store' } });

/** The real clients, SQLite and crypto of the device, pointed at `endpoints`. */
export function createDeviceDependencies(endpoints: Endpoints): AppDependencies {
  return {
    ...createProviderClients(
      createHttpClient((url, init) => fetch(url, { ...init, headers: REQUEST_HEADERS })),
      endpoints,
    ),
    openSqliteFile: openExpoSqliteFile,
    computeSha256,
    createId: randomUUID,
  };
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
