import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useIsTapCooldownActive } from '@/hooks/use-tap-cooldown';
import type { WalkStatusChange } from '@/hooks/use-walk-status-change';
import type { LocalDate } from '@/lib/billing/local-date';
import { groupByDate, type WalkWithDog } from '@/lib/billing/walk';
import { ANIMATION_DURATION_MS, SPACING } from '@/theme/tokens';
import { PendingDayHeader } from './PendingDayHeader';
import { PendingWalkRow } from './PendingWalkRow';

type ListItem =
  | { key: string; date: LocalDate; walks: WalkWithDog[] }
  | { key: string; walk: WalkWithDog; isFirst: boolean; isLast: boolean };

function buildListItems(pendingWalks: WalkWithDog[]): ListItem[] {
  return [...groupByDate(pendingWalks)].flatMap(([date, walks]) => [
    { key: date, date, walks },
    ...walks.map((walk, index) => ({
      key: walk.id,
      walk,
      isFirst: index === 0,
      isLast: index === walks.length - 1,
    })),
  ]);
}

const LAYOUT_ANIMATION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface PendingWalkListProps {
  walks: WalkWithDog[];
  header: ReactElement;
  emptyContent: ReactElement;
  onChangeStatus: WalkStatusChange;
  onOpenDay(date: LocalDate): void;
}

export function PendingWalkList({
  walks,
  header,
  emptyContent,
  onChangeStatus,
  onOpenDay,
}: PendingWalkListProps): ReactElement {
  const isAfterTap = useIsTapCooldownActive();
  const items = useMemo(() => buildListItems(walks), [walks]);
  return (
    <Animated.FlatList
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      contentContainerStyle={styles.content}
      // Rows also move when the list measures them during a scroll, which must not animate.
      itemLayoutAnimation={isAfterTap ? LAYOUT_ANIMATION : undefined}
      skipEnteringExitingAnimations
      // On Android, clipping makes the last row blink during an exit animation.
      removeClippedSubviews={false}
      windowSize={5}
      renderItem={({ item }) =>
        'walk' in item ? (
          <PendingWalkRow
            walk={item.walk}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onChangeStatus={onChangeStatus}
            onOpenDay={onOpenDay}
          />
        ) : (
          <PendingDayHeader date={item.date} walks={item.walks} onChangeStatus={onChangeStatus} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the Undo toast.
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 3 * SPACING.xl },
});
