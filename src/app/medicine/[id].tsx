import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useMedicineDetail } from '@/hooks/use-medicine';
import { pageLinkSchema } from '@/models/medicine-page';
import { MedicineContent } from '@/ui/medicine/medicine-content';

export default function MedicineRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const query = useMedicineDetail(params.id);
  return <MedicineContent id={params.id} link={pageLinkSchema.parse(params)} query={query} />;
}
