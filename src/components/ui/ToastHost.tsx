import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastProps } from '@/hooks/show-toast';
import { startTapCooldown } from '@/hooks/use-tap-cooldown';
import { usePalette } from '@/theme/palette-context';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VISIBILITY_TIME_MS = 6000;

function ToastCard({
  text1,
  props: { action },
  hide,
}: ToastConfigParams<ToastProps>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="status"
      style={[
        styles.card,
        !action && styles.transparentToTouch,
        { backgroundColor: palette.toast },
      ]}
    >
      <AppText variant="secondary" color="summaryText" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          // The library claims any touch that moves two points, which would cancel the press.
          cancelable={false}
          onPress={() => {
            hide();
            startTapCooldown();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="secondary" weight="semibold" color="summaryConfirmed">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader could still reach it.
const TOAST_CONFIG: ToastConfig = {
  success: (params) => params.isVisible && <ToastCard {...params} />,
};

interface ToastHostProps {
  bottomOffset: number;
}

export function ToastHost({ bottomOffset }: ToastHostProps): ReactElement {
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
      swipeable={false}
      visibilityTime={VISIBILITY_TIME_MS}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  transparentToTouch: { pointerEvents: 'none' },
  message: { flex: 1, padding: SPACING.lg },
  action: { paddingHorizontal: SPACING.lg },
});
