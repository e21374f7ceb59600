import { TODAY } from '@test/builders';
import type { FakeCloudAccount } from '@test/fakes/fake-cloud';
import { createSavedHousehold, recordCalls, setFirstWalkStatus } from '@test/sync/sync-helpers';
import { setUpTestPhones, waitForSync } from '@test/sync/test-phone';
import { updateDog } from '../commands/update-dog';

setUpTestPhones();

const LATER_TIME = 99;

function getText(account: FakeCloudAccount, fileName: string): string {
  return account[fileName]?.text ?? '';
}

describe("when only the modification time of the phone's own snapshot changes", () => {
  test('it is read once and not written', async () => {
    const { account, phone, fileName } = await createSavedHousehold();
    account[fileName] = { text: getText(account, fileName), modifiedAt: LATER_TIME };
    const calls = recordCalls(phone.cloud);

    await phone.sync();
    await phone.sync();

    expect(calls).toEqual(['list', 'stat', 'read', 'list', 'stat']);
  });

  test('the status keeps the time of the push', async () => {
    const { account, phone, fileName } = await createSavedHousehold();
    const expectedStatus = phone.getState().syncStatus;
    account[fileName] = { text: getText(account, fileName), modifiedAt: LATER_TIME };
    phone.clock.setTime(`${TODAY}T18:00Z`);

    await phone.sync();

    expect(phone.getState().syncStatus).toEqual(expectedStatus);
  });
});

describe("the phone's own snapshot is written again when it is replaced by", () => {
  test('an older one that lacks the edit of a walk', async () => {
    const { account, phone, dog, fileName } = await createSavedHousehold();
    const olderText = getText(account, fileName);
    await setFirstWalkStatus(phone, dog, 'skipped');
    await waitForSync();
    const expectedText = getText(account, fileName);
    account[fileName] = { text: olderText, modifiedAt: LATER_TIME };

    await phone.sync();

    expect(getText(account, fileName)).toBe(expectedText);
  });

  test('an older one of the same size', async () => {
    const { account, phone, dog, fileName } = await createSavedHousehold({ name: 'Juno' });
    const olderText = getText(account, fileName);
    await phone.runCommand(updateDog, { dogId: dog.id, changes: { name: 'Otis' } });
    await waitForSync();
    account[fileName] = { text: olderText, modifiedAt: LATER_TIME };

    await phone.sync();

    expect(getText(account, fileName)).toContain('Otis');
  });
});
