import type { ReactNode } from 'react';

import { Icon, type IconName } from '../icons';
import { createStyleHook, useColors } from '../theme';
import { radii, shadows, sizes, spacing, tones, type ColorName, type Tone } from '../tokens';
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
      style={[useStyles().pill, { backgroundColor: useColors()[background] }]}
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
    <Touchable {...touchableProps} style={useStyles().textButton}>
      <AppText variant="control" color={color}>
        {label}
      </AppText>
      {icon && <Icon name={icon} color={color} size={sizes.smallIcon} />}
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  color?: ColorName;
  isRaised?: boolean;
}

export function IconButton({
  label,
  icon,
  color,
  isRaised,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.iconButton, isRaised && styles.raised]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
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
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
