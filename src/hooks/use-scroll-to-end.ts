import { useRef, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface ScrollToEnd {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  scrollToEnd(): void;
}

/** Lets a sheet reveal a control that expands at the end of its content. */
export function useScrollToEnd(): ScrollToEnd {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const animated = !useReducedMotion();
  return { scrollRef, scrollToEnd: () => scrollRef.current?.scrollToEnd({ animated }) };
}
