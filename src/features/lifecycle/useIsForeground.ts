import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../../platform/types';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's `inactive` state, as under a system prompt, counts as the foreground. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
