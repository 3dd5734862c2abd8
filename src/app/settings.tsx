import type { ReactNode } from 'react';

import { useInstalledRelease } from '@/hooks/use-release-query';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { SettingsContent } from '@/ui/settings/settings-content';

export default function SettingsRoute(): ReactNode {
  const settings = useSettings().data;
  const updateSettings = useUpdateSettings();
  const release = useInstalledRelease();
  return <SettingsContent settings={settings} onChange={updateSettings} release={release} />;
}
