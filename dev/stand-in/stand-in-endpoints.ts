import type { Endpoints } from '@/services/provider-clients';

export function getStandInEndpoints(standInUrl: string): Endpoints {
  return {
    getReleaseUrl: () => `${standInUrl}/release`,
    openFdaUrl: `${standInUrl}/open-fda`,
    trialRegistryUrl: `${standInUrl}/trial-registry`,
    unionRegisterUrl: `${standInUrl}/union-register`,
  };
}
