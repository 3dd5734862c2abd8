import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AREAS } from '../areas';
import { AppText } from '../components/app-text';
import { Row } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { Icon } from '../icons';
import { createStyleHook, useColors, useTextScaledSize } from '../theme';
import { radii, shadows, sizes, spacing, tones } from '../tokens';

const MAX_COLUMN_COUNT = 4;

export function AreaTiles(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = useTileWidth();
  return (
    <Row wrap role="navigation">
      {Object.entries(AREAS).map(([route, { title, icon, tone }]) => (
        <Touchable
          key={route}
          onPress={() => router.navigate(`/${route}`)}
          style={[styles.tile, { width }]}
        >
          <View style={[styles.icon, { backgroundColor: colors[tones[tone].background] }]}>
            <Icon name={icon} color={tones[tone].foreground} />
          </View>
          <AppText variant="strongCaption">{title}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

function useTileWidth(): number {
  const rowWidth =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.xl + spacing.sm;
  const minCellWidth = useTextScaledSize(sizes.minTileWidth) + spacing.sm;
  const columnCount = clamp(Math.floor(rowWidth / minCellWidth), 1, MAX_COLUMN_COUNT);
  return Math.floor(rowWidth / columnCount) - spacing.sm;
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  icon: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
}));
