import { useTranslation } from 'react-i18next';
import { buildWalksCsv } from '@/lib/export/walks-csv';
import { getAllWalks } from '@/lib/queries/all-walks';
import { showToast } from './show-toast';
import { useExclusiveTask } from './use-exclusive-task';
import { useSession, useSettings, useToday } from './use-session';

export interface ExportAll {
  isSharing: boolean;
  share(): void;
}

export function useExportAll(): ExportAll {
  const { t } = useTranslation();
  const { runQuery, services } = useSession();
  const { currency } = useSettings();
  const fileName = `${t('export.allFileName', { date: useToday() })}.csv`;
  const { isRunning, runTask } = useExclusiveTask(() => showToast(t('errors.export')));

  async function shareAllWalks(): Promise<void> {
    const walks = await runQuery(getAllWalks, undefined);
    await services.fileExporter.shareCsv(fileName, buildWalksCsv(walks, currency));
  }

  return { isSharing: isRunning, share: () => runTask(shareAllWalks) };
}
