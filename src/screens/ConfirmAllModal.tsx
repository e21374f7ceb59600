import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { QueryFallbackDialog } from '@/components/ui/QueryFallbackDialog';
import { useConfirmAllViewModel } from '@/hooks/use-confirm-all-view-model';
import { useFormatters } from '@/hooks/use-formatters';

export function ConfirmAllModal(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateRange } = useFormatters();
  const viewModel = useConfirmAllViewModel();
  if (viewModel.status !== 'ready') {
    return <QueryFallbackDialog state={viewModel} onDismiss={navigation.goBack} />;
  }

  const { subtotal, range, changeAll } = viewModel;
  const { count } = subtotal;
  const amount = formatAmount(subtotal.amount);
  return (
    <ConfirmationDialog
      title={t('confirmAll.title', { count })}
      message={t('confirmAll.message', { amount, range: formatDateRange(range, 'short') })}
      onDismiss={navigation.goBack}
      actions={[
        { label: t('confirmAll.confirm', { count }), onPress: () => changeAll('confirmed') },
        { label: t('confirmAll.skip'), tone: 'tinted', onPress: () => changeAll('skipped') },
        { label: t('common.cancel'), tone: 'neutral', onPress: navigation.goBack },
      ]}
    />
  );
}
