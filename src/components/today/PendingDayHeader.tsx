import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import { useRelativeDateFormatter } from '@/hooks/use-relative-date';
import { useToday } from '@/hooks/use-session';
import type { ResolvedStatus, WalkStatusChange } from '@/hooks/use-walk-status-change';
import type { LocalDate } from '@/lib/billing/local-date';
import type { Walk } from '@/lib/billing/walk';
import { SPACING } from '@/theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface PendingDayHeaderProps {
  date: LocalDate;
  walks: Walk[];
  onChangeStatus: WalkStatusChange;
}

export function PendingDayHeader({
  date,
  walks,
  onChangeStatus,
}: PendingDayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const isToday = date === useToday();
  const hasDayActions = !isToday && walks.length > 1;

  function renderDayAction(status: ResolvedStatus): ReactElement {
    const label = t(`today.changeDay.${status}`);
    return (
      <Touchable
        aria-label={`${label}, ${formatDate(date, 'weekdayLong')}`}
        onPress={() => onChangeStatus(walks, status)}
        style={styles.dayAction}
      >
        <AppText
          variant="secondary"
          weight="semibold"
          color={status === 'confirmed' ? 'accent' : 'secondaryText'}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row isSpread style={[styles.header, isToday && styles.todayHeader]}>
      <AppText role="heading" variant="secondary" weight="semibold">
        {formatRelativeDate(date, hasDayActions ? 'weekdayShort' : 'weekdayLong')}
      </AppText>
      {isToday && (
        <ActionButton
          size="small"
          icon="checkmark-done"
          label={t('today.confirmToday')}
          onPress={() => onChangeStatus(walks, 'confirmed')}
        />
      )}
      {hasDayActions && (
        <Row gap={0} style={styles.dayActions}>
          {renderDayAction('skipped')}
          {renderDayAction('confirmed')}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    alignContent: 'center',
  },
  todayHeader: { paddingBottom: SPACING.xs },
  dayActions: { flexWrap: 'wrap' },
  dayAction: { paddingHorizontal: SPACING.sm },
});
