import { Platform } from 'react-native';
import type { CloudStore } from '@/lib/sync/cloud-store';
import { createFileCloudStore } from '@/lib/sync/file-cloud-store';
import { iCloudFiles } from './icloud-files';

/**
 * On Android, Auto Backup copies the database file itself. A snapshot beside it would hold the same
 * records again, within the same 25 MB quota.
 */
export function createCloudStore(): CloudStore {
  return Platform.OS === 'ios' ? createFileCloudStore(iCloudFiles) : { kind: 'systemBackup' };
}
