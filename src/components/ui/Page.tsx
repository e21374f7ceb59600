import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/palette-context';
import { SPACING } from '@/theme/tokens';

interface PageProps {
  children: ReactNode;
}

/** A screen's background, which keeps `children` clear of the status bar. */
export function PageFrame({ children }: PageProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <View style={[styles.frame, { paddingTop: top, backgroundColor: palette.background }]}>
      {children}
    </View>
  );
}

export function Page({ children }: PageProps): ReactElement {
  return (
    <PageFrame>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
