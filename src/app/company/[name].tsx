import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useGroupMembers } from '@/hooks/use-search';
import { GroupContent } from '@/ui/search/group-content';

export default function CompanyRoute(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  const group = { field: 'company', name } as const;
  return <GroupContent group={group} list={useGroupMembers(group)} />;
}
