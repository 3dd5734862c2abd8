import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { clearSelection, toggleSelection } from '@/hooks/compare-store';
import type { Medicine } from '@/models/medicine';
import { getTrialSearchTerm } from '@/models/medicine-page';

import { NavigationRow } from '../components/navigation-row';
import { RowCard } from '../components/row-card';
import { openLiveSearch } from '../live/open-search';
import { openComparison } from '../navigation';

export function RelatedLinks({ medicine }: { medicine: Medicine }): ReactNode {
  return (
    <RowCard>
      <NavigationRow
        label="Compare the EU and US labels"
        onPress={() => openComparison([medicine.id])}
      />
      <NavigationRow
        label="Compare with other medicines"
        onPress={() => openMedicinePicker(medicine)}
      />
      <NavigationRow
        label="Late-stage trials"
        onPress={() => openLiveSearch({ list: 'trials', term: getTrialSearchTerm(medicine) })}
      />
    </RowCard>
  );
}

function openMedicinePicker(medicine: Medicine): void {
  clearSelection();
  toggleSelection(medicine);
  router.push('/compare');
}
