import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import type { Dog, NewDog } from '@/lib/billing/dog';
import type { SettingEntry, Settings } from '@/lib/billing/settings';
import { addDog } from '@/lib/commands/add-dog';
import { updateSetting } from '@/lib/commands/update-setting';
import { buildNewDog, TODAY } from '../builders';
import type { FakeCloudAccount } from '../fakes/fake-cloud';
import { createTestPhone, type TestPhone } from '../sync/test-phone';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** Advances the fake timers, and lets the app finish the work that this starts. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the database, clock and cloud of `phone`. */
export async function renderApp(phone: TestPhone): Promise<void> {
  await phone.close();
  render(<App services={phone.services} />);
  await advanceTimers();
}

export interface Household {
  /** When the settings and dogs are stored. */
  time?: string;
  settings?: Partial<Settings>;
  dogs?: Partial<NewDog>[];
  account?: FakeCloudAccount;
  /** Runs further commands, or moves the clock, before the app is rendered. */
  prepare?(phone: TestPhone, dogs: [Dog, ...Dog[]]): Promise<unknown> | void;
}

/** Stores a household with the app's own commands, then renders the app. */
export async function launchApp(household: Household = {}): Promise<TestPhone> {
  const { time = TODAY, settings = {}, dogs = [], account = {}, prepare } = household;
  const phone = createTestPhone(account, time);
  await phone.launch();
  for (const [key, value] of Object.entries(settings)) {
    await phone.runCommand(updateSetting, { key, value } as SettingEntry);
  }
  const storedDogs: Dog[] = [];
  for (const dog of dogs) {
    storedDogs.push(
      await phone.runCommand(addDog, buildNewDog({ countFrom: time.slice(0, 10), ...dog })),
    );
  }
  await prepare?.(phone, storedDogs as [Dog, ...Dog[]]);
  await renderApp(phone);
  return phone;
}

/** Brings the app to the foreground at `time`. */
export async function returnToApp(phone: TestPhone, time: string): Promise<void> {
  phone.clock.setTime(time);
  await act(async () => phone.setForeground(true));
  await advanceTimers();
}

/** Makes every write fail until the returned function is called. */
export function failWrites(phone: TestPhone): () => void {
  phone.beforeStatement = (sql) => {
    if (sql.startsWith('INSERT')) throw new Error('Injected write failure');
  };
  return () => {
    phone.beforeStatement = () => undefined;
  };
}

export function getButton(name: Name): Element {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): Element | null {
  return screen.queryByRole('button', { name });
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceTimers();
  }
}

export async function chooseOption(name: Name): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTimers();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Selects `value` in the picker that is labelled `label`. */
export async function pickValue(label: string, value: string): Promise<void> {
  fireEvent(screen.getAllByLabelText(label).at(-1) as Element, 'valueChange', value);
  await advanceTimers();
}

/** Pressing an inactive tab returns to the screen that it last showed. */
export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getAllByLabelText(name).at(-1) as Element);
  await advanceTimers();
}

export async function openDay(dayName: string): Promise<void> {
  await openTab('Calendar');
  await pressButtons(new RegExp(`^${dayName}`));
}

export async function openDogEditor(dogName: string): Promise<void> {
  await openTab('Settings');
  await pressButtons(/^Dogs/, new RegExp(`^${dogName}, `));
}

/** Fills the open Dog editor with a dog that has one walk from Monday to Friday. */
export async function fillWeekdayDog(name = 'Biscuit'): Promise<void> {
  await typeText('Name', name);
  await typeText('Regular walk', '15');
  const weekdays = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  await pressButtons(...weekdays.map((weekday) => `${weekday}, 0 walks`));
}

/** Returns the three figures on Today. */
export function getFigures(): { owed: string; pending: string; projected: string } {
  function getFigure(label: string): string {
    return screen
      .getByLabelText(new RegExp(`^${label}, `))
      .props.accessibilityLabel.slice(label.length + 2);
  }
  return {
    owed: getFigure('Owed so far'),
    pending: getFigure('Awaiting'),
    projected: getFigure('Projected'),
  };
}

/** Returns the spoken names of the buttons that match `name`, in screen order. */
export function listButtonNames(name: RegExp): string[] {
  return screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}
