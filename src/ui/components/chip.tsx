import type { ReactNode } from 'react';
import { ScrollView, type ViewProps } from 'react-native';

import { Icon, type IconName } from '../icons';
import { createStyleHook } from '../theme';
import { iconSizes, radii, sizes, spacing } from '../tokens';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipButtonProps extends TouchableProps {
  label: string;
  isFilled: boolean;
  icon?: IconName;
}

/** A pill inside a 44-point target. Filling it keeps its width, so its neighbours stay in place. */
export function ChipButton({
  label,
  isFilled,
  icon,
  ...touchableProps
}: ChipButtonProps): ReactNode {
  const styles = useStyles();
  const color = isFilled ? 'onBrand' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <AppText
        variant="control"
        color={color}
        style={[styles.pill, icon && styles.pillWithIcon, isFilled && styles.filled]}
      >
        {label}
      </AppText>
      {icon && <Icon name={icon} color={color} size="small" style={styles.icon} />}
    </Touchable>
  );
}

interface ChipProps extends Pick<ChipButtonProps, 'label' | 'icon'> {
  isChecked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ isChecked, role = 'checkbox', ...buttonProps }: ChipProps): ReactNode {
  return (
    <ChipButton
      {...buttonProps}
      role={role}
      aria-checked={isChecked}
      isFilled={isChecked}
      haptic="selection"
    />
  );
}

/** One line of chips and pickers that scrolls sideways, from one edge of the screen to the other. */
export function ChipRow(viewProps: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      {...viewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    />
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A `ChipRow` in which exactly one chip is checked. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    textAlign: 'center',
    paddingVertical: spacing.sm - sizes.border,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pillWithIcon: { paddingRight: spacing.xs + iconSizes.small + spacing.md },
  icon: { position: 'absolute', right: spacing.md },
  filled: { borderColor: colors.brand, backgroundColor: colors.brand },
  row: { flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.xxs },
  rowContent: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
}));
