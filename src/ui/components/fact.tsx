import type { ReactNode } from 'react';

import { AppText, Caption } from './app-text';
import { Column } from './stacks';

/** A named value. Draws nothing when the value is unknown. */
export function Fact({
  name,
  value,
}: {
  name: string;
  value: string | null | undefined;
}): ReactNode {
  if (!value) return null;
  return (
    <Column gap="xxs" accessible>
      <Caption>{name}</Caption>
      <AppText selectable>{value}</AppText>
    </Column>
  );
}
