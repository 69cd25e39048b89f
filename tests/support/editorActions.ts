import { fireEvent } from '@testing-library/react-native';

import { parseDateKey } from '@/utils/dateKey';

import { getEntryField, type TestApp } from './renderApp';

export async function chooseDate({ services, press }: TestApp, date: string) {
  services.dateTimePicker.nextValue = parseDateKey(date);
  await press(/^Date, /);
}

export async function addPhotos({ services, press }: TestApp, uris = ['file:///photo.jpg']) {
  services.imagePicker.nextUris = uris;
  await press('Image');
  await press('Choose from library');
}

export function moveCursor(index: number) {
  fireEvent(getEntryField(), 'focus');
  fireEvent(getEntryField(), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
}
