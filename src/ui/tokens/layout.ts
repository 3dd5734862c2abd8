export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, xl: 24, pill: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  control: 48,
  screenMargin: 16,
  grabberWidth: 36,
  progressBar: 6,
  timelineDot: 10,
  noteField: 120,
  illustration: 132,
  maxContentWidth: 720,
  /** The widths below are multiplied by the user's font scale. */
  minTileWidth: 76,
  minRegionCardWidth: 150,
  headerCharacterWidth: 10,
  inputCharacterWidth: 8,
  menuWidth: 264,
  minTwoColumnWidth: 310,
  minColumnWidth: 114,
} as const;

export const iconSizes = { tag: 12, small: 16, medium: 20, large: 22 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const shadows = {
  floating: '0 8px 20px rgba(31, 42, 44, 0.2)',
} as const;
