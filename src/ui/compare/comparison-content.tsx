import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useInstalledRelease } from '@/hooks/use-release-query';
import type { ComparisonColumn } from '@/models/compare/comparison';
import { MAIN_SOURCE_IDS, SUPPORTING_SOURCE_IDS } from '@/models/data-source';
import type { Region } from '@/models/region';

import { Caption } from '../components/app-text';
import { Segments } from '../components/chip';
import { EmptyState } from '../components/empty-state';
import { QueryContent } from '../components/query-content';
import { ScrollScreen } from '../components/screen';
import { NoReleaseState } from '../release/no-release-state';
import { DataAgeBanner } from '../release/release-banners';
import { SourceLine } from '../release/source-line';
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
    <ScrollScreen title={isSingleMedicine ? 'EU against US' : 'Labels compared'}>
      <Caption>Highlighted wording is missing from at least one other column.</Caption>
      <DataAgeBanner />
      <SourceLine
        sourceIds={unauthorisedColumns.map(({ region }) => MAIN_SOURCE_IDS[region])}
        supportingSourceIds={unauthorisedColumns.flatMap(
          ({ region }) => SUPPORTING_SOURCE_IDS[region],
        )}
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
    return (
      <EmptyState
        icon="compare"
        message="None of these medicines is listed. Search for them by name in Compare."
      />
    );
  return <ComparisonTable columns={columns} />;
}
