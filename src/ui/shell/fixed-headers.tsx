import type { NativeStackNavigationOptions } from 'expo-router';

import type { FilterScreen } from '@/models/list-filters';

import { IconButton } from '../components/button';
import { openRemovedEntries } from '../navigation';
import { SavedFiltersButton } from '../watchlist/filter-buttons';

/** By route name. A header that its screen sets costs a second render of the whole stack. */
export const FIXED_HEADERS: Record<string, NativeStackNavigationOptions> = {
  index: { title: 'Twindocket', headerShown: false },
  us: createFilterHeader('us', 'US drug approvals'),
  eu: createFilterHeader('eu', 'EU medicines'),
  upcoming: { title: 'Upcoming dates' },
  targets: createFilterHeader('targets', 'Targets & biomarkers'),
  'compare/index': { title: 'Compare' },
  devices: createFilterHeader('devices', 'Devices'),
  trials: createFilterHeader('trials', 'Late-stage trials'),
  critical: createFilterHeader('critical', 'Critical medicines'),
  'cell-gene': createFilterHeader('cell-gene', 'Cell & gene therapy'),
  watchlist: {
    title: 'Watchlist',
    headerRight: () => (
      <IconButton label="Recently removed" icon="removed" onPress={openRemovedEntries} />
    ),
  },
  settings: { title: 'Settings' },
};

function createFilterHeader(screen: FilterScreen, title: string): NativeStackNavigationOptions {
  const button = <SavedFiltersButton screen={screen} />;
  return { title, headerRight: () => button };
}
