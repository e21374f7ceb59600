import type { Dog, NewDog } from '@/lib/billing/dog';
import type { WalkStatus } from '@/lib/billing/walk';
import { addDog } from '@/lib/commands/add-dog';
import { saveDay } from '@/lib/commands/save-day';
import { buildNewDog, DAILY_SCHEDULE, TODAY } from '../builders';
import type { FakeCloud, FakeCloudAccount, FakeCloudOperation } from '../fakes/fake-cloud';
import { launchTestPhone, waitForSync, type TestPhone } from './test-phone';

interface SavedHousehold {
  account: FakeCloudAccount;
  phone: TestPhone;
  dog: Dog;
  fileName: string;
}

/** Returns a phone with one daily dog, whose snapshot is the only file of a new account. */
export async function createSavedHousehold(
  overrides: Partial<NewDog> = {},
  time = TODAY,
): Promise<SavedHousehold> {
  const account: FakeCloudAccount = {};
  const phone = await launchTestPhone(account, time);
  const newDog = buildNewDog({ schedule: DAILY_SCHEDULE, countFrom: time, ...overrides });
  const dog = await phone.runCommand(addDog, newDog);
  await waitForSync();
  return { account, phone, dog, fileName: Object.keys(account)[0] as string };
}

export function setFirstWalkStatus(
  phone: TestPhone,
  dog: Dog,
  status: WalkStatus,
  date = TODAY,
): Promise<void> {
  const change = { type: 'update', dogId: dog.id, slot: 1, patch: { status } } as const;
  return phone.runCommand(saveDay, { date, changes: [change] });
}

export async function listDogNames(phone: TestPhone): Promise<string[]> {
  const { dogs } = await phone.readRecords();
  return dogs.filter((dog) => dog.deletedAt === null).map((dog) => dog.name);
}

/** Returns the list to which the operation of each later call is appended. */
export function recordCalls(cloud: FakeCloud): FakeCloudOperation[] {
  const operations: FakeCloudOperation[] = [];
  cloud.beforeCall = (operation) => void operations.push(operation);
  return operations;
}

/** Keeps the next call of `operation` pending until the returned function is called. */
export function blockNextCall(cloud: FakeCloud, operation: FakeCloudOperation): () => void {
  let resume = (): void => undefined;
  const blocker = new Promise<void>((resolve) => (resume = resolve));
  cloud.beforeCall = (calledOperation) => {
    if (calledOperation !== operation) return;
    cloud.beforeCall = () => undefined;
    return blocker;
  };
  return resume;
}

export function failCalls(cloud: FakeCloud, operation: FakeCloudOperation): void {
  cloud.beforeCall = (calledOperation) => {
    if (calledOperation === operation) throw new Error(`Injected failure of ${operation}`);
  };
}
