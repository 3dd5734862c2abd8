import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../tokens';
import { Heading } from './app-text';
import { Column } from './stacks';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
