import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddFirstDogMessage } from '@/components/dogs/AddFirstDogMessage';
import { DogSummaryCard } from '@/components/dogs/DogSummaryCard';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { useDogListViewModel } from '@/hooks/use-dog-list-view-model';
import { hasSharedName } from '@/lib/sync/duplicate-dogs';
import { pickDistinctColor } from '@/theme/dog-colors';

export function DogListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewModel = useDogListViewModel();
  const dogs = viewModel.status === 'ready' ? viewModel.dogs : [];

  function openNewDog(): void {
    navigation.navigate('DogEditor', {
      initialColor: pickDistinctColor(dogs.map((dog) => dog.color)),
    });
  }

  return (
    <Page>
      <PageTitle
        title={t('dogs.title')}
        overline={
          <Row isSpread>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
            <IconButton icon="add" label={t('dogs.add')} onPress={openNewDog} />
          </Row>
        }
      />
      {viewModel.status !== 'ready' && <QueryFallback state={viewModel} />}
      {viewModel.status === 'ready' && dogs.length === 0 && (
        <AddFirstDogMessage title={t('dogs.emptyTitle')} message={t('dogs.emptyMessage')} />
      )}
      {dogs.map((dog) => (
        <DogSummaryCard
          key={dog.id}
          dog={dog}
          isNameShared={hasSharedName(dog, dogs)}
          onPress={() => navigation.navigate('DogEditor', { dog })}
        />
      ))}
    </Page>
  );
}
