import { useState, type ReactNode } from 'react';

import { useReleaseSearch } from '@/hooks/use-search';
import { useToday } from '@/hooks/use-today';
import { HomeContent } from '@/ui/home/home-content';

export default function HomeRoute(): ReactNode {
  const [search, setSearch] = useState('');
  const results = useReleaseSearch(search);
  return (
    <HomeContent today={useToday()} search={search} onSearchChange={setSearch} results={results} />
  );
}
