import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

interface IllustratedMessageProps {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** The body of an empty or failed screen. */
export function IllustratedMessage({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} isWarning={isWarning} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
