import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface PageTitleProps {
  title: string;
  /** Shown above the title. Its line is reserved, so that titles align across tabs. */
  overline?: ReactNode;
  /** Buttons that follow the title. */
  children?: ReactNode;
}

export function PageTitle({ title, overline, children }: PageTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.overline}>{overline}</View>
      <Row isSpread style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <Row>{children}</Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
  overline: { minHeight: 20 },
  titleRow: { minHeight: MIN_TARGET_SIZE },
  title: { paddingLeft: SPACING.xs },
});
