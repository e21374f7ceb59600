import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOG_COLORS } from '@/theme/dog-colors';
import { usePalette } from '@/theme/palette-context';
import { RADII } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

const PAW_PRINTS = [
  { color: DOG_COLORS.orange, size: 22, left: -26, top: 82, rotate: '-24deg' },
  { color: DOG_COLORS.blue, size: 22, left: 126, top: 8, rotate: '18deg' },
  { color: DOG_COLORS.violet, size: 15, left: 152, top: 50, rotate: '32deg' },
];

interface IllustrationProps {
  icon: IconName;
  isWarning: boolean;
}

export function Illustration({ icon, isWarning }: IllustrationProps): ReactElement {
  const palette = usePalette();
  const color = isWarning ? 'pending' : 'accent';
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: palette[`${color}Tint`] }]}>
      <Icon name={icon} size={60} color={color} />
      {!isWarning &&
        PAW_PRINTS.map(({ left, top, rotate, ...iconProps }) => (
          <Ionicons
            key={iconProps.color}
            name="paw"
            {...iconProps}
            style={[styles.pawPrint, { left, top, transform: [{ rotate }] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 128,
    height: 128,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pawPrint: { position: 'absolute' },
});
