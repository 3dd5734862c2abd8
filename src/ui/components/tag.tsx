import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../icons';
import { createStyleHook } from '../theme';
import { radii, sizes, spacing, tones, typography, type Tone } from '../tokens';
import { AppText } from './app-text';
import { Row } from './stacks';

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  isLarge,
}: TagProps & { icon?: IconName; isLarge?: boolean }): ReactNode {
  const toneStyles = useToneStyles();
  return (
    <AppText
      variant={isLarge ? 'strongCaption' : 'tag'}
      color={tones[tone].foreground}
      style={[styles.tag, isLarge && styles.largeTag, toneStyles[tone]]}
    >
      {label}
      {icon && <Icon name={icon} color={tones[tone].foreground} size={typography.tag.fontSize} />}
    </AppText>
  );
}

export function TagList({ tags }: { tags: TagProps[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </Row>
  );
}

const useToneStyles = createStyleHook((colors) =>
  mapValues(tones, ({ foreground, background }, tone) => ({
    backgroundColor: colors[background],
    borderColor: colors[tone === 'outline' ? foreground : background],
  })),
);

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm - sizes.border,
    paddingVertical: spacing.xxs - sizes.border,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
  },
  largeTag: {
    paddingHorizontal: spacing.md - sizes.border,
    paddingVertical: spacing.sm - sizes.border,
    borderRadius: radii.lg,
  },
});
