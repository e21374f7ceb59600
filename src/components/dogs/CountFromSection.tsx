import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DogFieldsState } from '@/hooks/use-dog-fields';
import { useFormatters } from '@/hooks/use-formatters';
import { useSettings, useToday } from '@/hooks/use-session';
import { getBillingPeriod } from '@/lib/billing/billing-period';
import { getCountFromRange, MAX_BACKFILL_DAYS } from '@/lib/billing/dog';
import { getMonthRange, type LocalDate } from '@/lib/billing/local-date';
import { SPACING } from '@/theme/tokens';
import { MonthGrid } from '../calendar/MonthGrid';
import { MonthStepper } from '../calendar/MonthStepper';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { BackfillPreview } from './BackfillPreview';

interface CountFromSectionProps {
  fields: DogFieldsState;
  onOpenCalendar(): void;
}

export function CountFromSection({ fields, onOpenCalendar }: CountFromSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const periodStart = getBillingPeriod(today, useSettings().periodStartDay).start;
  const [openMonth, setOpenMonth] = useState<LocalDate | null>(null);
  const { countFrom, schedule } = fields.values;
  const errorCode = fields.errors.countFrom;
  const dateText = formatDate(countFrom, 'weekdayShort', 'never');
  const isPeriodStart = countFrom === periodStart;

  function selectDate(date: LocalDate): void {
    fields.setField('countFrom', date);
    setOpenMonth(null);
  }

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setOpenMonth(openMonth ? null : getMonthRange(countFrom).start);
  }

  function stepMonth(offset: number): void {
    setOpenMonth((month) => month && getMonthRange(month, offset).start);
  }

  return (
    <Section title={t('dogEditor.countFrom')}>
      <InsetCard>
        <Row isSpread style={styles.row}>
          <Touchable
            aria-label={`${dateText}, ${t('dogEditor.countFrom')}`}
            aria-expanded={openMonth !== null}
            onPress={toggleCalendar}
            style={styles.date}
          >
            <Row gap={SPACING.xs}>
              <AppText color={errorCode ? 'destructive' : 'text'}>{dateText}</AppText>
              <Icon name={openMonth ? 'chevron-up' : 'chevron-down'} size={16} />
            </Row>
          </Touchable>
          <ActionButton
            size="small"
            tone={isPeriodStart ? 'tinted' : 'neutral'}
            icon={isPeriodStart ? 'checkmark' : undefined}
            label={t('dogEditor.periodStart')}
            onPress={() => selectDate(periodStart)}
          />
        </Row>
        {openMonth && (
          <View onLayout={onOpenCalendar} style={styles.calendar}>
            <MonthStepper month={openMonth} onStep={stepMonth} />
            <MonthGrid
              month={openMonth}
              highlightedDate={countFrom}
              onSelectDate={selectDate}
              onStepMonth={stepMonth}
            />
          </View>
        )}
      </InsetCard>
      {errorCode ? (
        <FieldMessage
          message={t(`errors.${errorCode}`, {
            limit: MAX_BACKFILL_DAYS,
            date: formatDate(getCountFromRange(today).start, 'long', 'never'),
          })}
        />
      ) : (
        <BackfillPreview schedule={schedule} countFrom={countFrom} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
  },
  date: { flexGrow: 1, maxWidth: '100%' },
  calendar: { paddingTop: SPACING.xs },
});
