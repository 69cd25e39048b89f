import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { advanceTime, getEntryField } from './support/renderApp';
import { SqlJsDatabase } from './support/SqlJsDatabase';

// Only native modules are mocked here. jest-expo mocks those of the remaining Expo packages.
let mockConnection;
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    getAllAsync: mockConnection.query,
    execAsync: mockConnection.executeScript,
  }),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));
jest.mock('expo-file-system', () => require('./support/expoFileSystemMock'));
jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  getAllScheduledNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: async () => undefined,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({ subtle: require('node:crypto').subtle }));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('saves an entry through the production entry point', async () => {
  mockConnection = await new SqlJsDatabase().openConnection();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('@/index');
  const Root = registerComponent.mock.calls[0]![1]();
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Start writing' }));
  await advanceTime();
  fireEvent.changeText(getEntryField(), 'I kept going.');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: 'Continue' });

  expect(await mockConnection.query('SELECT date, text FROM entries')).toEqual([
    { date: '2027-01-21', text: 'I kept going.' },
  ]);
});
