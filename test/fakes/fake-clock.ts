import type { Clock } from '@/lib/services';

export interface FakeClock extends Clock {
  /** `time` is a date, which means 09:00 UTC, or an ISO date and time with an offset. */
  setTime(time: string): void;
}

function parseTime(time: string): number {
  return Date.parse(time.includes('T') ? time : `${time}T09:00Z`);
}

/** A clock in UTC that moves only through `setTime`. */
export function createFakeClock(initialTime: string): FakeClock {
  let timestamp = parseTime(initialTime);
  return {
    timeZone: 'UTC',
    getTimestamp: () => timestamp,
    setTime(time) {
      timestamp = parseTime(time);
    },
  };
}
