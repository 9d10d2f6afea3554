import { AppState, type AppStateStatus } from 'react-native';

/** Sets the mocked `AppState.currentState` and calls its `change` listeners. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
