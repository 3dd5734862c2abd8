import type { IconName } from './icons';
import type { Tone } from './tokens';

/** The areas of the app by the name of their route, in the order of Home's tiles. */
export const AREAS = {
  us: { title: 'US drugs', icon: 'usDrugs', tone: 'US' },
  eu: { title: 'EU medicines', icon: 'euMedicines', tone: 'EU' },
  upcoming: { title: 'Upcoming dates', icon: 'upcoming', tone: 'brand' },
  targets: { title: 'Targets & biomarkers', icon: 'targets', tone: 'neutral' },
  compare: { title: 'Compare', icon: 'compare', tone: 'neutral' },
  devices: { title: 'Devices', icon: 'devices', tone: 'neutral' },
  trials: { title: 'Trials', icon: 'trials', tone: 'neutral' },
  critical: { title: 'Critical medicines', icon: 'critical', tone: 'neutral' },
  'cell-gene': { title: 'Cell & gene therapy', icon: 'cellGene', tone: 'neutral' },
  watchlist: { title: 'Watchlist', icon: 'star', tone: 'neutral' },
  settings: { title: 'Settings', icon: 'settings', tone: 'neutral' },
} satisfies Record<string, { title: string; icon: IconName; tone: Tone }>;
