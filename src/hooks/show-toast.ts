import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastProps {
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, action?: ToastProps['action']): void {
  Toast.show({ text1: message, props: { action } satisfies ToastProps });
  AccessibilityInfo.announceForAccessibility(message);
}
