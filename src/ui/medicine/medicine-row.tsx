import { memo, type ReactNode } from 'react';

import {
  getPrimaryRecord,
  getRegionalRecord,
  listOtherBrands,
  type Medicine,
} from '@/models/medicine';
import { regionSchema, type Region } from '@/models/region';
import { describeUses } from '@/models/use-summary';

import type { EmptyStateProps } from '../components/empty-state';
import { ListRow, type ListRowProps } from '../components/list-row';
import { joinDetails } from '../formatting';
import { useMedicineNavigation } from '../navigation';
import { describeProduct } from '../tracking/product-line';
import { describeRegionalStatus, getRegionalTone } from '../tracking/record-facts';

export const NO_MEDICINE_FOUND: EmptyStateProps = {
  icon: 'search',
  message: 'No medicine matches. Try a brand, an ingredient, a company or an application number.',
};

/** Opens the medicine, unless `rowProps` gives it another action. */
export const MedicineRow = memo(function MedicineRow({
  medicine,
  titleRegion,
  ...rowProps
}: Partial<ListRowProps> & { medicine: Medicine; titleRegion?: Region }): ReactNode {
  const openMedicine = useMedicineNavigation();
  return (
    <ListRow
      {...getMedicineRowText(medicine, titleRegion)}
      onPress={() => openMedicine(medicine.id, titleRegion)}
      {...rowProps}
    />
  );
});

export function getMedicineRowText(
  medicine: Medicine,
  titleRegion?: Region,
): Pick<ListRowProps, 'title' | 'tags' | 'use' | 'subtitle'> {
  const record = getPrimaryRecord(medicine, titleRegion);
  const regions = regionSchema.options.filter((region) => getRegionalRecord(medicine, region));
  return {
    title: record.name,
    tags: regions.map((region) => ({
      label: describeRegionalStatus(medicine, region),
      tone: getRegionalTone(medicine, region),
    })),
    use: describeMedicineUses(medicine, titleRegion),
    subtitle: joinDetails(...listOtherBrands(medicine, record.name), describeProduct(record)),
  };
}

/** The uses of the record that names the medicine, or else those of the other, with its region. */
export function describeMedicineUses(
  medicine: Medicine,
  titleRegion?: Region,
  nameCount?: number,
): string | null {
  const { useSummary } = getPrimaryRecord(medicine, titleRegion);
  if (useSummary) return describeUses(useSummary, nameCount);
  const otherRegion = medicine.us?.useSummary ? 'US' : 'EU';
  const otherUses = describeUses(getRegionalRecord(medicine, otherRegion)?.useSummary, nameCount);
  return otherUses && `${otherUses} (${otherRegion})`;
}
