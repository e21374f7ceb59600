import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { DialogContent } from '@/hooks/use-editor';
import { useSheetMotion } from '@/hooks/use-sheet-motion';
import { useOverlayTapCooldown } from '@/hooks/use-tap-cooldown';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Notice } from './Notice';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

// Leaves room above the keyboard for the focused field's error message.
const KEYBOARD_OFFSET = 80;

interface SheetProps extends SheetHeaderProps {
  /** A sheet with a text field is full height, so that it can scroll clear of the keyboard. */
  isFullHeight?: boolean;
  /** A failure, pinned under the header: a toast would be hidden behind an iOS modal. */
  errorMessage?: string | null;
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  dialog?: DialogContent | null;
  children: ReactNode;
}

/** The frame of every modal screen. Its button, its scrim and a swipe down all call `onClose`. */
export function Sheet({
  isFullHeight,
  errorMessage,
  footer,
  scrollRef,
  dialog,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { animatedStyle, panHandlers } = useSheetMotion(headerProps.onClose);
  // On Android, a toast from the screen below would cover the sheet's buttons.
  useEffect(() => Toast.hide(), []);
  useOverlayTapCooldown();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  return (
    <View style={[styles.screen, { backgroundColor: palette.scrim }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={headerProps.onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={headerProps.title}
        aria-modal={!dialog}
        aria-hidden={Boolean(dialog)}
        onAccessibilityEscape={headerProps.onClose}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { marginTop: insets.top + SPACING.md, backgroundColor: palette.sheet },
          animatedStyle,
        ]}
      >
        <View {...panHandlers}>
          <SheetHeader {...headerProps} />
        </View>
        {errorMessage && (
          <View style={styles.error}>
            <Notice tone="destructive" message={errorMessage} />
          </View>
        )}
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </Animated.View>
      {dialog && <ConfirmationDialog {...dialog} onDismiss={headerProps.onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.summary, borderTopRightRadius: RADII.summary },
  fullHeight: { flexGrow: 1 },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
