import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { DialogContent } from '@/hooks/use-editor';
import { useOverlayTapCooldown } from '@/hooks/use-tap-cooldown';
import { usePalette } from '@/theme/palette-context';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface ConfirmationDialogProps extends DialogContent {
  onDismiss(): void;
}

/**
 * Covers its parent. It is a view and not a native modal, because iOS cannot dismiss a modal and
 * the modal screen that presents it at the same time.
 */
export function ConfirmationDialog({
  title,
  message,
  actions,
  onDismiss,
}: ConfirmationDialogProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(title);
  useOverlayTapCooldown();
  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      aria-label={title}
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    >
      <SafeAreaView style={styles.safeArea}>
        <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
          <View style={[styles.dialog, { backgroundColor: palette.card }]}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="secondary" color="secondaryText" style={styles.message}>
              {message}
            </AppText>
            {actions.map((action) => (
              <ActionButton key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </SafeAreaView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  dialog: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.summary },
  message: { marginBottom: SPACING.md },
});
