import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../icons';
import { useIsLargeText } from '../theme';
import { spacing } from '../tokens';
import { Caption } from './app-text';
import { Sheet } from './sheet';
import { Row } from './stacks';
import { Tag } from './tag';
import { Touchable } from './touchable';

interface ProvenanceLineProps {
  /** Such as "249 of 2,321 · EMA, 11 Jan". */
  summary: string;
  /** A few words, such as "1 source late". */
  warning?: string | null;
  /** The details, shown in a sheet. */
  children: ReactNode;
}

/** One line that says whose data a screen shows, and opens the details. */
export function ProvenanceLine({ summary, warning, children }: ProvenanceLineProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <>
      <Touchable
        accessibilityHint="Shows where this data comes from"
        onPress={() => setIsOpen(true)}
        style={[styles.line, isLargeText && styles.wrapped]}
      >
        <Row gap="xs" style={isLargeText ? styles.wrappedSummary : styles.summary}>
          <Caption numberOfLines={isLargeText ? undefined : 1}>{summary}</Caption>
          <Icon name="info" color="secondary" size="small" />
        </Row>
        {warning ? <Tag label={warning} tone="notice" /> : null}
      </Touchable>
      {isOpen && (
        <Sheet title="About this data" onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    // The 44-point target extends over the gaps above and below the line.
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  // Without a basis of zero, a long summary would wrap the warning.
  summary: { flex: 1 },
  wrappedSummary: { flexShrink: 1 },
});
