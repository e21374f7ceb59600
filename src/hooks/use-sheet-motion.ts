import { useEffect, useMemo } from 'react';
import { PanResponder, type GestureResponderHandlers, type ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const ENTRY_OFFSET = 240;
const DRAG_START_DISTANCE = 8;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 0.8;
// `withTiming` jumps to its end value when the phone's Reduce Motion setting is on.
const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  animatedStyle: AnimatedStyle<ViewStyle>;
  panHandlers: GestureResponderHandlers;
}

/** Slides a sheet in, and calls `onClose` when it is dragged down. `onClose` may decline to close. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_, { dy }) => offset.set(Math.max(dy, 0)),
        onPanResponderTerminate: () => offset.set(withTiming(0, TIMING)),
        onPanResponderRelease: (_, { dy, vy }) => {
          offset.set(withTiming(0, TIMING));
          if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) onClose();
        },
      }),
    [offset, onClose],
  );

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { animatedStyle, panHandlers };
}
