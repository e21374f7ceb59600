import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

interface CurrentRangeButtonProps {
  accessibleName: string;
  onPress(): void;
}

/** Returns to the month or period that contains today. */
export function CurrentRangeButton(props: CurrentRangeButtonProps): ReactElement {
  const { t } = useTranslation();
  return <ActionButton size="small" tone="tinted" label={t('common.today')} {...props} />;
}
