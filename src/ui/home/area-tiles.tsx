import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AREAS } from '../areas';
import { AppText } from '../components/app-text';
import { Row } from '../components/stacks';
import { Touchable } from '../components/touchable';
import { Icon } from '../icons';
import { createStyleHook, useTextScaledSize } from '../theme';
import { radii, sizes, spacing } from '../tokens';

const MAX_COLUMN_COUNT = 4;

export function AreaTiles(): ReactNode {
  const styles = useStyles();
  const width = useTileWidth();
  return (
    <Row wrap role="navigation">
      {Object.entries(AREAS).map(([route, { title, icon }]) => (
        <Touchable
          key={route}
          onPress={() => router.navigate(`/${route}`)}
          style={[styles.tile, { width }]}
        >
          <Icon name={icon} color="brand" size="large" />
          <AppText variant="tag" style={styles.title}>
            {title}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

function useTileWidth(): number {
  const rowWidth =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) -
    2 * sizes.screenMargin +
    spacing.sm;
  const minCellWidth = useTextScaledSize(sizes.minTileWidth) + spacing.sm;
  const columnCount = clamp(Math.floor(rowWidth / minCellWidth), 1, MAX_COLUMN_COUNT);
  return Math.floor(rowWidth / columnCount) - spacing.sm;
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { textAlign: 'center' },
}));
