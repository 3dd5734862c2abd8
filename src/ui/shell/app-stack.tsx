import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
  type NativeStackNavigationOptions,
  type Theme,
} from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '../components/button';
import { goBack } from '../navigation';
import { useColors } from '../theme';
import { darkColors, headerTypography, type Colors } from '../tokens';
import { RenderErrorScreen } from './error-screens';
import { useRouteHeaders } from './route-headers';

// The system's button is absent on a screen opened by a link, and acts twice on a double tap.
const BACK_BUTTON = <IconButton label="Back" icon="back" onPress={goBack} />;
// The web's header leaves room for one action, so a long title would run under the others.
const WEB_HEADER_OPTIONS = {
  headerTitleContainerStyle: { flexShrink: 1 },
  headerRightContainerStyle: { flexBasis: 'auto' },
};
const HEADER_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerTitleStyle: headerTypography,
  // A constant element is not rendered again with each change of the stack.
  headerLeft: () => BACK_BUTTON,
  ...(Platform.OS === 'web' && WEB_HEADER_OPTIONS),
};

/** The app's one navigator. A screen whose header can change passes `title` and `actions` to its frame. */
export function AppStack(): ReactNode {
  const colors = useColors();
  const getRouteHeader = useRouteHeaders();
  return (
    <NavigationThemeProvider value={createNavigationTheme(colors)}>
      <Stack
        screenOptions={({ route }) => ({ ...HEADER_OPTIONS, ...getRouteHeader(route) })}
        unstable_screenErrorBoundary={RenderErrorScreen}
      />
    </NavigationThemeProvider>
  );
}

function createNavigationTheme(colors: Colors): Theme {
  return {
    ...(colors === darkColors ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
