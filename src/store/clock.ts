import { create } from 'zustand';

const useClockStore = create<{ now: number }>(() => ({ now: Date.now() }));

export function advanceClock(): void {
  useClockStore.setState({ now: Date.now() });
}

/** Renders the component again as time passes, so that ages such as "2 min ago" stay true. */
export function useClock(): number {
  return useClockStore((state) => state.now);
}
