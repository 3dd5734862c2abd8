import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '../icons';
import { createStyleHook, useColors } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { Docket } from './docket';

/** The picture of an empty state; `icon` says which one. */
export function EmptyDocket({ icon }: { icon: IconName }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={sizes.illustration} height={sizes.illustration} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={54} fill={useColors().subtle} />
        <Docket tone="brand" transform="translate(26 26) rotate(-6)" />
      </Svg>
      <View style={useStyles().iconDisc}>
        <Icon name={icon} color="onBrand" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  iconDisc: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
