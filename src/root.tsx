import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/providers/app-providers';
import type { AppServices } from '@/services/app-services';

// Expo Router's own entry takes no dependencies, and finds no routes outside its project root.
const routes = require.context('./app');

export function Root({ services }: { services: AppServices }): ReactNode {
  useEffect(() => loadRouteModules(), []);
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

/** Runs while the databases and fonts load. The router would load a screen's modules during a tap. */
function loadRouteModules(): void {
  for (const path of routes.keys()) routes(path);
}
