import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useInstalledRelease } from '@/hooks/use-release-query';
import type { ComparisonColumn } from '@/models/compare/comparison';
import { MAIN_SOURCE_IDS, SUPPORTING_SOURCE_IDS } from '@/models/data-source';
import type { Region } from '@/models/region';

import { Segments } from '../components/chip';
import { EmptyState } from '../components/empty-state';
import { QueryContent } from '../components/query-content';
import { ScreenTitle, ScrollScreen } from '../components/screen';
import { NoReleaseState } from '../release/no-release-state';
import { DataAgeBanner, SourceBanner } from '../release/release-banners';
import { ComparisonTable } from './comparison-table';

const REGION_OPTIONS = (['EU', 'US'] as const).map((region) => ({
  label: `${region} labels`,
  value: region,
}));

interface ComparisonContentProps {
  query: UseQueryResult<ComparisonColumn[]>;
  isSingleMedicine: boolean;
  preferredRegion: Region;
  onRegionChange: (region: Region) => void;
}

export function ComparisonContent({
  query,
  isSingleMedicine,
  preferredRegion,
  onRegionChange,
}: ComparisonContentProps): ReactNode {
  const release = useInstalledRelease();
  const unauthorisedColumns =
    query.data?.filter(({ absence }) => absence?.kind === 'notAuthorised') ?? [];
  return (
    <ScrollScreen>
      <ScreenTitle
        title={isSingleMedicine ? 'EU against US' : 'Labels compared'}
        subtitle="Highlighted wording is missing from at least one other column"
      />
      <DataAgeBanner />
      <SourceBanner
        sourceIds={unauthorisedColumns.flatMap(({ region }) => [
          MAIN_SOURCE_IDS[region],
          ...SUPPORTING_SOURCE_IDS[region],
        ])}
      />
      {!isSingleMedicine && (
        <Segments
          label="Preferred region"
          options={REGION_OPTIONS}
          value={preferredRegion}
          onChange={onRegionChange}
        />
      )}
      {release === null ? (
        <NoReleaseState />
      ) : (
        <QueryContent query={query}>{renderColumns}</QueryContent>
      )}
    </ScrollScreen>
  );
}

function renderColumns(columns: ComparisonColumn[]): ReactNode {
  if (columns.length === 0)
    return <EmptyState icon="compare" message="The current release has none of these medicines." />;
  return <ComparisonTable columns={columns} />;
}
