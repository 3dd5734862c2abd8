import type { ReactNode } from 'react';

import { useMissingNovelYears } from '@/hooks/use-missing-novel-years';
import { formatYearRanges } from '@/models/us/novel-years';

import { Banner } from '../components/banner';

export function NovelCoverageBanner(): ReactNode {
  const years = useMissingNovelYears();
  if (years.length === 0) return null;
  return (
    <Banner
      tone="notice"
      icon="info"
      message={`FDA’s list of novel drugs is missing for ${formatYearRanges(years)}, so no approval of that time is marked as novel.`}
    />
  );
}
