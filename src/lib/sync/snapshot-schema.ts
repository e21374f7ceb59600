import { z } from 'zod';
import { WEEKDAYS } from '../billing/local-date';
import { MAX_AMOUNT } from '../billing/money';
import {
  MAX_PERIOD_START_DAY,
  THEME_PREFERENCES,
  WEEK_STARTS,
  WEEKEND_MODES,
} from '../billing/settings';
import { countCodePoints, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../billing/text-limits';
import { SLOTS, WALK_ORIGINS, WALK_STATUSES } from '../billing/walk';

// These schemas must refuse every value that a database constraint refuses. All snapshots of a pull
// merge in one transaction, so a value that failed there would block the valid snapshots too.

export const SNAPSHOT_FORMAT = 1;

const id = z.string().regex(/^[\w-]{1,64}$/);
const timestamp = z.int();
const amount = z.int().min(0).max(MAX_AMOUNT);
const date = z.iso.date().refine((text) => text >= '1900-01-01');
// SQLite's length() stops at the first NUL character, so a name that starts with one is empty.
const name = z
  .string()
  .regex(/^[^\0]/)
  .refine((text) => countCodePoints(text) <= MAX_NAME_LENGTH);
const note = z.string().refine((text) => countCodePoints(text) <= MAX_NOTE_LENGTH);

const dog = z.object({
  id,
  name,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  regularRate: amount,
  secondRate: amount,
  schedule: z.record(z.enum(WEEKDAYS), z.literal([0, 1, 2])),
  countFrom: date,
  lastGeneratedDate: date,
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
});

const settingTimestamps = z.object({ createdAt: timestamp, updatedAt: timestamp.nullable() });
const setting = z.discriminatedUnion('key', [
  settingTimestamps.extend({
    key: z.literal('periodStartDay'),
    value: z.int().min(1).max(MAX_PERIOD_START_DAY),
  }),
  settingTimestamps.extend({ key: z.literal('weekendMode'), value: z.enum(WEEKEND_MODES) }),
  settingTimestamps.extend({ key: z.literal('autoConfirm'), value: z.boolean() }),
  settingTimestamps.extend({ key: z.literal('currency'), value: z.string().regex(/^[A-Z]{3}$/) }),
  settingTimestamps.extend({ key: z.literal('weekStart'), value: z.enum(WEEK_STARTS) }),
  settingTimestamps.extend({ key: z.literal('theme'), value: z.enum(THEME_PREFERENCES) }),
]);

/** The part of the first line that every format, present and future, must keep. */
export const formatSchema = z.object({ format: z.int().min(1) });

export const headerSchema = z.object({
  walkCount: z.int().min(0),
  dogs: z.array(dog),
  settings: z.array(setting),
  rewinds: z.array(z.object({ dogId: id, date, generatedSince: timestamp })),
});

export const walkPageSchema = z.array(
  z.tuple([
    z.int(), // The index of the dog in the header
    date,
    z.literal(SLOTS),
    z.enum(WALK_ORIGINS),
    amount, // price
    z.boolean(), // priceOverridden
    z.enum(WALK_STATUSES),
    note.nullable(),
    timestamp.nullable(), // confirmedAt
    timestamp, // createdAt
    timestamp.nullable(), // updatedAt
    timestamp.nullable(), // deletedAt
  ]),
);

export type WalkTuple = z.infer<typeof walkPageSchema>[number];
