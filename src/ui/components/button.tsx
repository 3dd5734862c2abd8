import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../icons';
import { useColors } from '../theme';
import { radii, sizes, spacing, tones, type ColorName, type Tone } from '../tokens';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
}

export function Button({
  label,
  icon,
  tone = 'selected',
  ...touchableProps
}: ButtonProps & { tone?: Tone }): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      {...touchableProps}
      style={[styles.pill, { backgroundColor: useColors()[background] }]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText variant="control" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({
  label,
  icon,
  color = 'brand',
  ...touchableProps
}: ButtonProps & { color?: ColorName }): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.textButton}>
      <AppText variant="control" color={color}>
        {label}
      </AppText>
      {icon && <Icon name={icon} color={color} size="small" />}
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color = 'brand',
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.iconButton}>
      <Icon name={icon} color={color} size="large" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
