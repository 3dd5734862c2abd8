import { useState, type ReactNode } from 'react';

import { useMedicineSearch } from '@/hooks/use-search';
import { MedicinePickerContent } from '@/ui/compare/medicine-picker-content';

export default function MedicinePickerRoute(): ReactNode {
  const [search, setSearch] = useState('');
  const results = useMedicineSearch(search);
  return <MedicinePickerContent search={search} onSearchChange={setSearch} results={results} />;
}
