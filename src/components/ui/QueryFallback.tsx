import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnreadyQuery } from '@/hooks/use-database-query';
import { ActionButton } from './ActionButton';
import { IllustratedMessage } from './IllustratedMessage';

interface QueryFallbackProps {
  state: UnreadyQuery;
}

/** Shows a failed query. A loading one shows nothing, since a local read ends within a few frames. */
export function QueryFallback({ state }: QueryFallbackProps): ReactElement | null {
  const { t } = useTranslation();
  if (state.status === 'loading') return null;
  return (
    <IllustratedMessage
      isWarning
      icon="alert-circle-outline"
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
    >
      <ActionButton label={t('common.tryAgain')} onPress={state.retry} />
    </IllustratedMessage>
  );
}
