import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { RADII } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface RowIconProps {
  name: IconName;
  color?: 'accent' | 'pending';
}

/** An icon on a tinted square, for the leading edge of a `ListRow`. */
export function RowIcon({ name, color = 'accent' }: RowIconProps): ReactElement {
  return (
    <View style={[styles.square, { backgroundColor: usePalette()[`${color}Tint`] }]}>
      <Icon name={name} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 30,
    height: 30,
    borderRadius: RADII.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
