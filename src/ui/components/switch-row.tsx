import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '../theme';
import { spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The row takes the taps, since the platform's switch is lower than 44 points. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="control">{label}</AppText>
        <Caption>{description}</Caption>
      </View>
      <View style={styles.switch}>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.brand }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
