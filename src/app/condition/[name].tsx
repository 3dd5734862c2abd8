import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useConditionListing } from '@/hooks/use-search';
import { ConditionContent } from '@/ui/condition/condition-content';
import { parseConditionLink, type ConditionLinkParams } from '@/ui/search/links';

export default function ConditionRoute(): ReactNode {
  const params = useLocalSearchParams<ConditionLinkParams>();
  // A link can change the parameters of a screen that is open.
  return <ConditionScreen key={JSON.stringify(params)} params={params} />;
}

function ConditionScreen({ params }: { params: ConditionLinkParams }): ReactNode {
  // Several conditions can be on the stack, so each screen holds its own filters.
  const [filters, setFilters] = useState(() => parseConditionLink(params));
  const query = useConditionListing(filters.name);
  return <ConditionContent query={query} filters={filters} onFiltersChange={setFilters} />;
}
