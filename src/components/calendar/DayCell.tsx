import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-session';
import type { DayMarker } from '@/lib/billing/day-markers';
import type { LocalDate } from '@/lib/billing/local-date';
import { getDayOfMonth } from '@/lib/format/date-formatter';
import { usePalette } from '@/theme/palette-context';
import { COMPACT_FONT_SCALE, RADII } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { DayDots } from './DayDots';

// Extends the target over the first row of dots.
const DOTS_HIT_SLOP = { bottom: 8 };

interface DayCellProps {
  date: LocalDate;
  isHighlighted: boolean;
  markers?: DayMarker[];
  onPress(): void;
}

export function DayCell({ date, isHighlighted, markers, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useFormatters();
  const regularColor = date > useToday() ? 'secondaryText' : 'text';
  const markerNames = (markers ?? []).map(({ dog, status }) =>
    t(`calendar.marker.${status}`, { name: dog.name }),
  );

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={[formatDate(date, 'weekdayLong'), ...markerNames].join(', ')}
        onPress={onPress}
        hitSlop={markers && DOTS_HIT_SLOP}
        style={styles.target}
      >
        <View
          collapsable={false}
          style={[styles.number, isHighlighted && { backgroundColor: palette.accent }]}
        >
          <AppText
            weight={isHighlighted ? 'bold' : 'medium'}
            color={isHighlighted ? 'textOnAccent' : regularColor}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </Touchable>
      {markers && <DayDots markers={markers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  target: { alignItems: 'center' },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
