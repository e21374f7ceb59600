import { useTranslation } from 'react-i18next';
import type { Dog } from '@/lib/billing/dog';
import type { Settings } from '@/lib/billing/settings';
import { updateSetting } from '@/lib/commands/update-setting';
import { getDogList } from '@/lib/queries/dog-list';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { showToast } from './show-toast';
import { useDatabaseQuery, type Loadable } from './use-database-query';
import { useExportAll, type ExportAll } from './use-export-all';
import { useAppState, useSession, useSettings } from './use-session';

interface SettingsViewModel {
  dogs: Dog[];
  settings: Settings;
  syncStatus: SyncStatus;
  exportAll: ExportAll;
  retrySync(): void;
  setAutoConfirm(isOn: boolean): void;
}

export function useSettingsViewModel(): Loadable<SettingsViewModel> {
  const { t } = useTranslation();
  const { runCommand, retrySync } = useSession();
  const settings = useSettings();
  const syncStatus = useAppState((state) => state.syncStatus);
  const exportAll = useExportAll();
  const query = useDatabaseQuery(getDogList, undefined);
  if (query.status !== 'ready') return query;

  return {
    status: 'ready',
    dogs: query.data,
    settings,
    syncStatus,
    exportAll,
    retrySync,
    setAutoConfirm(isOn) {
      runCommand(updateSetting, { key: 'autoConfirm', value: isOn }).then(
        () =>
          showToast(t(isOn ? 'settings.autoConfirm.turnedOn' : 'settings.autoConfirm.turnedOff')),
        () => showToast(t('errors.save')),
      );
    },
  };
}
