import type { NativeStackNavigationOptions } from 'expo-router';

import { useMedicineCache } from '@/hooks/use-medicine';
import type { FilterScreen } from '@/models/list-filters';
import { pageLinkSchema } from '@/models/medicine-page';

import { getWeekTitle } from '../brief/brief-wording';
import { useComparisonTitle } from '../compare/comparison-title';
import { IconButton } from '../components/button';
import { createHeaderOptions } from '../components/header-options';
import { createMedicineHeader } from '../medicine/medicine-header';
import { openRemovedEntries } from '../navigation';
import { getGroupTitle } from '../search/group-content';
import { SavedFiltersButton } from '../watchlist/filter-buttons';

interface Route {
  name: string;
  params?: { id?: string; ids?: string; name?: string };
}

const FIXED_HEADERS: Record<string, NativeStackNavigationOptions> = {
  index: { title: 'Twindocket', headerShown: false },
  us: createFilterHeader('us', 'US drug approvals'),
  eu: createFilterHeader('eu', 'EU medicines'),
  'this-week': { title: getWeekTitle(0) },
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

/**
 * The returned function gives a route's header before its screen is drawn, because a header that
 * the screen sets costs a second render of the whole stack.
 */
export function useRouteHeaders(): (route: Route) => NativeStackNavigationOptions | undefined {
  const getCacheEntry = useMedicineCache();
  const getComparisonTitle = useComparisonTitle();
  return ({ name: routeName, params = {} }) => {
    const { id = '', ids = '', name = '' } = params;
    switch (routeName) {
      case 'medicine/[id]':
        return createHeaderOptions(
          createMedicineHeader(
            getCacheEntry(id)?.data?.medicine,
            pageLinkSchema.parse(params).region,
          ),
        );
      case 'compare/[ids]':
        return { title: getComparisonTitle(ids.split(',')) };
      case 'company/[name]':
        return { title: getGroupTitle({ field: 'company', name }) };
      case 'ingredient/[name]':
        return { title: getGroupTitle({ field: 'substance', name }) };
      default:
        return FIXED_HEADERS[routeName];
    }
  };
}

function createFilterHeader(screen: FilterScreen, title: string): NativeStackNavigationOptions {
  const button = <SavedFiltersButton screen={screen} />;
  return { title, headerRight: () => button };
}
