import { useNavigation } from '@react-navigation/native';
import type { DateRange } from '@/lib/billing/local-date';
import { sumPrices, type Subtotal } from '@/lib/billing/period-totals';
import { getPendingWalks } from '@/lib/queries/pending-walks';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useToday } from './use-session';
import { useWalkStatusChange, type ResolvedStatus } from './use-walk-status-change';

interface ConfirmAllViewModel {
  subtotal: Subtotal;
  range: DateRange;
  changeAll(status: ResolvedStatus): void;
}

export function useConfirmAllViewModel(): Loadable<ConfirmAllViewModel> {
  const navigation = useNavigation();
  const today = useToday();
  const query = useDatabaseQuery(getPendingWalks, undefined);
  const changeStatus = useWalkStatusChange();
  if (query.status !== 'ready') return query;

  const walks = query.data;
  return {
    status: 'ready',
    subtotal: sumPrices(walks),
    range: { start: walks.at(-1)?.date ?? today, end: walks[0]?.date ?? today },
    changeAll(status) {
      navigation.goBack();
      changeStatus(walks, status);
    },
  };
}
