import type { ReactNode } from 'react';
// Initialised behind the splash screen, instead of by the first sheet or watchlist row.
import 'react-native-reanimated';

import { AppShell } from '@/ui/shell/app-shell';
import { AppStack } from '@/ui/shell/app-stack';
import { RenderErrorScreen } from '@/ui/shell/error-screens';

export { RenderErrorScreen as ErrorBoundary };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <AppStack />
    </AppShell>
  );
}
