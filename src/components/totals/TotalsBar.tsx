import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Totals } from '@/lib/billing/period-totals';
import { RADII, SPACING } from '@/theme/tokens';

interface TotalsBarProps {
  totals: Totals;
  confirmedStyle: ViewStyle;
  pendingStyle: ViewStyle;
  trackColor: string;
}

/** Shows the confirmed, pending and future shares of the projected amount. */
export function TotalsBar({
  totals,
  confirmedStyle,
  pendingStyle,
  trackColor,
}: TotalsBarProps): ReactElement {
  const { confirmed, pending, projected } = totals;
  // An empty period shows the track alone.
  const wholeAmount = Math.max(projected.amount, 1);
  const segments = [
    { key: 'confirmed', amount: confirmed.amount, style: confirmedStyle },
    { key: 'pending', amount: pending.amount, style: pendingStyle },
    {
      key: 'future',
      amount: wholeAmount - confirmed.amount - pending.amount,
      style: { backgroundColor: trackColor },
    },
  ].filter(({ amount }) => amount > 0);

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ key, amount, style }) => (
        <View key={key} style={[styles.segment, style, { flexGrow: amount / wholeAmount }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: SPACING.sm },
  segment: { flexBasis: SPACING.sm, borderRadius: RADII.pill },
});
