import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnreadyQuery } from '@/hooks/use-database-query';
import { ConfirmationDialog } from './ConfirmationDialog';

interface QueryFallbackDialogProps {
  state: UnreadyQuery;
  onDismiss(): void;
}

/** Stands in for a dialog whose figures have not loaded. */
export function QueryFallbackDialog({
  state,
  onDismiss,
}: QueryFallbackDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (state.status === 'loading') return null;
  return (
    <ConfirmationDialog
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.tryAgain'), onPress: state.retry },
        { label: t('common.cancel'), tone: 'neutral', onPress: onDismiss },
      ]}
    />
  );
}
