import { z } from 'zod';
import { getCountFromError, type DogProfile, type NewDog, type Schedule } from '../billing/dog';
import { WEEKDAYS, type LocalDate } from '../billing/local-date';
import { parseAmount, type Amount, type AmountErrorCode } from '../billing/money';
import { countCodePoints, MAX_NAME_LENGTH } from '../billing/text-limits';

/** The Dog editor's fields, with both rates as typed. */
export type DogFields = Omit<NewDog, 'regularRate' | 'secondRate'> & {
  regularRate: string;
  secondRate: string;
};

export interface DogFieldErrors {
  name?: 'nameEmpty' | 'nameTooLong';
  regularRate?: AmountErrorCode;
  secondRate?: AmountErrorCode;
  countFrom?: 'countFromTooEarly' | 'countFromInFuture';
}

interface DogFieldRules {
  currency: string;
  today: LocalDate;
  /** The range of `countFrom` applies only when the dog is added. */
  isNewDog: boolean;
}

function createAmountSchema(currency: string): z.ZodType<Amount, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, currency);
    if (result.ok) return result.amount;
    context.addIssue(result.errorCode);
    return z.NEVER;
  });
}

// Each issue's message is an error code of `DogFieldErrors`.
function createDogSchema({
  currency,
  today,
  isNewDog,
}: DogFieldRules): z.ZodType<NewDog, DogFields> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'nameEmpty')
      .refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH, 'nameTooLong'),
    color: z.string(),
    regularRate: createAmountSchema(currency),
    secondRate: createAmountSchema(currency),
    schedule: z.record(z.enum(WEEKDAYS), z.literal([0, 1, 2])),
    countFrom: z.string().superRefine((countFrom, context) => {
      const errorCode = isNewDog && getCountFromError(countFrom, today);
      if (errorCode) context.addIssue(errorCode);
    }),
  });
}

/** Returns the dog when every field is valid, and otherwise null with each field's error code. */
export function parseDogFields(
  fields: DogFields,
  rules: DogFieldRules,
): { dog: NewDog | null; errors: DogFieldErrors } {
  const { data, error } = createDogSchema(rules).safeParse(fields);
  const issues = error?.issues ?? [];
  return {
    dog: data ?? null,
    errors: Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message])),
  };
}

function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return WEEKDAYS.every((weekday) => first[weekday] === second[weekday]);
}

/** Returns only the changed fields, so that a save keeps what a merge changed in the others. */
export function getProfileChanges(before: DogProfile, after: DogProfile): Partial<DogProfile> {
  return {
    ...(after.name !== before.name && { name: after.name }),
    ...(after.color !== before.color && { color: after.color }),
    ...(after.regularRate !== before.regularRate && { regularRate: after.regularRate }),
    ...(after.secondRate !== before.secondRate && { secondRate: after.secondRate }),
    ...(!isSameSchedule(after.schedule, before.schedule) && { schedule: after.schedule }),
  };
}
