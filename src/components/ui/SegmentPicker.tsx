import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentPickerProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function SegmentPicker<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentPickerProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.control }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${getLabel(value)}, ${label}`}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View
              // Android loses the radius of a flattened view that later gains a background.
              collapsable={false}
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: palette.selectedControl }],
              ]}
            >
              <AppText
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondaryText'}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.field },
  target: { flexGrow: 1, minWidth: '30%', padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.field - 3,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
});
