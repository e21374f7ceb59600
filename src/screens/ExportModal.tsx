import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatSection } from '@/components/export/FormatSection';
import { ImagePreviewSection } from '@/components/export/ImagePreviewSection';
import { ScopeSection } from '@/components/export/ScopeSection';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { useExportViewModel } from '@/hooks/use-export-view-model';
import { useFormatters } from '@/hooks/use-formatters';
import { useScrollToEnd } from '@/hooks/use-scroll-to-end';
import type { DateRange } from '@/lib/billing/local-date';

export function ExportModal({ route }: StaticScreenProps<{ period: DateRange }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateRange } = useFormatters();
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const viewModel = useExportViewModel(route.params.period);
  const sheetProps = {
    title: t('export.title'),
    subtitle: formatDateRange(route.params.period, 'short', 'always'),
    onClose: navigation.goBack,
  };
  if (viewModel.status !== 'ready') {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback state={viewModel} />
      </Sheet>
    );
  }

  const { statement, format, dogs, imageRef } = viewModel;
  const { count, amount } = statement.grandTotals.pending;
  return (
    <Sheet
      {...sheetProps}
      scrollRef={scrollRef}
      errorMessage={viewModel.errorMessage}
      footer={
        <ActionButton
          icon="share-outline"
          label={t(viewModel.isSharing ? 'export.busy' : `export.${format}.share`)}
          isBusy={viewModel.isSharing}
          onPress={viewModel.share}
        />
      }
    >
      <FormatSection selectedFormat={format} onSelect={viewModel.selectFormat} />
      <ScopeSection
        dogs={dogs}
        selectedDogId={statement.dog?.id ?? null}
        onSelect={viewModel.selectScope}
      />
      {statement.walks.length === 0 && <Notice message={t('export.emptyNotice')} />}
      {count > 0 && (
        <Notice message={t('export.pendingNotice', { count, amount: formatAmount(amount) })} />
      )}
      {format === 'png' && (
        <ImagePreviewSection ref={imageRef} statement={statement} onLayout={scrollToEnd} />
      )}
    </Sheet>
  );
}
