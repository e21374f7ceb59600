import type { Clock } from '@/lib/services';

const OFFSET_KEY = 'preview.clockOffsetMs';

/** Runs at normal speed from the last time that was set, and keeps doing so after a reload. */
export const previewClock: Clock = {
  getTimestamp: () => Date.now() + Number(localStorage.getItem(OFFSET_KEY)),
};

export function setPreviewTime(time: Date): void {
  localStorage.setItem(OFFSET_KEY, String(time.getTime() - Date.now()));
}
