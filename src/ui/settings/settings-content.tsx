import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import type { InstalledRelease } from '@/models/release';
import type { Settings } from '@/models/user/settings';

import { AppText, Caption } from '../components/app-text';
import { Card } from '../components/card';
import { Deferred } from '../components/deferred';
import { ScrollScreen } from '../components/screen';
import { Section } from '../components/section';
import { DataAgeBanner } from '../release/release-banners';
import { Disclaimer } from '../shell/disclaimer';
import { CacheSection } from './cache-section';
import { RefreshSection } from './refresh-section';
import { ReleaseSections } from './release-sections';

interface SettingsContentProps {
  settings: Settings | undefined;
  onChange: (changes: Partial<Settings>) => void;
  release: InstalledRelease | null | undefined;
}

export function SettingsContent({ settings, onChange, release }: SettingsContentProps): ReactNode {
  return (
    <ScrollScreen>
      <DataAgeBanner />
      {settings && (
        <RefreshSection
          isBackgroundRefreshEnabled={settings.backgroundRefresh}
          onBackgroundRefreshChange={(backgroundRefresh) => onChange({ backgroundRefresh })}
        />
      )}
      <CacheSection />
      {release && <ReleaseSections release={release} />}
      <Deferred>
        <Section title="Privacy">
          <Card gap="sm">
            <AppText>
              No account, no ads, no tracking. Your watchlist, notes and saved filters stay on this
              phone and out of its cloud backup, and no request is made on their behalf.
            </AppText>
            <Caption variant="body">
              What you search for in Devices goes to openFDA, and in Trials to ClinicalTrials.gov.
              Medicines are searched on the phone. A refresh contacts the release host, those two
              providers and the Union Register.
            </Caption>
          </Card>
        </Section>
        <Section title="Disclaimer">
          <Disclaimer />
        </Section>
        <Caption>{`Twindocket ${Constants.expoConfig?.version ?? ''}`}</Caption>
      </Deferred>
    </ScrollScreen>
  );
}
