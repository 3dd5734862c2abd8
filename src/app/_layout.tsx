import type { ReactNode } from 'react';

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
