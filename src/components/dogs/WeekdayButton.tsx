import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyWalkCount } from '@/lib/billing/dog';
import type { Weekday } from '@/lib/billing/local-date';
import { usePalette } from '@/theme/palette-context';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const COUNT_STATES = {
  0: { fill: 'control', text: 'secondaryText', nextCount: 1 },
  1: { fill: 'accentTint', text: 'accent', nextCount: 2 },
  2: { fill: 'accent', text: 'textOnAccent', nextCount: 0 },
} as const;

// Seven abbreviations have to fit the narrowest phone.
const ABBREVIATION_FONT_SCALE = 1.1;

interface WeekdayButtonProps {
  weekday: Weekday;
  count: DailyWalkCount;
  onChange(count: DailyWalkCount): void;
}

/** Cycles through 0, 1 and 2 walks. The abbreviation lies over the button, whose name is unabbreviated. */
export function WeekdayButton({ weekday, count, onChange }: WeekdayButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fill, text, nextCount } = COUNT_STATES[count];
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={t('dogEditor.weekdayCount', { weekday: t(`weekdays.long.${weekday}`), count })}
        onPress={() => onChange(nextCount)}
      >
        <View style={[styles.tile, { backgroundColor: palette[fill] }]}>
          <AppText variant="heading" color={text} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {count}
          </AppText>
        </View>
      </Touchable>
      <View aria-hidden style={styles.abbreviation}>
        <AppText
          variant="caption"
          weight="semibold"
          color={text}
          maxFontSizeMultiplier={ABBREVIATION_FONT_SCALE}
        >
          {t(`weekdays.short.${weekday}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  tile: {
    alignItems: 'center',
    marginHorizontal: SPACING.xxs,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.field,
  },
  abbreviation: {
    position: 'absolute',
    top: SPACING.xs + SPACING.xxs,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
