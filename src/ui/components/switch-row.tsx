import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useColors } from '../theme';
import { AppText, Caption } from './app-text';
import { Row } from './stacks';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The text toggles too, since the platform's switch is lower than 44 points. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <AppText variant="control">{label}</AppText>
        <Caption>{description}</Caption>
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.border, true: colors.brand }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
