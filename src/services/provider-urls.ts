import { REGISTER_URL } from '@/models/eu/register-list';

import { OPEN_FDA_URL } from './open-fda';
import type { Endpoints } from './provider-clients';

export const PROVIDER_URLS: Omit<Endpoints, 'getReleaseUrl'> = {
  openFdaUrl: OPEN_FDA_URL,
  trialRegistryUrl: 'https://clinicaltrials.gov/api/v2',
  unionRegisterUrl: REGISTER_URL,
};
