import type { Unsubscribe } from '../types';

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  now(): number;
  /** Calls `listener` once a second, and when the app returns to the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}
