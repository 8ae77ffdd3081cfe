import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import { Urbanist_800ExtraBold } from '@expo-google-fonts/urbanist/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Urbanist_500Medium, Urbanist_700Bold, Urbanist_800ExtraBold };

/** Android does not select a loaded font by `fontWeight`, so each weight is a family. */
export const fontFamilies = {
  medium: 'Urbanist_500Medium',
  bold: 'Urbanist_700Bold',
  extraBold: 'Urbanist_800ExtraBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontSize: 38, lineHeight: 42, fontFamily: fontFamilies.extraBold },
  title: { fontSize: 30, lineHeight: 36, fontFamily: fontFamilies.extraBold },
  heading: { fontSize: 24, lineHeight: 29, fontFamily: fontFamilies.extraBold },
  subheading: { fontSize: 20, lineHeight: 25, fontFamily: fontFamilies.extraBold },
  label: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold },
  body: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.medium },
  secondary: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.medium },
  secondaryBold: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.bold },
  chip: { fontSize: 14, lineHeight: 18, fontFamily: fontFamilies.bold },
  tab: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.bold },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
