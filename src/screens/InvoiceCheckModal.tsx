import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceLines } from '@/components/invoice/InvoiceLines';
import { InvoiceResult } from '@/components/invoice/InvoiceResult';
import { InvoiceSuggestions } from '@/components/invoice/InvoiceSuggestions';
import { AmountRow } from '@/components/ui/AmountRow';
import { AmountText } from '@/components/ui/AmountText';
import { Explanation } from '@/components/ui/Explanation';
import { InsetCard } from '@/components/ui/InsetCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/use-formatters';
import { useInvoiceViewModel } from '@/hooks/use-invoice-view-model';
import type { DateRange } from '@/lib/billing/local-date';

export function InvoiceCheckModal({
  route,
}: StaticScreenProps<{ period: DateRange }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const { period } = route.params;
  const viewModel = useInvoiceViewModel(period);
  const sheetProps = {
    title: t('invoice.title'),
    subtitle: formatDateRange(period, 'short', 'always'),
    isFullHeight: true,
    onClose: navigation.goBack,
  };
  if (viewModel.status !== 'ready') {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback state={viewModel} />
      </Sheet>
    );
  }

  const { comparison, totals } = viewModel;
  return (
    <Sheet {...sheetProps}>
      <InsetCard>
        <AmountRow
          label={t('invoice.total')}
          value={viewModel.totalText}
          errorCode={viewModel.errorCode}
          onChangeText={viewModel.setTotalText}
        />
        <ListRow
          title={t('invoice.confirmedTotal')}
          value={<AmountText color="secondaryText" amount={totals.confirmed.amount} />}
        />
      </InsetCard>
      {comparison ? (
        <InvoiceResult difference={comparison.difference} />
      ) : (
        <Explanation message={t('invoice.prompt')} />
      )}
      {comparison && comparison.difference !== 0 && (
        <InvoiceSuggestions comparison={comparison} pending={totals.pending} period={period} />
      )}
      <InvoiceLines lines={viewModel.lines} />
    </Sheet>
  );
}
