import { AppState } from 'react-native';

export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS passes through `inactive` for the app switcher and system sheets, still on screen.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
