import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../tokens';
import { Heading } from './app-text';
import { Column, Row } from './stacks';

interface SectionHeadingProps {
  title: string;
  /** At the end of the line, such as a tag. */
  accessory?: ReactNode;
}

export function SectionHeading({ title, accessory }: SectionHeadingProps): ReactNode {
  if (!accessory) return <Heading>{title}</Heading>;
  return (
    <Row wrap style={styles.heading}>
      <Heading>{title}</Heading>
      {accessory}
    </Row>
  );
}

export function Section({
  title,
  accessory,
  children,
}: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.section}>
      <SectionHeading title={title} accessory={accessory} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  heading: { alignItems: 'center', justifyContent: 'space-between', rowGap: 0 },
});
