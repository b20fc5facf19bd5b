import type { Unsubscribe } from './types';

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
  getListenerCount(): number;
}

/**
 * Creates a set of listeners. `startSource` runs when the first listener subscribes, and the
 * function that it returns runs when the last one unsubscribes.
 */
export function createEmitter<Event = void>(
  startSource?: (emit: (event: Event) => void) => Unsubscribe,
): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let stopSource: Unsubscribe | undefined;

  function emit(event: Event) {
    [...listeners].forEach(listener => listener(event));
  }

  return {
    emit,
    getListenerCount: () => listeners.size,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        stopSource = startSource?.(emit);
      }
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          stopSource?.();
        }
      };
    },
  };
}
