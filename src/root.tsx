import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/providers/app-providers';
import type { AppServices } from '@/services/app-services';

// Expo Router's own entry takes no dependencies, and finds no routes outside its project root.
const routes = require.context('./app');

export function Root({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
