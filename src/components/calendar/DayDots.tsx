import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayMarker } from '@/lib/billing/day-markers';
import { AppText } from '../ui/AppText';
import { DogDot } from '../dogs/DogDot';

const DOT_SIZE = 8;
// Keeps a full row of dots apart from the next day's on the narrowest phone.
const SMALL_DOT_SIZE = 6;
const DOT_GAP = 2.5;
const DOTS_PER_ROW = 4;
const MAX_DOT_COUNT = 2 * DOTS_PER_ROW;
// The "+N" label takes the place of the last two dots.
const DOT_COUNT_WITH_LABEL = MAX_DOT_COUNT - 2;

interface DayDotsProps {
  markers: DayMarker[];
}

export function DayDots({ markers }: DayDotsProps): ReactElement {
  const shownMarkers =
    markers.length > MAX_DOT_COUNT ? markers.slice(0, DOT_COUNT_WITH_LABEL) : markers;
  const size = markers.length < DOTS_PER_ROW ? DOT_SIZE : SMALL_DOT_SIZE;
  const hiddenCount = markers.length - shownMarkers.length;
  return (
    <View aria-hidden style={styles.dots}>
      {shownMarkers.map(({ dog, status }) => (
        <DogDot key={dog.id} color={dog.color} size={size} isHollow={status === 'pending'} />
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="badge"
          color="secondaryText"
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: DOT_GAP,
    width: DOTS_PER_ROW * (SMALL_DOT_SIZE + DOT_GAP) + DOT_GAP,
    minHeight: DOT_SIZE,
    alignSelf: 'center',
    marginTop: -DOT_GAP,
    marginBottom: DOT_GAP,
    pointerEvents: 'none',
  },
  label: { fontSize: 10, lineHeight: 11 },
});
