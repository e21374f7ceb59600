import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { rewindGeneration } from '@/lib/commands/rewind-generation';
import { getFutureWalks, type FutureWalks } from '@/lib/queries/future-walks';
import { showToast } from './show-toast';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useSession } from './use-session';

interface AcceptDateViewModel extends FutureWalks {
  acceptDate(): void;
}

export function useAcceptDateViewModel(): Loadable<AcceptDateViewModel> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runCommand } = useSession();
  const query = useDatabaseQuery(getFutureWalks, undefined);
  if (query.status !== 'ready') return query;

  return {
    status: 'ready',
    ...query.data,
    acceptDate() {
      navigation.goBack();
      runCommand(rewindGeneration, undefined).catch(() => showToast(t('errors.save')));
    },
  };
}
