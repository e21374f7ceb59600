import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/theme/palette-context';
import { RADII, SPACING } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface NoticeProps {
  message: string;
  title?: string;
  /** A `destructive` notice reports a failure, and is announced when it appears. */
  tone?: 'pending' | 'destructive';
  action?: { label: string; onPress(): void };
}

export function Notice({ message, title, tone = 'pending', action }: NoticeProps): ReactElement {
  const palette = usePalette();
  const isFailure = tone === 'destructive';
  useAnnouncement(isFailure ? message : null);
  return (
    <View
      role={isFailure ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      {title && (
        <AppText weight="semibold" color={tone}>
          {title}
        </AppText>
      )}
      <AppText variant="secondary" color={tone}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <ActionButton size="small" tone="card" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  action: { alignItems: 'flex-start' },
});
