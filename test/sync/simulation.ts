import fc from 'fast-check';
import { TODAY } from '../builders';
import type { FakeCloudAccount } from '../fakes/fake-cloud';
import { OWNER_COMMANDS, type ItemChooser } from './simulation-actions';
import { listLosses, listOwnerEdits } from './simulation-invariants';
import { blockNextCall, failCalls } from './sync-helpers';
import { createTestPhone, waitForSync, type StoredRecords, type TestPhone } from './test-phone';

const STEP_COUNT = 60;
const MAX_CHOICES_PER_STEP = 20;
const MILLISECONDS_PER_DAY = 86_400_000;
const CLOCK_SKEWS_MS = [0, 0, -5_000, 5_000, -3 * MILLISECONDS_PER_DAY, 9 * MILLISECONDS_PER_DAY];

interface Device {
  phone: TestPhone;
  skewMs: number;
  backupPath?: string;
  /** The records after the previous step, since the app was last installed. */
  previousRecords?: StoredRecords;
  /** The records that the status line last reported as saved. */
  savedRecords?: StoredRecords;
}

interface SimulationResult {
  account: FakeCloudAccount;
  /** The phones in use at the end, with every fault removed and one clock time. */
  phones: TestPhone[];
  /** States of which no edit may be lost: the phones' last ones, and those reported as saved. */
  durableRecords: StoredRecords[];
  /** The content of every record version that a command wrote. */
  editContents: Set<string>;
  /** What any phone lost from one step to the next. */
  stepLosses: string[];
}

function createChooser(seed: number): ItemChooser {
  const numRuns = STEP_COUNT * MAX_CHOICES_PER_STEP;
  const numbers = fc.sample(fc.nat(), { seed, numRuns, unbiased: true });
  return <Item>(items: readonly Item[]) => items[(numbers.pop() as number) % items.length] as Item;
}

/** Runs random commands and faults on one to three phones that share a cloud account. */
export async function runSimulation(seed: number): Promise<SimulationResult> {
  const chooseItem = createChooser(seed);
  const account: FakeCloudAccount = {};
  const durableRecords: StoredRecords[] = [];
  const editContents = new Set<string>();
  const stepLosses: string[] = [];
  const faultRemovers: (() => void)[] = [];
  let now = Date.parse(`${TODAY}T09:00Z`);
  let idCount = 0;

  function setClock({ phone, skewMs }: Device): void {
    phone.clock.setTime(new Date(now + skewMs).toISOString());
  }

  async function installApp(databasePath?: string): Promise<Device> {
    const device: Device = { phone: createTestPhone(account), skewMs: 0 };
    device.phone.services.generateId = () => `id-${String(++idCount).padStart(4, '0')}`;
    device.phone.databasePath = databasePath ?? device.phone.databasePath;
    device.phone.cloud.isListingLate = chooseItem([true, false, false]);
    setClock(device);
    await device.phone.launch();
    return device;
  }

  async function replacePhone(device: Device): Promise<void> {
    await device.phone.close();
    if (device.savedRecords) durableRecords.push(device.savedRecords);
    devices[devices.indexOf(device)] = await installApp(chooseItem([undefined, device.backupPath]));
  }

  async function runOwnerCommand({ phone }: Device): Promise<void> {
    await phone.runCommand(chooseItem(OWNER_COMMANDS), chooseItem);
    for (const { content } of listOwnerEdits(await phone.readRecords())) editContents.add(content);
  }

  function truncateFile(): void {
    const [name, file] = chooseItem(Object.entries(account)) ?? [];
    if (!name || !file) return;
    const truncatedFile = { ...file, text: file.text.slice(0, file.text.length >> 1) };
    account[name] = truncatedFile;
    faultRemovers.unshift(() => {
      if (account[name] === truncatedFile) account[name] = file;
    });
  }

  function injectFault({ phone: { cloud } }: Device): void {
    const operation = chooseItem(['list', 'stat', 'read', 'write'] as const);
    chooseItem([
      () => cloud.setState(chooseItem(['signed-out', 'slow', 'failing'] as const)),
      () => cloud.setStale(true),
      () => (cloud.isListingLate = true),
      () => cloud.downloadingNames.add(chooseItem(Object.keys(account))),
      () => failCalls(cloud, operation),
      () => faultRemovers.push(blockNextCall(cloud, operation)),
      truncateFile,
    ])();
  }

  function removeFaults({ phone: { cloud } }: Device): void {
    cloud.beforeCall = () => undefined;
    cloud.isListingLate = false;
    cloud.downloadingNames.clear();
    cloud.setStale(false);
    cloud.setState('available');
    faultRemovers.splice(0).forEach((removeFault) => removeFault());
  }

  async function checkDevice(device: Device): Promise<void> {
    const records = await device.phone.readRecords();
    if (device.previousRecords) stepLosses.push(...listLosses(records, device.previousRecords));
    device.previousRecords = records;
    if (device.phone.getState().syncStatus.type === 'saved') device.savedRecords = records;
  }

  const actions: ((device: Device) => unknown)[] = [
    ...Array<typeof runOwnerCommand>(9).fill(runOwnerCommand),
    ...Array<typeof injectFault>(2).fill(injectFault),
    ...Array<typeof removeFaults>(2).fill(removeFaults),
    replacePhone,
    ({ phone }) => phone.sync(),
    ({ phone }) => phone.setForeground(false),
    ({ phone }) => phone.launch(),
    (device) => (device.backupPath = device.phone.backUpDatabase()),
    (device) => (device.skewMs = chooseItem(CLOCK_SKEWS_MS)),
    () => (now += MILLISECONDS_PER_DAY),
  ];

  const devices: Device[] = [];
  const deviceCount = chooseItem([1, 2, 3]);
  while (devices.length < deviceCount) devices.push(await installApp());

  for (let step = 0; step < STEP_COUNT; step += 1) {
    await chooseItem(actions)(chooseItem(devices));
    const elapsedMs = chooseItem([0, 0, 3_000, 20_000]);
    now += elapsedMs;
    devices.forEach(setClock);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    for (const device of devices) await checkDevice(device);
  }

  now += Math.max(...CLOCK_SKEWS_MS);
  for (const device of devices) {
    durableRecords.push(await device.phone.readRecords());
    device.skewMs = 0;
    setClock(device);
    removeFaults(device);
  }
  await waitForSync();
  const phones = devices.map(({ phone }) => phone);
  for (const phone of [...phones, ...phones]) await phone.sync();
  return { account, phones, durableRecords, editContents, stepLosses };
}
