import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddFirstDogMessage } from '@/components/dogs/AddFirstDogMessage';
import { CaughtUpMessage } from '@/components/today/CaughtUpMessage';
import { PendingWalkList } from '@/components/today/PendingWalkList';
import { RecordSearchIndicator } from '@/components/today/RecordSearchIndicator';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayNotices } from '@/components/today/TodayNotices';
import { PageFrame } from '@/components/ui/Page';
import { QueryFallbackPage } from '@/components/ui/QueryFallbackPage';
import { useTodayViewModel } from '@/hooks/use-today-view-model';
import type { LocalDate } from '@/lib/billing/local-date';

export function TodayTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewModel = useTodayViewModel();
  if (viewModel.status !== 'ready') {
    return <QueryFallbackPage title={t('tabs.today')} state={viewModel} />;
  }

  const { overview } = viewModel;

  function openDay(date: LocalDate): void {
    navigation.navigate('DayEditor', { date });
  }

  return (
    <PageFrame>
      <PendingWalkList
        walks={overview.pendingWalks}
        header={<TodayHeader overview={overview} notices={<TodayNotices {...viewModel} />} />}
        emptyContent={
          overview.dogs.length === 0 ? (
            <View>
              <AddFirstDogMessage
                title={t('today.empty.title')}
                message={t('today.empty.message')}
              />
              {viewModel.isSearchingForRecords && <RecordSearchIndicator />}
            </View>
          ) : (
            <CaughtUpMessage overview={overview} onOpenDay={openDay} />
          )
        }
        onChangeStatus={viewModel.changeStatus}
        onOpenDay={openDay}
      />
    </PageFrame>
  );
}
