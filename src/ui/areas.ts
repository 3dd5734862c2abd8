import { parseFilters } from '@/models/list-filters';
import type { SavedFilter } from '@/models/user/saved-filter';

import type { IconName } from './icons';

/** The areas of the app by the name of their route, in the order of Home's tiles. */
export const AREAS = {
  us: { title: 'US drugs', icon: 'usDrugs' },
  eu: { title: 'EU medicines', icon: 'euMedicines' },
  upcoming: { title: 'Upcoming dates', icon: 'upcoming' },
  targets: { title: 'Targets & biomarkers', icon: 'targets' },
  compare: { title: 'Compare', icon: 'compare' },
  devices: { title: 'Devices', icon: 'devices' },
  trials: { title: 'Trials', icon: 'trials' },
  critical: { title: 'Critical medicines', icon: 'critical' },
  'cell-gene': { title: 'Cell & gene therapy', icon: 'cellGene' },
  watchlist: { title: 'Watchlist', icon: 'star' },
  settings: { title: 'Settings', icon: 'settings' },
} satisfies Record<string, { title: string; icon: IconName }>;

/** The title of the screen that a saved filter opens. */
export function describeSavedFilter({ screen, params }: SavedFilter): string {
  return screen === 'condition' ? parseFilters(screen, params).name : AREAS[screen].title;
}
