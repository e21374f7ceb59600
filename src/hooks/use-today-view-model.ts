import { useTranslation } from 'react-i18next';
import { rewindGeneration } from '@/lib/commands/rewind-generation';
import { getTodayOverview, type TodayOverview } from '@/lib/queries/today-overview';
import { showToast } from './show-toast';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useAppState, useSession } from './use-session';
import { useTapCooldown } from './use-tap-cooldown';
import { useWalkStatusChange, type WalkStatusChange } from './use-walk-status-change';

export interface TodayViewModel {
  overview: TodayOverview;
  hasGenerationFailed: boolean;
  isSearchingForRecords: boolean;
  /** True just after a status change, while the next row moves under the owner's finger. */
  isInputBlocked: boolean;
  changeStatus: WalkStatusChange;
  acceptCurrentDate(): void;
}

export function useTodayViewModel(): Loadable<TodayViewModel> {
  const { t } = useTranslation();
  const { runCommand } = useSession();
  const query = useDatabaseQuery(getTodayOverview, undefined);
  const hasGenerationFailed = useAppState((state) => state.hasGenerationFailed);
  const isSearchingForRecords = useAppState((state) => state.isSearchingForRecords);
  const changeWalkStatus = useWalkStatusChange();
  const cooldown = useTapCooldown();
  if (query.status !== 'ready') return query;

  return {
    status: 'ready',
    overview: query.data,
    hasGenerationFailed,
    isSearchingForRecords,
    isInputBlocked: cooldown.isActive,
    changeStatus(walks, status) {
      cooldown.start();
      changeWalkStatus(walks, status);
    },
    acceptCurrentDate() {
      runCommand(rewindGeneration, undefined).catch(() => showToast(t('errors.save')));
    },
  };
}
