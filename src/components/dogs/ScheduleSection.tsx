import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/hooks/use-session';
import type { DailyWalkCount, Schedule } from '@/lib/billing/dog';
import { listVisibleWeekdays } from '@/lib/billing/settings';
import { usePalette } from '@/theme/palette-context';
import type { ColorName } from '@/theme/palettes';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { InsetCard } from '../ui/InsetCard';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

const COUNT_STATES: Record<
  DailyWalkCount,
  { fill: ColorName; text: ColorName; next: DailyWalkCount }
> = {
  0: { fill: 'control', text: 'secondaryText', next: 1 },
  1: { fill: 'accentTint', text: 'accent', next: 2 },
  2: { fill: 'accent', text: 'textOnAccent', next: 0 },
};

interface ScheduleSectionProps {
  schedule: Schedule;
  onChange(schedule: Schedule): void;
}

export function ScheduleSection({ schedule, onChange }: ScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const settings = useSettings();
  const hasInactiveWeekendWalks =
    settings.weekendMode === 'noWalks' && schedule.sat + schedule.sun > 0;

  return (
    <Section title={t('dogEditor.schedule')} hint={t('dogEditor.scheduleHint')}>
      <InsetCard style={styles.card}>
        <View style={styles.days}>
          {listVisibleWeekdays(settings).map((weekday) => {
            const count = schedule[weekday];
            const { fill, text, next } = COUNT_STATES[count];
            return (
              <Touchable
                key={weekday}
                aria-label={t('dogEditor.weekdayCount', {
                  weekday: t(`weekdays.long.${weekday}`),
                  count,
                })}
                onPress={() => onChange({ ...schedule, [weekday]: next })}
                style={styles.target}
              >
                <View style={[styles.day, { backgroundColor: palette[fill] }]}>
                  <AppText
                    variant="caption"
                    weight="semibold"
                    color={text}
                    maxFontSizeMultiplier={1.1}
                  >
                    {t(`weekdays.short.${weekday}`)}
                  </AppText>
                  <AppText
                    variant="heading"
                    color={text}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  >
                    {count}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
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
  days: { flexDirection: 'row' },
  target: { flex: 1, paddingHorizontal: SPACING.xxs },
  day: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.field },
});
