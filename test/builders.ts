import { EMPTY_SCHEDULE, type Dog, type NewDog, type Schedule } from '@/lib/billing/dog';
import { buildWalk, type Walk } from '@/lib/billing/walk';
import type { Region } from '@/lib/services';

/** A Wednesday. */
export const TODAY = '2027-01-20';

export const UK_REGION: Region = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currency: 'GBP',
  weekStart: 'mon',
  decimalSeparator: '.',
};

export const WEEKDAY_SCHEDULE: Schedule = {
  ...EMPTY_SCHEDULE,
  mon: 1,
  tue: 1,
  wed: 1,
  thu: 1,
  fri: 1,
};
export const DAILY_SCHEDULE: Schedule = { ...WEEKDAY_SCHEDULE, sat: 1, sun: 1 };
export const TWICE_DAILY_SCHEDULE: Schedule = {
  mon: 2,
  tue: 2,
  wed: 2,
  thu: 2,
  fri: 2,
  sat: 2,
  sun: 2,
};

export function buildNewDog(overrides: Partial<NewDog> = {}): NewDog {
  return {
    name: 'Biscuit',
    color: '#E0660F',
    regularRate: 1500,
    secondRate: 1000,
    schedule: WEEKDAY_SCHEDULE,
    countFrom: TODAY,
    ...overrides,
  };
}

export function buildTestDog(overrides: Partial<Dog> = {}): Dog {
  return {
    ...buildNewDog(),
    id: '3f2b8c1e-5a47-4d09-9c63-1e7a0b4d8f25',
    lastGeneratedDate: TODAY,
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    ...overrides,
  };
}

export function buildTestWalk(overrides: Partial<Walk> = {}): Walk {
  const { dogId = buildTestDog().id, date = TODAY, slot = 1, status = 'pending' } = overrides;
  const walk = buildWalk({ dogId, date, slot, status, origin: 'scheduled', price: 1500 }, 1);
  return { ...walk, ...overrides };
}
