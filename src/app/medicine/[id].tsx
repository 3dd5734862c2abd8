import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useMedicineDetail } from '@/hooks/use-medicine';
import { regionSchema } from '@/models/region';
import { MedicineContent } from '@/ui/medicine/medicine-content';

export default function MedicineRoute(): ReactNode {
  const { id, region } = useLocalSearchParams<{ id: string; region?: string }>();
  const query = useMedicineDetail(id);
  return (
    <MedicineContent id={id} titleRegion={regionSchema.safeParse(region).data} query={query} />
  );
}
