import {Platform, type TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {chip: 10, input: 12, button: 16, card: 20, sheet: 32, pill: 999} as const;

export const MIN_TARGET_SIZE = 44;

/** Font scale limit for text that is already large or that sits in fixed chrome. */
export const COMPACT_FONT_SCALE = 1.3;

export const typography = {
  display: {fontSize: 56, lineHeight: 64, fontWeight: '800', letterSpacing: -2},
  title: {fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.5},
  figure: {fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3},
  rowTitle: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 21},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  secondary: {fontSize: 13, lineHeight: 18},
  secondaryStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  partNumber: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '700',
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
