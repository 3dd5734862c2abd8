import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../components/button';
import { spacing } from '../tokens';

/** The last row of a card, which leads to the rows that it leaves out. */
export function LinkRow(buttonProps: Parameters<typeof TextButton>[0]): ReactNode {
  return (
    <View style={styles.row}>
      <TextButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
