import type { UseQueryResult } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { useInstalledRelease } from '@/hooks/use-release-query';
import type { Comparison } from '@/models/compare/comparison';
import { MAIN_SOURCE_IDS, SUPPORTING_SOURCE_IDS } from '@/models/data-source';
import type { Region } from '@/models/region';

import { Banner } from '../components/banner';
import { Segments } from '../components/chip';
import { EmptyState } from '../components/empty-state';
import { QueryContent } from '../components/query-content';
import { ScrollScreen } from '../components/screen';
import { formatCount } from '../formatting';
import { NoReleaseState } from '../release/no-release-state';
import { DataAgeBanner } from '../release/release-banners';
import { SourceLine } from '../release/source-line';
import { ColumnCards } from './column-cards';
import { ComparisonSections } from './comparison-sections';
import { getComparisonTitle, useComparisonTitle } from './comparison-title';

const REGION_OPTIONS = (['EU', 'US'] as const).map((region) => ({
  label: `${region} labels`,
  value: region,
}));

interface ComparisonContentProps {
  query: UseQueryResult<Comparison>;
  ids: string[];
  preferredRegion: Region;
  onRegionChange: (region: Region) => void;
}

export function ComparisonContent({
  query,
  ids,
  preferredRegion,
  onRegionChange,
}: ComparisonContentProps): ReactNode {
  const release = useInstalledRelease();
  const medicineColumns = uniqBy(query.data?.columns, 'medicine.id');
  // An id may be unknown, or an alias of another in the link.
  const isSingleMedicine = ids.length === 1 || medicineColumns.length === 1;
  const title = getComparisonTitle(isSingleMedicine, medicineColumns[0]?.medicine);
  const getPresetTitle = useComparisonTitle();
  return (
    <ScrollScreen title={title} isHeaderPreset={title === getPresetTitle(ids)}>
      <DataAgeBanner />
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
        <QueryContent query={query}>{renderComparison}</QueryContent>
      )}
    </ScrollScreen>
  );
}

function renderComparison(comparison: Comparison): ReactNode {
  const { columns, unknownIdCount } = comparison;
  if (columns.length === 0)
    return (
      <EmptyState
        icon="compare"
        message="None of these medicines is listed. Search for them by name in Compare."
      />
    );
  const searchedRegions = columns.flatMap(({ absence, region }) =>
    absence && absence.kind !== 'labelMissing' ? region : [],
  );
  return (
    <>
      {unknownIdCount > 0 && (
        <Banner
          message={`${formatCount(unknownIdCount, 'medicine')} that you asked to compare could not be found. Search by name in Compare.`}
        />
      )}
      {columns.some(({ absence }) => absence) && <ColumnCards columns={columns} />}
      <SourceLine
        sourceIds={searchedRegions.map((region) => MAIN_SOURCE_IDS[region])}
        supportingSourceIds={searchedRegions.flatMap((region) => SUPPORTING_SOURCE_IDS[region])}
      />
      {columns.some(({ absence }) => !absence) && <ComparisonSections comparison={comparison} />}
    </>
  );
}
