import type { AppDependencies } from './app-dependencies';
import { createUnionRegisterConfirmation } from './confirmations/union-register';
import { createUsApprovalsConfirmation } from './confirmations/us-approvals';
import type { HttpClient } from './http-client';
import { createLiveSearch } from './live/live-search';
import { createReleaseSource } from './release-source';

/** The only hosts that the app sends requests to. */
export interface Endpoints {
  getReleaseUrl(): string;
  openFdaUrl: string;
  trialRegistryUrl: string;
  unionRegisterUrl: string;
}

export function createProviderClients(
  httpClient: HttpClient,
  endpoints: Endpoints,
): Pick<AppDependencies, 'releaseSource' | 'liveSearch' | 'confirmations'> {
  return {
    releaseSource: createReleaseSource(httpClient, endpoints.getReleaseUrl),
    liveSearch: createLiveSearch(httpClient, endpoints),
    confirmations: [
      createUsApprovalsConfirmation(httpClient, endpoints.openFdaUrl),
      createUnionRegisterConfirmation(httpClient, endpoints.unionRegisterUrl),
    ],
  };
}
