import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { getDeviceRegion } from './region';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
  Weekday: { SUNDAY: 1, SATURDAY: 7 },
}));

function setDevice(locale: Partial<Locale>, calendar: Partial<Calendar>): void {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

test('the region follows the settings of the phone', () => {
  setDevice(
    { languageCode: 'de', regionCode: 'AT', currencyCode: 'EUR', decimalSeparator: ',' },
    { firstWeekday: 2, uses24hourClock: true },
  );

  expect(getDeviceRegion()).toEqual({
    languageTag: 'de-AT',
    regionCode: 'AT',
    currency: 'EUR',
    weekStart: 'mon',
    decimalSeparator: ',',
    hourCycle: 'h23',
  });
});

test.each([
  [1, 'sun'],
  [7, 'sat'],
  [6, 'mon'],
])('firstWeekday %i gives the week start %s', (firstWeekday, weekStart) => {
  setDevice({}, { firstWeekday });

  expect(getDeviceRegion().weekStart).toBe(weekStart);
});

test('a phone with no region gets a valid language tag and currency', () => {
  setDevice({ languageCode: 'en', regionCode: '', currencyCode: null }, {});

  expect(getDeviceRegion()).toMatchObject({ languageTag: 'en-US', currency: 'USD' });
});
