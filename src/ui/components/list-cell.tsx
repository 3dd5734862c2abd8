import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

// FlashList 2.0 throws this when a row's layout event arrives after the data shrank.
const STALE_LAYOUT_MESSAGE = 'index out of bounds, not enough layouts';

/** FlashList's cell, without the error for a layout event of a row that no longer exists. */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} onLayout={(event) => reportLayout(onLayout, event)} />;
}

function reportLayout(onLayout: ViewProps['onLayout'], event: LayoutChangeEvent): void {
  try {
    onLayout?.(event);
  } catch (error) {
    if (!(error instanceof Error && error.message === STALE_LAYOUT_MESSAGE)) throw error;
  }
}
