import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/use-formatters';
import { useRelativeDateFormatter } from '@/hooks/use-relative-date';
import { useSession } from '@/hooks/use-session';
import { getLocalDate } from '@/lib/billing/local-date';
import type { SyncStatus } from '@/lib/sync/sync-status';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';

const STATUS_ICONS: Record<SyncStatus['type'], { name: IconName; color?: 'pending' }> = {
  saving: { name: 'cloud-upload-outline' },
  nothingToSave: { name: 'cloud-outline' },
  saved: { name: 'cloud-done-outline' },
  systemBackup: { name: 'cloud-outline' },
  phoneOnly: { name: 'cloud-offline-outline', color: 'pending' },
  unreadableCopy: { name: 'alert-circle-outline', color: 'pending' },
  newerCopy: { name: 'arrow-up-circle-outline', color: 'pending' },
};

interface SyncStatusRowProps {
  status: SyncStatus;
}

export function SyncStatusRow({ status }: SyncStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().services.clock;
  const { formatTime } = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();

  function formatSavedAt(savedAt: number): string {
    const day = formatRelativeDate(getLocalDate(savedAt, timeZone), 'weekdayShort');
    return t('sync.time', { day, time: formatTime(savedAt, timeZone) });
  }

  function getDetail(): string {
    if (status.type === 'saved') return formatSavedAt(status.savedAt);
    const explanation =
      status.type === 'phoneOnly'
        ? t(`sync.cause.${status.cause}`)
        : t(`sync.${status.type}Detail`);
    const savedAt = 'savedAt' in status ? status.savedAt : null;
    if (savedAt === null) return explanation;
    return `${explanation} ${t('sync.lastSaved', { time: formatSavedAt(savedAt) })}`;
  }

  return (
    <ListRow
      leading={<RowIcon {...STATUS_ICONS[status.type]} />}
      title={t(`sync.${status.type}`)}
      detail={getDetail()}
    />
  );
}
