import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColors } from './theme';
import { sizes, type ColorName } from './tokens';

const GLYPHS = {
  back: 'chevron-back',
  cellGene: 'aperture-outline',
  checked: 'checkmark-circle',
  close: 'close',
  collapse: 'chevron-up',
  compare: 'git-compare-outline',
  critical: 'pulse-outline',
  delete: 'trash-outline',
  devices: 'hardware-chip-outline',
  edit: 'create-outline',
  euMedicines: 'globe-outline',
  expand: 'chevron-down',
  externalLink: 'open-outline',
  info: 'information-circle-outline',
  label: 'document-text-outline',
  next: 'chevron-forward',
  offline: 'cloud-offline-outline',
  pending: 'time-outline',
  refresh: 'refresh',
  removed: 'archive-outline',
  savedFilter: 'bookmark-outline',
  search: 'search-outline',
  selected: 'checkmark',
  settings: 'settings-outline',
  star: 'star-outline',
  starred: 'star',
  targets: 'locate-outline',
  trials: 'flask-outline',
  unchecked: 'ellipse-outline',
  upcoming: 'calendar-outline',
  usDrugs: 'medkit-outline',
  verified: 'shield-checkmark-outline',
  warning: 'alert-circle-outline',
} as const;

export type IconName = keyof typeof GLYPHS;

export const iconFontAssets = Ionicons.font;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={GLYPHS[name]} color={useColors()[color]} size={size} />;
}
