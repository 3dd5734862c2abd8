import type { ReactNode } from 'react';

import { Icon } from '../icons';
import { createStyleHook } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { AppText } from './app-text';
import { Row } from './stacks';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isChecked, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checked]}
    >
      {isChecked && role === 'checkbox' && (
        <Icon name="selected" color="onBrand" size={sizes.smallIcon} />
      )}
      <AppText variant="control" color={isChecked ? 'onBrand' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
