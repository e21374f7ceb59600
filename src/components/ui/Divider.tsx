import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette-context';
import { SPACING } from '@/theme/tokens';

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().separator }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: SPACING.lg },
});
