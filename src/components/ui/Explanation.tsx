import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';

interface ExplanationProps {
  message: string;
}

/** A sentence that explains the card beside it. */
export function Explanation({ message }: ExplanationProps): ReactElement {
  return (
    <AppText variant="secondary" color="secondaryText" style={styles.text}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.lg },
});
