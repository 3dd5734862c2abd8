import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useComparison } from '@/hooks/use-comparison';
import type { Region } from '@/models/region';
import { ComparisonContent } from '@/ui/compare/comparison-content';

export default function ComparisonRoute(): ReactNode {
  const ids = useLocalSearchParams<{ ids: string }>().ids.split(',');
  const [preferredRegion, setPreferredRegion] = useState<Region>('EU');
  const query = useComparison(ids, preferredRegion);
  return (
    <ComparisonContent
      query={query}
      ids={ids}
      preferredRegion={preferredRegion}
      onRegionChange={setPreferredRegion}
    />
  );
}
