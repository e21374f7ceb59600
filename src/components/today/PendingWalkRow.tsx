import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideOutRight } from 'react-native-reanimated';
import { useFormatters } from '@/hooks/use-formatters';
import type { WalkStatusChange } from '@/hooks/use-walk-status-change';
import type { LocalDate } from '@/lib/billing/local-date';
import type { WalkWithDog } from '@/lib/billing/walk';
import { usePalette } from '@/theme/palette-context';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/theme/tokens';
import { DogDot } from '../dogs/DogDot';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface PendingWalkRowProps {
  walk: WalkWithDog;
  isFirst: boolean;
  isLast: boolean;
  onChangeStatus: WalkStatusChange;
  onOpenDay(date: LocalDate): void;
}

const EXIT_ANIMATION = SlideOutRight.duration(ANIMATION_DURATION_MS);

export function PendingWalkRow({
  walk,
  isFirst,
  isLast,
  onChangeStatus,
  onOpenDay,
}: PendingWalkRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatAmount, formatDate } = useFormatters();
  const slot = t(`walk.slot.${walk.slot}`);
  const price = formatAmount(walk.price);
  const date = formatDate(walk.date, 'weekdayLong');
  const badge = walk.origin === 'backfill' ? t('walk.filledIn') : null;
  const walkName = [walk.dog.name, slot, date].join(', ');

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      style={[{ backgroundColor: palette.card }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <Row isSpread gap={SPACING.xs} style={styles.content}>
        <Touchable
          aria-label={[walk.dog.name, badge, slot, price, date].filter(Boolean).join(', ')}
          onPress={() => onOpenDay(walk.date)}
          style={styles.summary}
        >
          <Row gap={SPACING.md}>
            <DogDot color={walk.dog.color} />
            <View style={styles.text}>
              <Row style={styles.nameRow}>
                <AppText weight="semibold">{walk.dog.name}</AppText>
                {badge && <Badge tone="pending" label={badge} />}
              </Row>
              <AppText variant="caption" color="secondaryText">
                {t('common.pair', { first: slot, second: price })}
              </AppText>
            </View>
          </Row>
        </Touchable>
        <Row gap={SPACING.xs + SPACING.xxs} style={styles.actions}>
          <ActionButton
            size="small"
            tone="muted"
            label={t('today.skip')}
            accessibleName={`${t('today.skip')} ${walkName}`}
            onPress={() => onChangeStatus([walk], 'skipped')}
          />
          <ActionButton
            size="small"
            tone="tinted"
            label={t('today.confirm')}
            accessibleName={`${t('today.confirm')} ${walkName}`}
            onPress={() => onChangeStatus([walk], 'confirmed')}
          />
        </Row>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  summary: { flexGrow: 1, flexBasis: 140 },
  text: { flex: 1 },
  nameRow: { flexWrap: 'wrap' },
  actions: { marginLeft: 'auto', flexWrap: 'wrap' },
});
