import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { MIN_TARGET_SIZE, RADII } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.card }]}
    >
      <Icon name={icon} size={22} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, alignItems: 'center', borderRadius: RADII.pill },
});
