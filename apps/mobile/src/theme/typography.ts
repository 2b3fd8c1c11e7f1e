import type { TextStyle } from 'react-native';

// Android does not select a runtime-loaded font by `fontWeight`, so each weight is its own family.
export const fontFamilies = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 34, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 31, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodySmall: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodySmallStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
