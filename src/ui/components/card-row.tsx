import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../theme';
import { radii, spacing } from '../tokens';
import { SectionHeading } from './section';

interface CardRowProps {
  /** Drawn above the card, with `sectionDetail`, if this is its first row. */
  sectionTitle: string | undefined;
  sectionAccessory?: ReactNode;
  sectionDetail: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, since a virtualised list has no element around a section. */
export function CardRow({
  sectionTitle,
  sectionAccessory,
  sectionDetail,
  isFirst,
  isLast,
  children,
}: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {isFirst && sectionTitle ? (
        <View style={styles.sectionTitle}>
          <SectionHeading title={sectionTitle} accessory={sectionAccessory} />
          {sectionDetail}
        </View>
      ) : null}
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {children}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  sectionTitle: { paddingVertical: spacing.xs },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
  },
  firstRow: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
