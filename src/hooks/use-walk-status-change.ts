import { useTranslation } from 'react-i18next';
import { setWalkStatus } from '@/lib/commands/set-walk-status';
import { showToast } from './show-toast';
import { useSession } from './use-session';
import { startTapCooldown } from './use-tap-cooldown';

export type ResolvedStatus = 'confirmed' | 'skipped';
export type WalkStatusChange = (walks: { id: string }[], status: ResolvedStatus) => void;

/** Returns a function that confirms or skips pending walks and then offers Undo. */
export function useWalkStatusChange(): WalkStatusChange {
  const { t } = useTranslation();
  const { runCommand, services } = useSession();

  function reportFailure(): void {
    showToast(t('errors.save'));
  }

  return (walks, status) => {
    startTapCooldown();
    const walkIds = walks.map(({ id }) => id);

    function offerUndo(changedIds: string[]): void {
      if (changedIds.length === 0) return;
      const undoInput = { walkIds: changedIds, fromStatus: status, toStatus: 'pending' } as const;
      showToast(t(`today.changed.${status}`, { count: changedIds.length }), {
        label: t('today.undo'),
        onPress: () => void runCommand(setWalkStatus, undoInput).catch(reportFailure),
      });
      if (status === 'confirmed') services.playHaptic();
    }

    runCommand(setWalkStatus, { walkIds, fromStatus: 'pending', toStatus: status }).then(
      offerUndo,
      reportFailure,
    );
  };
}
