import Ionicons from '@expo/vector-icons/Ionicons';
import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { useColorStyles } from './theme';
import { iconSizes, type ColorName } from './tokens';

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
  size?: keyof typeof iconSizes;
  style?: TextStyle;
}

/**
 * Decorative: the control around it carries the accessible name. `AppShell` loads the font, so the
 * glyph needs neither of the icon set's two wrapper components.
 */
export function Icon({ name, color = 'text', size = 'medium', style }: IconProps): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[sizeStyles[size], useColorStyles()[color], style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[GLYPHS[name]]))}
    </Text>
  );
}

const sizeStyles = StyleSheet.create(
  mapValues(iconSizes, (fontSize): TextStyle => ({
    fontFamily: Ionicons.getFontFamily(),
    fontSize,
    userSelect: 'none',
  })),
);
