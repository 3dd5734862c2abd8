import { useNavigation, type NativeStackNavigationOptions } from 'expo-router';
import { useLayoutEffect, useRef, type ReactNode } from 'react';

import { Row } from './stacks';

export interface HeaderProps {
  /** The native header's title. Omitted by a screen that has no header. */
  title?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The stack already has the first `title` and `actions`, so only their changes are set. */
  isHeaderPreset?: boolean;
}

export function HeaderOptions({ title, actions, isHeaderPreset }: HeaderProps): null {
  const navigation = useNavigation();
  const skipsUpdate = useRef(isHeaderPreset);
  useLayoutEffect(() => {
    if (!skipsUpdate.current) navigation.setOptions(createHeaderOptions({ title, actions }));
    skipsUpdate.current = false;
  }, [navigation, title, actions]);
  return null;
}

export function createHeaderOptions({
  title = '',
  actions,
}: HeaderProps): NativeStackNavigationOptions {
  return { title, headerRight: actions ? () => <Row gap="xxs">{actions}</Row> : undefined };
}
