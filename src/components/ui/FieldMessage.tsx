import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface FieldMessageProps {
  message: string;
  icon?: IconName;
  /** The default, `destructive`, is a validation error, which is announced when it appears. */
  color?: 'destructive' | 'pending' | 'secondaryText';
}

export function FieldMessage({
  message,
  icon = 'alert-circle',
  color = 'destructive',
}: FieldMessageProps): ReactElement {
  const isError = color === 'destructive';
  useAnnouncement(isError ? message : null);
  return (
    <Row role={isError ? 'alert' : undefined} style={styles.message}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" weight="medium" color={color}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
