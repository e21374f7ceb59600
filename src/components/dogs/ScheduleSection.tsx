import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings } from '@/hooks/use-session';
import type { Schedule } from '@/lib/billing/dog';
import { listVisibleWeekdays } from '@/lib/billing/settings';
import { SPACING } from '@/theme/tokens';
import { FieldMessage } from '../ui/FieldMessage';
import { InsetCard } from '../ui/InsetCard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { WeekdayButton } from './WeekdayButton';

interface ScheduleSectionProps {
  schedule: Schedule;
  onChange(schedule: Schedule): void;
}

export function ScheduleSection({ schedule, onChange }: ScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const hasInactiveWeekendWalks =
    settings.weekendMode === 'noWalks' && schedule.sat + schedule.sun > 0;

  return (
    <Section title={t('dogEditor.schedule')} hint={t('dogEditor.scheduleHint')}>
      <InsetCard style={styles.card}>
        <Row gap={0}>
          {listVisibleWeekdays(settings).map((weekday) => (
            <WeekdayButton
              key={weekday}
              weekday={weekday}
              count={schedule[weekday]}
              onChange={(count) => onChange({ ...schedule, [weekday]: count })}
            />
          ))}
        </Row>
      </InsetCard>
      {hasInactiveWeekendWalks && (
        <FieldMessage
          icon="information-circle-outline"
          color="secondaryText"
          message={t('dogEditor.weekendsOff')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm + SPACING.xxs },
});
