import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useRefreshLifecycle } from '@/hooks/use-refresh-lifecycle';
import { InstalledReleaseContext, useInstalledReleaseQuery } from '@/hooks/use-release-query';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import type { Settings } from '@/models/user/settings';

import { iconFontAssets } from '../icons';
import { ThemeProvider } from '../theme';
import { fontAssets } from '../tokens';
import { NoteSheet } from '../watchlist/note-sheet';
import { StorageErrorScreen } from './error-screens';
import { FirstLaunchScreen } from './first-launch-screen';

/** Holds `children` back until fonts and settings have loaded and the disclaimer is accepted. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const settings = useSettings();
  // Opens the release while the fonts and settings load, so that Home's first render has it.
  const release = useInstalledReleaseQuery();
  const isReady = (areFontsLoaded || fontError !== null) && !settings.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <StatusBar style="auto" />
        {settings.data ? (
          <InstalledReleaseContext value={release}>
            <StartedApp settings={settings.data}>{children}</StartedApp>
          </InstalledReleaseContext>
        ) : (
          <StorageErrorScreen error={settings.error} />
        )}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function StartedApp({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}): ReactNode {
  const updateSettings = useUpdateSettings();
  // Also held in memory, so that a setting that cannot be saved does not lock the user out.
  const [hasAccepted, setHasAccepted] = useState(settings.disclaimerAccepted);
  useRefreshLifecycle(settings.backgroundRefresh);

  function acceptDisclaimer(): void {
    setHasAccepted(true);
    updateSettings({ disclaimerAccepted: true });
  }

  if (!hasAccepted) {
    return <FirstLaunchScreen onAccept={acceptDisclaimer} />;
  }
  return (
    <>
      {children}
      <NoteSheet />
    </>
  );
}
