import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/use-formatters';
import type { TodayOverview } from '@/lib/queries/today-overview';
import { SPACING } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { PageTitle } from '../ui/PageTitle';
import { SummaryCard } from './SummaryCard';
import { TodayShortcuts } from './TodayShortcuts';

interface TodayHeaderProps {
  overview: TodayOverview;
  notices: ReactNode;
}

export function TodayHeader({ overview, notices }: TodayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const { report, earlierPending } = overview;
  return (
    <View style={styles.header}>
      <PageTitle
        title={t('tabs.today')}
        overline={
          <AppText variant="secondary" weight="medium" color="secondaryText" style={styles.inset}>
            {formatDate(report.today, 'weekdayLong')}
          </AppText>
        }
      />
      {notices}
      <SummaryCard
        report={report}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Totals', params: { periodOffset: 0 } })
        }
      />
      {earlierPending.count > 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.inset}>
          {t('today.earlierPending', {
            count: earlierPending.count,
            amount: formatAmount(earlierPending.amount),
          })}
        </AppText>
      )}
      <TodayShortcuts overview={overview} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  inset: { paddingHorizontal: SPACING.xs },
});
