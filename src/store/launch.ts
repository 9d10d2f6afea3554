import { create } from 'zustand';

/** `App` remounts, and reloads all state from storage, whenever `restartCount` changes. */
export const useLaunchStore = create<{ restartCount: number }>(() => ({ restartCount: 0 }));

export function restartApp(): void {
  useLaunchStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}
