import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/theme/palette-context';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/theme/tokens';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  leading: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_SIZE = 26;
const THUMB_OFFSET = 20;

/** The whole row is the switch, so that its target is large and it has one spoken name. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const transitionDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.control }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: 'white',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
});
