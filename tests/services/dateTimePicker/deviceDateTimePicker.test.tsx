import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDateTimePicker } from '@/services/dateTimePicker/deviceDateTimePicker';

import { advanceTime, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) =>
    require('react').createElement('NativePicker', { ...props, testID: 'native-picker' }),
  DateTimePickerAndroid: { open: jest.fn() },
}));
const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

async function openPicker() {
  const services = Object.assign(createTestServices(), {
    dateTimePicker: createDeviceDateTimePicker(),
  });
  const { press } = await renderApp({ services });
  await press(/^Date, /);
  const dialog = DateTimePickerAndroid.open.mock.lastCall?.[0];
  const android = {
    confirm: (value) => act(async () => dialog.onValueChange({}, value)),
    cancel: () => act(async () => dialog.onDismiss()),
  };
  const ios = {
    async confirm(value) {
      fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, value);
      await press('Done');
    },
    cancel: () => press('Close'),
  };
  return Platform.OS === 'android' ? android : ios;
}

it('changes the date to the confirmed value', async () => {
  const picker = await openPicker();

  await picker.confirm(new Date('2027-01-05T00:00'));
  await advanceTime();

  expect(await screen.findByRole('button', { name: /^Date, .* 5 January 2027/ })).toBeVisible();
});

it('keeps the date when canceled', async () => {
  const picker = await openPicker();

  await picker.cancel();
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Date, .* 21 January 2027/ })).toBeVisible();
});
