import type { Unsubscribe } from './types';

export interface BufferedEmitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
  hasListeners(): boolean;
}

/** An emitter that buffers values while it has no listener and flushes them to the next one. */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const buffer: Value[] = [];

  return {
    emit(value) {
      if (listeners.size === 0) buffer.push(value);
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      buffer.splice(0).forEach((value) => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
    hasListeners: () => listeners.size > 0,
  };
}
