import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { FONT_FAMILIES, SPACING, TEXT_STYLES } from '@/theme/tokens';
import { InsetCard } from '../ui/InsetCard';

interface WheelPickerProps {
  label: string;
  options: { value: string; label: string }[];
  selectedValue: string;
  onSelect(value: string): void;
}

/** The platform's picker: a wheel on iOS, and a field that opens a dialog on Android. */
export function WheelPicker({
  label,
  options,
  selectedValue,
  onSelect,
}: WheelPickerProps): ReactElement {
  const palette = usePalette();
  const textStyle = {
    color: palette.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_STYLES.body.fontSize,
  };
  return (
    <InsetCard style={styles.card}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedValue}
        onValueChange={(value) => onSelect(value)}
        dropdownIconColor={palette.secondaryText}
        itemStyle={textStyle}
        style={[styles.picker, textStyle, { backgroundColor: palette.card }]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  picker: { minHeight: 56, borderWidth: 0 },
});
