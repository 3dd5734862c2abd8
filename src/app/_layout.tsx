import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/ui/shell/app-shell';
import { RenderErrorScreen } from '@/ui/shell/error-screens';

export { RenderErrorScreen as ErrorBoundary };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Stack
        screenOptions={{ headerShown: false }}
        unstable_screenErrorBoundary={RenderErrorScreen}
      />
    </AppShell>
  );
}
