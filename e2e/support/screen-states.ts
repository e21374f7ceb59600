import type { Page } from '@playwright/test';
import {
  chooseOption,
  fillWeekdayDog,
  getField,
  openDay,
  openDogList,
  openTab,
  pressButtons,
  waitForCloudSave,
} from './actions';

type Step = (page: Page) => Promise<unknown>;

/** A URL's query, and the steps that lead from there to the state. */
type ScreenState = [query: string, ...steps: Step[]];

const EMPTY = 'scenario=empty&now=2027-01-20T09:41';
const DEMO = 'scenario=demo';
const CROWDED = 'scenario=crowded';
const BACKFILL = 'scenario=backfill';

const tapButtons =
  (...names: (string | RegExp)[]): Step =>
  (page) =>
    pressButtons(page, ...names);
const tapOption =
  (name: string): Step =>
  (page) =>
    chooseOption(page, name);
const fillField =
  (name: string, text: string): Step =>
  (page) =>
    getField(page, name).fill(text);
const showTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const showDay =
  (name: string): Step =>
  (page) =>
    openDay(page, name);
const loadQuery =
  (query: string): Step =>
  (page) =>
    page.goto(`/?${query}`);
const showText =
  (text: string | RegExp): Step =>
  (page) =>
    page
      .getByText(text)
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));

const HIDE_WEEKENDS = [showTab('Settings'), tapButtons(/^Weekends/), tapOption('Hide')];
const NEW_DOG = [
  tapButtons('Add your first dog'),
  (page: Page) => fillWeekdayDog(page, 'Otis', '12'),
];
const EDIT_DOG = [openDogList, tapButtons(/^Biscuit, Mon/)];
const EXPORT = [showTab('Totals'), tapButtons('Export')];
const INVOICE = [showTab('Totals'), tapButtons('Check an invoice')];
const SHOW_RECORDS = [showTab('Settings'), showText('Export all walks')];

/** Every screen and state, for the screenshots and for the accessibility tests. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'today-first-launch': [EMPTY, showText('Add your first dog')],
  'today-awaiting': [DEMO, showText('Owed so far')],
  'today-confirm-all': [DEMO, tapButtons(/^Confirm all 5/), showText('Confirm all 5 walks?')],
  'today-caught-up': [
    DEMO,
    tapButtons(/^Confirm all 5/, 'Confirm 5 walks'),
    showText('All caught up'),
  ],
  'today-backfill': [BACKFILL, showText('Owed so far')],
  'today-new-period': [`${DEMO}&now=2027-02-08T09:41`, showText('Last period')],
  'today-wrong-date': [`${DEMO}&now=2026-12-11T09:41`, showText(/date looks wrong/)],
  'today-accept-date': [
    `${DEMO}&now=2027-01-10T09:41`,
    tapButtons("Today's date is correct"),
    showText(/^Is today really/),
  ],
  'today-crowded': [CROWDED, showText('Owed so far')],
  'today-us-region': [`${DEMO}&region=US`, showText('Owed so far')],
  'today-save-failed': [
    `${DEMO}&database=read-only`,
    tapButtons('Confirm all for today'),
    showText(/Couldn't save/),
  ],
  'today-restored': [DEMO, waitForCloudSave, loadQuery('phone=new'), showText(/^Restored/)],
  'today-duplicate-dog': [
    DEMO,
    waitForCloudSave,
    loadQuery('phone=new&cloud=failing'),
    ...NEW_DOG,
    tapButtons('Save'),
    showText('Confirm all for today'),
    loadQuery(''),
    showText('Otis is listed twice'),
  ],
  'launch-unreadable': ['database=unreadable', showText('Try again')],
  'launch-newer-release': ['database=newer', showText('Try again')],

  'calendar-demo': [DEMO, showTab('Calendar')],
  'calendar-no-dogs': [EMPTY, showTab('Calendar')],
  'calendar-one-dog': [BACKFILL, showTab('Calendar'), tapButtons('Previous month')],
  'calendar-weekends-hidden': [DEMO, ...HIDE_WEEKENDS, showTab('Calendar')],
  'calendar-crowded': [CROWDED, showTab('Calendar')],
  'day-demo': [DEMO, showDay('Wednesday 13')],
  'day-add-walk': [DEMO, showDay('Wednesday 13'), tapButtons('Add walk')],
  'day-one-off': [DEMO, showDay('Sunday 17'), tapButtons('Add walk', /^Juno, 1st walk · /)],
  'day-errors': [
    DEMO,
    showDay('Thursday 14'),
    fillField('Price, Biscuit, 1st walk', '1,250'),
    fillField('Note, Biscuit, 1st walk', 'Muddy paws again. '.repeat(29)),
  ],
  'day-discard': [DEMO, showDay('Thursday 14'), tapOption('Skipped'), tapButtons('Close')],
  'day-save-failed': [
    `${DEMO}&database=read-only`,
    showDay('Thursday 14'),
    tapOption('Skipped'),
    tapButtons('Save'),
  ],
  'day-empty': [DEMO, showDay('Sunday 17')],
  'day-future': [DEMO, showDay('Wednesday 27')],
  'day-future-empty': [DEMO, showDay('Sunday 24')],
  'day-no-dogs': [EMPTY, showDay('Sunday 17')],
  'day-crowded': [CROWDED, showDay('Wednesday 13')],

  'totals-demo': [DEMO, showTab('Totals')],
  'totals-no-dogs': [EMPTY, showTab('Totals')],
  'totals-last-period': [DEMO, showTab('Totals'), tapButtons('Previous period')],
  'totals-weekend-note': [
    DEMO,
    ...HIDE_WEEKENDS,
    showTab('Totals'),
    tapButtons(/^Includes/),
    showText('Check an invoice'),
  ],
  'totals-crowded': [CROWDED, showTab('Totals')],
  'totals-crowded-end': [CROWDED, showTab('Totals'), showText('Check an invoice')],
  'export-pdf': [DEMO, ...EXPORT],
  'export-image': [DEMO, ...EXPORT, tapOption('Summary image')],
  'export-empty-period': [DEMO, showTab('Totals'), tapButtons('Next period', 'Export')],
  'export-failed': [`${DEMO}&export=failing`, ...EXPORT, tapButtons('Share PDF')],
  'export-crowded': [CROWDED, ...EXPORT],
  'invoice-empty': [DEMO, ...INVOICE],
  'invoice-over': [DEMO, ...INVOICE, fillField('Invoice total', '261.50')],
  'invoice-price-changed': [DEMO, ...INVOICE, fillField('Invoice total', '£255')],
  'invoice-matches': [DEMO, ...INVOICE, fillField('Invoice total', '247.50')],
  'invoice-unexplained': [DEMO, ...INVOICE, fillField('Invoice total', '250')],
  'invoice-crowded': [CROWDED, ...INVOICE, fillField('Invoice total', '12')],

  'dogs-demo': [DEMO, openDogList],
  'dogs-empty': [EMPTY, openDogList],
  'dogs-crowded': [CROWDED, openDogList],
  'dog-new': [EMPTY, tapButtons('Add your first dog')],
  'dog-new-preview': [EMPTY, ...NEW_DOG, tapButtons('Wednesday, 1 walk', 'Start of this period')],
  'dog-count-from': [EMPTY, ...NEW_DOG, tapButtons(/Count from$/)],
  'dog-errors': [
    EMPTY,
    tapButtons('Add your first dog'),
    fillField('Name', 'Baron Wigglesworth von Snufflebottom the Third'),
    fillField('Regular walk', 'ten'),
    tapButtons(/Count from$/, ...Array<string>(4).fill('Previous month'), /21 September/),
  ],
  'dog-edit': [DEMO, ...EDIT_DOG],
  'dog-delete': [DEMO, ...EDIT_DOG, tapButtons('Delete dog'), showText('Delete Biscuit?')],

  'settings-saved': [DEMO, waitForCloudSave],
  'settings-no-dogs': [EMPTY, ...SHOW_RECORDS],
  'settings-saving': [`${CROWDED}&cloud=slow`, ...SHOW_RECORDS],
  'settings-signed-out': [`${DEMO}&cloud=signed-out`, ...SHOW_RECORDS],
  'settings-offline': [
    DEMO,
    waitForCloudSave,
    loadQuery('cloud=failing&now=2027-01-21T08:00'),
    ...SHOW_RECORDS,
  ],
  'settings-android': [`${DEMO}&cloud=android`, ...SHOW_RECORDS],
  'settings-export-failed': [
    `${DEMO}&export=failing`,
    showTab('Settings'),
    tapButtons('Export all walks'),
  ],
  'settings-start-day': [DEMO, showTab('Settings'), tapButtons(/^Period starts on/)],
  'settings-currency': [DEMO, showTab('Settings'), tapButtons(/^Currency/)],
  'settings-weekends': [DEMO, showTab('Settings'), tapButtons(/^Weekends/)],
  'settings-week-start': [DEMO, showTab('Settings'), tapButtons(/^Week starts on/)],
  'settings-theme': [DEMO, showTab('Settings'), tapButtons(/^Theme/)],
};

// Longer than any of the app's animations.
const ANIMATION_WAIT_MS = 600;

export async function openScreenState(page: Page, [query, ...steps]: ScreenState): Promise<void> {
  await page.goto(`/?${query}`);
  for (const step of steps) await step(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}
