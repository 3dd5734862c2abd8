import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icons';
import { useColors } from '../theme';
import { spacing, tones, type Tone } from '../tokens';
import { AppText, Caption } from './app-text';
import { RowCard } from './row-card';
import { Touchable } from './touchable';

interface DisclosureProps {
  title: string;
  /** At the end of the title's line, or below the title if both do not fit. */
  detail?: string;
  caption?: string;
  /** Of the title's line. */
  tone?: Tone;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** A folded card. */
export function Disclosure(props: DisclosureProps): ReactNode {
  return (
    <RowCard>
      <DisclosureRow {...props} />
    </RowCard>
  );
}

/** A folded row of a `RowCard`. Mounts `children` only while open. */
export function DisclosureRow({
  title,
  detail,
  caption,
  tone,
  isInitiallyOpen = false,
  children,
}: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const colors = useColors();
  const toneColors = tone && tones[tone];
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.toggle, toneColors && { backgroundColor: colors[toneColors.background] }]}
      >
        <View style={styles.text}>
          <AppText variant="control" color={toneColors?.foreground}>
            {title}
          </AppText>
          {detail !== undefined && <Caption>{detail}</Caption>}
          {caption !== undefined && <Caption style={styles.caption}>{caption}</Caption>}
        </View>
        <Icon
          name={isOpen ? 'collapse' : 'expand'}
          color={toneColors?.foreground ?? 'secondary'}
          size="small"
        />
      </Touchable>
      {isOpen && <View style={[styles.body, tone && styles.bodyBelowTint]}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  caption: { width: '100%' },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bodyBelowTint: { paddingTop: spacing.md },
});
