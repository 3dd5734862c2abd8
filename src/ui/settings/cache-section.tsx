import { useState, type ReactNode } from 'react';

import { useCache } from '@/hooks/use-cache';
import { MAX_CACHED_RECORDS_PER_LIST } from '@/storage/cache/live-cache-repository';

import { AppText, Caption } from '../components/app-text';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { Fact } from '../components/fact';
import { Section } from '../components/section';
import { Sheet } from '../components/sheet';
import { formatMegabytes } from '../formatting';

export function CacheSection(): ReactNode {
  const { byteCount, clearCache } = useCache();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    void clearCache();
  }

  return (
    <Section title="Cache">
      <Card>
        <Fact
          name="Cache size"
          value={byteCount === undefined ? '…' : formatMegabytes(byteCount)}
        />
        <Caption>{`The medicines data, and the last ${MAX_CACHED_RECORDS_PER_LIST} results of each device and trial list.`}</Caption>
        <Button tone="danger" label="Clear cache" onPress={() => setIsConfirming(true)} />
      </Card>
      {isConfirming && (
        <Sheet title="Clear the cache?" onClose={() => setIsConfirming(false)}>
          <AppText>
            The lists will be empty until the next refresh. Your watchlist, notes and saved filters
            are kept.
          </AppText>
          <Button tone="danger" label="Clear it" haptic="warning" onPress={confirmClear} />
        </Sheet>
      )}
    </Section>
  );
}
