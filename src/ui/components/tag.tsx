import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing, tones, type Tone } from '../tokens';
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
  const { foreground, background } = tones[tone];
  return (
    <AppText
      variant={isLarge ? 'strongCaption' : 'tag'}
      color={foreground}
      style={[styles.tag, isLarge && styles.largeTag, { backgroundColor: useColors()[background] }]}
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

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  largeTag: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.md },
});
