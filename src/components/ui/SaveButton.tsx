import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

interface SaveButtonProps {
  isDisabled?: boolean;
  onPress(): void;
}

export function SaveButton(props: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return <ActionButton size="medium" label={t('common.save')} {...props} />;
}
