import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import {
  FONT_FAMILIES,
  MIN_TARGET_SIZE,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '@/theme/tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  weight?: FontWeight;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'body',
  weight = 'regular',
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  // A line height is omitted: iOS misaligns the text of a single-line input that has one.
  const font = { fontSize: TEXT_STYLES[variant].fontSize, fontFamily: FONT_FAMILIES[weight] };
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      selectionColor={palette.selection}
      style={[styles.input, font, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, padding: 0 },
});
