import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { installAppStateMock } from './appState';
import { TODAY } from './builders';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetBackdrop: () => null,
}));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));

// FlashList measures native views. These sizes give it a phone's viewport and 100 pt rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Records every module-level store, so that a simulated launch can reset it.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { registerStore } = require('./storeRegistry');
  const create = (initializer) =>
    initializer ? registerStore(zustand.create(initializer)) : create;
  return { ...zustand, create };
});

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(`${TODAY}T20:14`),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'],
  });
  installAppStateMock();
});

afterEach(() => {
  jest.clearAllTimers();
});
