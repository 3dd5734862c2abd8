import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useMedicineDetail } from '@/hooks/use-medicine';
import { MedicineContent } from '@/ui/medicine/medicine-content';

export default function MedicineRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMedicineDetail(id);
  return <MedicineContent id={id} query={query} />;
}
