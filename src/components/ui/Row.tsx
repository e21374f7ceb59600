import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/theme/tokens';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the children apart, and wraps them when large text leaves no room. */
  isSpread?: boolean;
}

export function Row({ gap = SPACING.sm, isSpread, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { columnGap: gap }, isSpread && styles.spread, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
