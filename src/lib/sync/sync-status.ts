/** `failed` covers an unreachable cloud, a refused write and a local storage error. */
export type PhoneOnlyCause = 'signedOut' | 'timeout' | 'failed';

/** `savedAt` is when this phone last wrote its snapshot. The system uploads the file afterwards. */
export type SyncStatus =
  | { type: 'saving' }
  | { type: 'nothingToSave' }
  | { type: 'saved'; savedAt: number }
  | { type: 'phoneOnly'; cause: PhoneOnlyCause; savedAt: number | null }
  // In these two, this phone's records are saved, and `savedAt` is null only when it has none.
  | { type: 'unreadableCopy'; savedAt: number | null }
  | { type: 'newerCopy'; savedAt: number | null }
  | { type: 'systemBackup' };
