import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playHaptic(): void {
  // On Android, `impactAsync` drives the vibrator and ignores the touch feedback setting.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  else void impactAsync(ImpactFeedbackStyle.Light);
}
