import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createStyleHook } from '../theme';
import { radii, sizes, spacing, tones, type Tone } from '../tokens';
import { AppText } from './app-text';
import { Row } from './stacks';

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({
  label,
  tone = 'neutral',
  isLarge,
}: TagProps & { isLarge?: boolean }): ReactNode {
  const toneStyles = useToneStyles();
  return (
    <AppText
      variant={isLarge ? 'strongCaption' : 'tag'}
      color={tones[tone].foreground}
      style={[styles.tag, isLarge && styles.largeTag, toneStyles[tone]]}
    >
      {label}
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
    overflow: 'hidden',
  },
  largeTag: {
    paddingHorizontal: spacing.md - sizes.border,
    paddingVertical: spacing.sm - sizes.border,
    borderRadius: radii.lg,
  },
});
