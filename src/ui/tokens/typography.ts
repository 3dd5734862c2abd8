import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  PublicSans_400Regular,
  PublicSans_600SemiBold,
  PublicSans_700Bold,
  SourceSerif4_400Regular,
};

function defineStyle(
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  largeTitle: defineStyle('PublicSans_700Bold', 28, 34),
  title: defineStyle('PublicSans_700Bold', 20, 26),
  headline: defineStyle('PublicSans_600SemiBold', 16, 22),
  body: defineStyle('PublicSans_400Regular', 15, 22),
  control: defineStyle('PublicSans_600SemiBold', 14, 20),
  caption: defineStyle('PublicSans_400Regular', 13, 19),
  strongCaption: defineStyle('PublicSans_600SemiBold', 13, 19),
  tag: defineStyle('PublicSans_600SemiBold', 12, 16),
  /** A label's own words. */
  quotation: defineStyle('SourceSerif4_400Regular', 16, 24),
  smallQuotation: defineStyle('SourceSerif4_400Regular', 13, 19),
};
export type TextVariant = keyof typeof typography;

/** A native header accepts no line height. */
export const headerTypography = { fontFamily: 'PublicSans_600SemiBold', fontSize: 17 };

/** No line height: on iOS it moves a single-line input's text off centre. */
export const inputTypography: TextStyle = { fontFamily: 'PublicSans_400Regular', fontSize: 15 };
