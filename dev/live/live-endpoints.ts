import mapValues from 'lodash/mapValues';

import type { Endpoints } from '@/services/provider-clients';
import { PROVIDER_URLS } from '@/services/provider-urls';

import { getStandInProviderUrl } from '../stand-in/provider-url';

export function getLiveEndpoints(releaseUrl: string, providerStandInUrl?: string): Endpoints {
  return {
    ...mapValues(PROVIDER_URLS, (url) =>
      providerStandInUrl ? getStandInProviderUrl(providerStandInUrl, url) : url,
    ),
    getReleaseUrl: () => releaseUrl,
  };
}
