import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayWalks } from '@/components/day-editor/DayWalks';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDayEditorViewModel } from '@/hooks/use-day-editor-view-model';
import { useFormatters } from '@/hooks/use-formatters';
import { useScrollToEnd } from '@/hooks/use-scroll-to-end';
import type { LocalDate } from '@/lib/billing/local-date';
import { sumPrices } from '@/lib/billing/period-totals';

export function DayEditorModal({ route }: StaticScreenProps<{ date: LocalDate }>): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const viewModel = useDayEditorViewModel(route.params.date);
  const { editor } = viewModel;
  const sheetProps = {
    title: formatDate(route.params.date, 'weekdayLong'),
    isFullHeight: true,
    scrollRef,
    dialog: editor.dialog,
    errorMessage: editor.errorMessage,
    onClose: editor.requestClose,
  };
  if (viewModel.status !== 'ready') {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback state={viewModel} />
      </Sheet>
    );
  }

  const { futureWalks, dogs, confirmedAmount } = viewModel;
  const subtitle = futureWalks
    ? t('dayEditor.scheduledAmount', { amount: formatAmount(sumPrices(futureWalks).amount) })
    : t('dayEditor.confirmedAmount', { amount: formatAmount(confirmedAmount) });
  const isEditable = !futureWalks && dogs.length > 0;
  return (
    <Sheet
      {...sheetProps}
      subtitle={subtitle}
      action={
        isEditable && <SaveButton isDisabled={viewModel.hasErrors} onPress={viewModel.save} />
      }
    >
      <DayWalks day={viewModel} onExpandDogList={scrollToEnd} />
    </Sheet>
  );
}
