import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportAll } from '@/hooks/use-export-all';
import type { SyncStatus } from '@/lib/sync/sync-status';
import { usePalette } from '@/theme/palette-context';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { Section } from '../ui/Section';
import { SyncStatusRow } from './SyncStatusRow';

interface RecordsSectionProps {
  syncStatus: SyncStatus;
  exportAll: ExportAll;
  onRetrySync(): void;
}

export function RecordsSection({
  syncStatus,
  exportAll,
  onRetrySync,
}: RecordsSectionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Section title={t('settings.records')}>
      <InsetCard>
        <SyncStatusRow status={syncStatus} />
        {syncStatus.type === 'phoneOnly' && (
          <ListRow
            leading={<RowIcon name="refresh" />}
            title={t('sync.retry')}
            trailing={null}
            onPress={onRetrySync}
          />
        )}
        <ListRow
          leading={<RowIcon name="download-outline" />}
          title={t(exportAll.isSharing ? 'export.busy' : 'export.all')}
          trailing={
            exportAll.isSharing ? (
              <ActivityIndicator aria-hidden color={palette.accent} />
            ) : undefined
          }
          onPress={exportAll.share}
        />
      </InsetCard>
    </Section>
  );
}
