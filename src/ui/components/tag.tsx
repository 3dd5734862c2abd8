import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Icon, type IconName } from '../icons';
import { createStyleHook } from '../theme';
import { radii, sizes, spacing, tones, type Tone } from '../tokens';
import { useTextStyle } from './app-text';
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
  const color = tones[tone].foreground;
  const textStyle = useTextStyle(isLarge ? 'strongCaption' : 'tag', color);
  return (
    <Text style={[textStyle, styles.tag, isLarge && styles.largeTag, toneStyles[tone]]}>
      {label}
      {icon && <Icon name={icon} color={color} size="tag" />}
    </Text>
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
