import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'pending';
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const palette = usePalette();
  const isPending = tone === 'pending';
  return (
    <View
      style={[styles.badge, { backgroundColor: isPending ? palette.pendingTint : palette.control }]}
    >
      <AppText variant="badge" color={isPending ? 'pending' : 'secondaryText'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADII.pill },
});
