import mapValues from 'lodash/mapValues';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, sizes, type Colors } from './tokens';

const ColorsContext = createContext(lightColors);
const LargeTextContext = createContext(false);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const { width, fontScale } = useWindowDimensions();
  return (
    <ColorsContext value={colors}>
      <LargeTextContext value={width / fontScale < sizes.minTwoColumnWidth}>
        {children}
      </LargeTextContext>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook for a style sheet, which is created once for each colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}

export const useColorStyles = createStyleHook((colors) =>
  mapValues(colors, (color) => ({ color })),
);

/** `size` grown by the user's text size, for boxes that must fit words. */
export function useTextScaledSize(size: number): number {
  return size * useWindowDimensions().fontScale;
}

/** Columns share the screen between its margins, but never get too narrow for a long word. */
export function useColumnWidth(columnCount: number, sideMargin: number): number {
  const availableWidth =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * sideMargin;
  return Math.max(
    useTextScaledSize(sizes.minColumnWidth),
    Math.floor(availableWidth / columnCount),
  );
}

/** True when text is so large that a row has room for one column of words only. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}
