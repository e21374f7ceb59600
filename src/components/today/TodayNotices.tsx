import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import type { TodayViewModel } from '@/hooks/use-today-view-model';
import { formatList } from '@/lib/format/list-formatter';
import { listDuplicateDogNames } from '@/lib/sync/duplicate-dogs';
import { Notice } from '../ui/Notice';

type TodayNoticesProps = Pick<TodayViewModel, 'overview' | 'hasGenerationFailed'>;

/** The conditions that make the figures on Today unreliable, each with its way forward. */
export function TodayNotices({ overview, hasGenerationFailed }: TodayNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { dogs, report, futureGeneratedDate } = overview;
  const duplicateNames = listDuplicateDogNames(dogs);

  function openDogList(): void {
    navigation.navigate('Tabs', {
      screen: 'Settings',
      params: { screen: 'DogList', initial: false },
    });
  }

  return (
    <>
      {hasGenerationFailed && <Notice tone="destructive" message={t('errors.generation')} />}
      {futureGeneratedDate && (
        <Notice
          title={t('today.wrongDate.title')}
          message={t('today.wrongDate.message', {
            today: formatDate(report.today, 'long', 'always'),
            lastDate: formatDate(futureGeneratedDate, 'long', 'always'),
          })}
          action={{
            label: t('today.wrongDate.accept'),
            onPress: () => navigation.navigate('AcceptDate'),
          }}
        />
      )}
      {duplicateNames.length > 0 && (
        <Notice
          title={t('sync.duplicate.title', {
            count: duplicateNames.length,
            names: formatList(duplicateNames, t),
          })}
          message={t('sync.duplicate.message')}
          action={{ label: t('sync.duplicate.open'), onPress: openDogList }}
        />
      )}
    </>
  );
}
