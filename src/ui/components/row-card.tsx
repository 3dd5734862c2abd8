import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from './card';

/** A few rows in one card, outside a virtualised list. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0, overflow: 'hidden' } });
