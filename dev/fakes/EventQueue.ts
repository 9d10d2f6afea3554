import type { Unsubscribe } from '../../src/platform/types';

/** Emits each event once, and holds events while there is no listener, as the phone does. */
export class EventQueue<Event> {
  private listener: ((event: Event) => void) | null = null;
  private readonly pendingEvents: Event[] = [];

  emit(event: Event): void {
    if (this.listener) {
      this.listener(event);
    } else {
      this.pendingEvents.push(event);
    }
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listener = listener;
    this.pendingEvents.splice(0).forEach(listener);
    return () => {
      this.listener = null;
    };
  }
}
