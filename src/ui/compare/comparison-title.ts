import { useMedicineCache } from '@/hooks/use-medicine';
import { cleanBrandName } from '@/models/brand';
import { getPrimaryRecord, type Medicine } from '@/models/medicine';

export function getComparisonTitle(isSingleMedicine: boolean, medicine?: Medicine): string {
  if (!isSingleMedicine) return 'Labels compared';
  return medicine
    ? `${cleanBrandName(getPrimaryRecord(medicine).name)}: EU against US`
    : 'EU against US';
}

/** The returned function gives the title that is known before the comparison is read. */
export function useComparisonTitle(): (ids: string[]) => string {
  const getCacheEntry = useMedicineCache();
  return ([id = '', ...otherIds]) =>
    getComparisonTitle(otherIds.length === 0, getCacheEntry(id)?.data?.medicine);
}
