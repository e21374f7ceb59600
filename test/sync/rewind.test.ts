import { EMPTY_SCHEDULE, type Dog } from '@/lib/billing/dog';
import { rewindGeneration } from '@/lib/commands/rewind-generation';
import { updateDog } from '@/lib/commands/update-dog';
import { DAILY_SCHEDULE, TODAY } from '../builders';
import type { FakeCloudAccount } from '../fakes/fake-cloud';
import { createSavedHousehold, setFirstWalkStatus } from './sync-helpers';
import { launchTestPhone, setUpTestPhones, waitForSync, type TestPhone } from './test-phone';

setUpTestPhones();

const FUTURE_DATE = '2028-01-20';

let account: FakeCloudAccount;
let phone: TestPhone;
let otherPhone: TestPhone;
let dog: Dog;

beforeEach(async () => {
  ({ account, phone, dog } = await createSavedHousehold());
  otherPhone = await launchTestPhone(account);
});

async function generateAheadAndRewind(whileAhead?: () => Promise<void>): Promise<void> {
  phone.clock.setTime(FUTURE_DATE);
  await phone.sync();
  await whileAhead?.();
  phone.clock.setTime(TODAY);
  await phone.runCommand(rewindGeneration, undefined);
  await waitForSync();
}

test('a rewind reaches a phone that had merged the future walks', async () => {
  await generateAheadAndRewind(otherPhone.sync);
  await otherPhone.sync();

  expect(await otherPhone.readRecords()).toMatchObject({
    dogs: [{ lastGeneratedDate: TODAY }],
    walks: [{ date: TODAY }],
  });
});

test("an old installation's snapshot does not freeze the rates after a rewind", async () => {
  await generateAheadAndRewind(async () => {
    await otherPhone.sync();
    await otherPhone.close();
  });
  await phone.runCommand(updateDog, { dogId: dog.id, changes: { regularRate: 1700 } });
  await waitForSync();

  const newPhone = await launchTestPhone(account, '2027-01-21');
  expect((await newPhone.readRecords()).walks.map(({ price }) => price)).toEqual([1500, 1700]);
});

test('a rewind keeps a future walk that was edited on another phone', async () => {
  await generateAheadAndRewind(async () => {
    await otherPhone.sync();
    otherPhone.clock.setTime('2027-01-22');
    await setFirstWalkStatus(otherPhone, dog, 'skipped', '2027-01-22');
  });
  await phone.sync();

  const { walks } = await phone.readRecords();
  expect(walks.find(({ date }) => date === '2027-01-22')?.status).toBe('skipped');
});

test('a rewind keeps the walks that an offline phone generated with a correct clock', async () => {
  otherPhone.cloud.setState('failing');
  await generateAheadAndRewind();
  otherPhone.clock.setTime('2027-01-22');
  await otherPhone.runCommand(updateDog, { dogId: dog.id, changes: { regularRate: 1700 } });

  otherPhone.cloud.setState('available');
  await otherPhone.sync();
  const { walks } = await otherPhone.readRecords();
  expect(walks.map(({ price }) => price)).toEqual([1500, 1500, 1500]);
});

test('a rewind does not apply a later schedule to the past days of an offline phone', async () => {
  await otherPhone.runCommand(updateDog, { dogId: dog.id, changes: { schedule: EMPTY_SCHEDULE } });
  otherPhone.cloud.setState('failing');
  await generateAheadAndRewind();
  otherPhone.clock.setTime('2027-01-30');
  await otherPhone.runCommand(updateDog, { dogId: dog.id, changes: { schedule: DAILY_SCHEDULE } });

  otherPhone.cloud.setState('available');
  await otherPhone.sync();

  expect((await otherPhone.readRecords()).walks).toMatchObject([{ date: TODAY }]);
});
