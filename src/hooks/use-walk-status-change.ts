import { useTranslation } from 'react-i18next';
import type { WalkKey } from '@/lib/billing/walk';
import { setWalkStatus } from '@/lib/commands/set-walk-status';
import { showToast } from './show-toast';
import { useSession } from './use-session';
import { startTapCooldown } from './use-tap-cooldown';

export type ResolvedStatus = 'confirmed' | 'skipped';
export type WalkStatusChange = (walks: WalkKey[], status: ResolvedStatus) => void;

/** Returns a function that confirms or skips pending walks and then offers Undo. */
export function useWalkStatusChange(): WalkStatusChange {
  const { t } = useTranslation();
  const { runCommand, services } = useSession();

  function reportFailure(): void {
    showToast(t('errors.save'));
  }

  return (walks, status) => {
    startTapCooldown();

    function offerUndo(changedWalks: WalkKey[]): void {
      if (changedWalks.length === 0) return;
      const undoInput = { walks: changedWalks, fromStatus: status, toStatus: 'pending' } as const;
      showToast(t(`today.changed.${status}`, { count: changedWalks.length }), {
        label: t('today.undo'),
        onPress: () => void runCommand(setWalkStatus, undoInput).catch(reportFailure),
      });
      if (status === 'confirmed') services.playHaptic();
    }

    runCommand(setWalkStatus, { walks, fromStatus: 'pending', toStatus: status }).then(
      offerUndo,
      reportFailure,
    );
  };
}
