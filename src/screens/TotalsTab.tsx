import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddFirstDogMessage } from '@/components/dogs/AddFirstDogMessage';
import { DogTotalsCard } from '@/components/totals/DogTotalsCard';
import { GrandTotalCard } from '@/components/totals/GrandTotalCard';
import { PeriodStepper } from '@/components/totals/PeriodStepper';
import { WeekendWalksNote } from '@/components/totals/WeekendWalksNote';
import { ActionButton } from '@/components/ui/ActionButton';
import { CurrentRangeButton } from '@/components/ui/CurrentRangeButton';
import { InsetCard } from '@/components/ui/InsetCard';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryFallbackPage } from '@/components/ui/QueryFallbackPage';
import { RowIcon } from '@/components/ui/RowIcon';
import { useTotalsViewModel } from '@/hooks/use-totals-view-model';

type TotalsTabProps = StaticScreenProps<{ periodOffset: number } | undefined>;

export function TotalsTab({ route }: TotalsTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestedOffset = route.params?.periodOffset ?? 0;
  const viewModel = useTotalsViewModel(requestedOffset);
  if (viewModel.status !== 'ready') {
    return <QueryFallbackPage title={t('tabs.totals')} state={viewModel} />;
  }

  const { report, periodOffset, hiddenWeekendWalks } = viewModel;
  const { period } = report;
  const hasDogs = report.dogTotals.length > 0;

  function showPeriod(offset: number): void {
    navigation.dispatch(CommonActions.setParams({ periodOffset: offset }));
  }

  return (
    <Page>
      <PageTitle title={t('tabs.totals')}>
        {periodOffset !== 0 && (
          <CurrentRangeButton
            accessibleName={t('totals.showCurrent')}
            onPress={() => showPeriod(0)}
          />
        )}
        {hasDogs && (
          <ActionButton
            size="small"
            icon="share-outline"
            label={t('export.title')}
            onPress={() => navigation.navigate('Export', { period })}
          />
        )}
      </PageTitle>
      <PeriodStepper
        report={report}
        periodOffset={periodOffset}
        onStep={(step) => showPeriod(requestedOffset + step)}
      />
      {report.dogTotals.map((totals) => (
        <DogTotalsCard key={totals.dog.id} totals={totals} />
      ))}
      <GrandTotalCard totals={report.grandTotals} isPeriodOver={periodOffset < 0} />
      {hiddenWeekendWalks.length > 0 && <WeekendWalksNote walks={hiddenWeekendWalks} />}
      {hasDogs ? (
        <InsetCard>
          <ListRow
            leading={<RowIcon name="receipt-outline" />}
            title={t('invoice.title')}
            onPress={() => navigation.navigate('InvoiceCheck', { period })}
          />
        </InsetCard>
      ) : (
        <AddFirstDogMessage title={t('totals.emptyTitle')} message={t('totals.emptyMessage')} />
      )}
    </Page>
  );
}
