import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 8, field: 12, button: 16, card: 18, summary: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const ANIMATION_DURATION_MS = 200;

/** The limit on the phone's text scale for display sizes and for text in a fixed grid. */
export const COMPACT_FONT_SCALE = 1.3;

// Android selects a custom font by family name alone, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  amount: { fontSize: 44, lineHeight: 52, letterSpacing: -1.2, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 34, lineHeight: 42, letterSpacing: -0.9, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.regular },
  secondary: {
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
    fontFamily: FONT_FAMILIES.regular,
  },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.semibold },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large variants grow less than body text, as the platforms' own text styles do. */
export const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  amount: COMPACT_FONT_SCALE,
  title: COMPACT_FONT_SCALE,
  heading: 1.6,
};
