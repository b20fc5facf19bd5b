import type { Unsubscribe } from '../types';

export interface PushGateway {
  /** Registers this installation for messages. Rejects when the push service is unavailable. */
  register(): Promise<void>;
  /** Calls `listener` with the unvalidated payload of each message. */
  onMessage(listener: (payload: unknown) => void): Unsubscribe;
}
