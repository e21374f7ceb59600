import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import type { TodayOverview } from '@/lib/queries/today-overview';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';

interface TodayShortcutsProps {
  overview: TodayOverview;
}

/** The lines under the summary card: last period's bill, and confirming every waiting day at once. */
export function TodayShortcuts({ overview }: TodayShortcutsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateRange } = useFormatters();
  const { previousReport, pendingWalks } = overview;
  const dayCount = new Set(pendingWalks.map((walk) => walk.date)).size;
  if (!previousReport && dayCount < 2) return null;

  return (
    <InsetCard>
      {previousReport && (
        <ListRow
          leading={<RowIcon name="receipt-outline" />}
          title={t('totals.lastPeriod')}
          detail={formatDateRange(previousReport.period, 'short', 'never')}
          value={formatAmount(previousReport.grandTotals.confirmed.amount)}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Totals', params: { periodOffset: -1 } })
          }
        />
      )}
      {dayCount >= 2 && (
        <ListRow
          leading={<RowIcon name="checkmark-done" />}
          title={t('confirmAll.open', { count: pendingWalks.length })}
          value={t('confirmAll.dayCount', { count: dayCount })}
          onPress={() => navigation.navigate('ConfirmAll')}
        />
      )}
    </InsetCard>
  );
}
