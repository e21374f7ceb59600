import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthStepper } from '@/components/calendar/MonthStepper';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { CurrentRangeButton } from '@/components/ui/CurrentRangeButton';
import { Explanation } from '@/components/ui/Explanation';
import { InsetCard } from '@/components/ui/InsetCard';
import { Page } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryFallbackPage } from '@/components/ui/QueryFallbackPage';
import { useCalendarViewModel } from '@/hooks/use-calendar-view-model';
import { AddFirstDogButton } from '@/components/dogs/AddFirstDogButton';

export function CalendarTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewModel = useCalendarViewModel();
  if (viewModel.status !== 'ready') {
    return <QueryFallbackPage title={t('tabs.calendar')} state={viewModel} />;
  }

  const { report, markersByDate, stepMonth } = viewModel;
  return (
    <Page>
      <PageTitle title={t('tabs.calendar')}>
        {!viewModel.isCurrentMonth && (
          <CurrentRangeButton
            accessibleName={t('calendar.showCurrent')}
            onPress={viewModel.showCurrentMonth}
          />
        )}
      </PageTitle>
      <MonthStepper month={report.period.start} onStep={stepMonth} />
      <InsetCard>
        <MonthGrid
          month={report.period.start}
          highlightedDate={report.today}
          markersByDate={markersByDate}
          onSelectDate={(date) => navigation.navigate('DayEditor', { date })}
          onStepMonth={stepMonth}
        />
      </InsetCard>
      {report.dogTotals.length > 0 ? (
        <MonthSummary dogTotals={report.dogTotals} />
      ) : (
        <>
          <Explanation message={t('calendar.noDogs')} />
          <AddFirstDogButton />
        </>
      )}
    </Page>
  );
}
