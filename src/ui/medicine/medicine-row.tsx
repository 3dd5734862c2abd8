import { memo, type ReactNode } from 'react';

import {
  getPrimaryRecord,
  getRegionalRecord,
  listOtherBrands,
  type Medicine,
} from '@/models/medicine';
import { regionSchema, type Region } from '@/models/region';

import type { EmptyStateProps } from '../components/empty-state';
import { ListRow, type ListRowProps } from '../components/list-row';
import { joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import { describeRegionalStatus, getRegionalTone } from '../tracking/record-facts';

export const NO_MEDICINE_FOUND: EmptyStateProps = {
  icon: 'search',
  message: 'No medicine matches. Try a brand, an ingredient, a company or an application number.',
};

/** Opens the medicine, unless `rowProps` gives it another action. */
export const MedicineRow = memo(function MedicineRow({
  medicine,
  ...rowProps
}: Partial<ListRowProps> & { medicine: Medicine }): ReactNode {
  const regions = regionSchema.options.filter((region) => getRegionalRecord(medicine, region));
  return (
    <ListRow
      title={getPrimaryRecord(medicine).name}
      subtitle={describeMedicine(medicine)}
      tags={regions.map((region) => ({
        label: describeRegionalStatus(medicine, region),
        tone: getRegionalTone(medicine, region),
      }))}
      onPress={() => openMedicine(medicine.id)}
      {...rowProps}
    />
  );
});

/** The other region's brand where it differs, the ingredient and the company. */
export function describeMedicine(medicine: Medicine, titleRegion?: Region): string {
  const { name, ingredient, company } = getPrimaryRecord(medicine, titleRegion);
  return joinDetails(...listOtherBrands(medicine, name), ingredient, company);
}
