import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row isSpread style={styles.header}>
        <AppText role="heading" variant="caption" weight="semibold" color="secondaryText">
          {title}
        </AppText>
        {hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  header: { paddingHorizontal: SPACING.lg },
});
