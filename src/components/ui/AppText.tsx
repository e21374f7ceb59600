import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import type { ColorName } from '@/theme/palettes';
import {
  FONT_FAMILIES,
  FONT_SCALE_LIMITS,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@/theme/tokens';

/** Limits the phone's text scale for every `AppText` below it. */
export const FontScaleLimitContext = createContext<number | undefined>(undefined);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();

  const fontScaleLimit = use(FontScaleLimitContext) ?? FONT_SCALE_LIMITS[variant];
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimit}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
