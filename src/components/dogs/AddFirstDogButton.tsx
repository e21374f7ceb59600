import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickDistinctColor } from '@/theme/dog-colors';
import { ActionButton } from '../ui/ActionButton';

export function AddFirstDogButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      icon="add"
      label={t('dogs.addFirst')}
      onPress={() => navigation.navigate('DogEditor', { initialColor: pickDistinctColor([]) })}
    />
  );
}
