import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../icons';
import { spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { Card } from './card';
import { Column } from './stacks';
import { Touchable } from './touchable';

interface DisclosureProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A folded card. Mounts `children` only while open. */
export function Disclosure({ title, caption, children }: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card style={[styles.card, isOpen && styles.openCard]}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Column fill gap="xxs">
          <AppText variant="control">{title}</AppText>
          {caption !== undefined && <Caption>{caption}</Caption>}
        </Column>
        <Icon name={isOpen ? 'collapse' : 'expand'} color="secondary" />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  openCard: { paddingBottom: spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
