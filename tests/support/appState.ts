import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

export function installAppStateMock() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => [...listeners].forEach((listener) => listener(status)));
}
