import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTapCooldownActive } from '@/hooks/use-tap-cooldown';

/** Covers its parent during the tap cooldown. A native modal needs its own, above its content. */
export function TapGuard(): ReactElement | null {
  if (!useIsTapCooldownActive()) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
