import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { QueryFallbackDialog } from '@/components/ui/QueryFallbackDialog';
import { useAcceptDateViewModel } from '@/hooks/use-accept-date-view-model';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-session';
import { sumPricesByStatus } from '@/lib/billing/period-totals';
import type { Walk } from '@/lib/billing/walk';

/** States what accepting the phone's date discards, since the date may be the wrong one. */
export function AcceptDateModal(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const today = useToday();
  const viewModel = useAcceptDateViewModel();
  if (viewModel.status !== 'ready') {
    return <QueryFallbackDialog state={viewModel} onDismiss={navigation.goBack} />;
  }

  function describeWalks(key: 'discarded' | 'kept', walks: Walk[]): string {
    const amount = formatAmount(sumPricesByStatus(walks, 'confirmed').amount);
    return t(`acceptDate.${key}`, { count: walks.length, amount });
  }

  const { uneditedWalks, editedWalks } = viewModel;
  const sentences = [
    describeWalks('discarded', uneditedWalks),
    ...(editedWalks.length > 0 ? [describeWalks('kept', editedWalks)] : []),
  ];
  return (
    <ConfirmationDialog
      title={t('acceptDate.title', { date: formatDate(today, 'long', 'always') })}
      message={sentences.join(' ')}
      onDismiss={navigation.goBack}
      actions={[
        { label: t('acceptDate.confirm'), tone: 'destructive', onPress: viewModel.acceptDate },
        { label: t('common.cancel'), tone: 'neutral', onPress: navigation.goBack },
      ]}
    />
  );
}
