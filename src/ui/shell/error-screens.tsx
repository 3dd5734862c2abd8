import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { describeFailure } from '@/services/failure-description';
import { getStorageFailure } from '@/storage/storage-failure';

import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { ScrollScreen } from '../components/screen';
import { ThemeProvider } from '../theme';

export function StorageErrorScreen({ error }: { error: unknown }): ReactNode {
  const cause = describeFailure(error);
  const isLocked = getStorageFailure(error) === 'locked';
  return (
    <ScrollScreen>
      <EmptyState
        icon="warning"
        title={
          isLocked ? 'Twindocket is open in another tab' : 'Your saved data could not be opened'
        }
        message={
          isLocked ? 'Close the other tab, then reload this one.' : `Nothing was deleted. ${cause}`
        }
      >
        <Button label="Reload" onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** Also replaces the root layout, so it brings its own theme and hides the splash screen. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  function returnHome(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <ThemeProvider>
      <ScrollScreen>
        <EmptyState
          icon="warning"
          title="This screen could not be shown"
          message="A fault in Twindocket stopped it. Your watchlist and notes are safe. Update the app if it keeps happening."
        >
          <Button label="Go to Home" onPress={returnHome} />
        </EmptyState>
      </ScrollScreen>
    </ThemeProvider>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon="search"
        title="Page not found"
        message="This link leads to no page in Twindocket."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
