import { getDeviceLocale } from '@/services/locale/deviceLocale';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: jest.fn(),
}));

it.each([
  [1, 7],
  [2, 1],
  [7, 6],
  [null, 1],
])("converts Expo's firstWeekday %s to ISO weekday %i", (firstWeekday, expectedWeekday) => {
  jest.requireMock('expo-localization').getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(getDeviceLocale().firstWeekday).toBe(expectedWeekday);
});
