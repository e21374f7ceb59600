import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOG_COLORS, type DogColorName } from '@/theme/dog-colors';
import { RADII, SPACING } from '@/theme/tokens';
import { Touchable } from '../ui/Touchable';
import { DogAvatar } from './DogAvatar';

const COLOR_NAMES = Object.keys(DOG_COLORS) as DogColorName[];

interface ColorSwatchesProps {
  selectedColor: string;
  onSelect(color: string): void;
}

export function ColorSwatches({ selectedColor, onSelect }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('dogEditor.color')} style={styles.swatches}>
      {COLOR_NAMES.map((name) => {
        const color = DOG_COLORS[name];
        const isSelected = color === selectedColor;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`colors.${name}`)}
            onPress={() => onSelect(color)}
            style={styles.swatch}
          >
            <View style={[styles.ring, { borderColor: isSelected ? color : 'transparent' }]}>
              <DogAvatar color={color} icon={isSelected ? 'checkmark' : null} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  swatch: { width: '16.66%', alignItems: 'center' },
  ring: { padding: SPACING.xxs, borderWidth: 2, borderRadius: RADII.pill },
});
