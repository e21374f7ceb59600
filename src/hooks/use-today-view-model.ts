import { getTodayOverview, type TodayOverview } from '@/lib/queries/today-overview';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useAppState } from './use-session';
import { useWalkStatusChange, type WalkStatusChange } from './use-walk-status-change';

export interface TodayViewModel {
  overview: TodayOverview;
  hasGenerationFailed: boolean;
  isSearchingForRecords: boolean;
  changeStatus: WalkStatusChange;
}

export function useTodayViewModel(): Loadable<TodayViewModel> {
  const query = useDatabaseQuery(getTodayOverview, undefined);
  const hasGenerationFailed = useAppState((state) => state.hasGenerationFailed);
  const isSearchingForRecords = useAppState((state) => state.isSearchingForRecords);
  const changeStatus = useWalkStatusChange();
  if (query.status !== 'ready') return query;

  const overview = query.data;
  return { status: 'ready', overview, hasGenerationFailed, isSearchingForRecords, changeStatus };
}
