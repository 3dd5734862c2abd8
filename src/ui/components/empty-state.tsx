import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { describeFailure } from '@/services/failure-description';

import type { IconName } from '../icons';
import { EmptyDocket } from '../illustrations/empty-docket';
import { useColors } from '../theme';
import { spacing } from '../tokens';
import { AppText, Heading } from './app-text';
import { Button } from './button';
import { Card } from './card';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <EmptyDocket icon={icon} />
      {title !== undefined && <Heading style={styles.centred}>{title}</Heading>}
      <AppText color="secondary" style={styles.centred}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

export function FailedState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return (
    <EmptyState icon="warning" title="This could not be loaded" message={describeFailure(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().brand} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  centred: { textAlign: 'center' },
  spinner: { padding: spacing.xl },
});
