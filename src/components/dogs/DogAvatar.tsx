import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getIconColor } from '@/theme/dog-colors';
import { RADII } from '@/theme/tokens';

interface DogAvatarProps {
  color: string;
  icon?: 'paw' | 'checkmark' | null;
}

export function DogAvatar({ color, icon = 'paw' }: DogAvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: color }]}>
      {icon && <Ionicons name={icon} size={20} color={getIconColor(color)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
