import type { Unsubscribe } from '../../services/types';

/** Returns a function that keeps one subscription: to the key that it was last given, or none. */
export function createKeyedSubscription<Key>(
  subscribe: (key: Key) => Unsubscribe | undefined,
): (key: Key | null) => void {
  let current: { key: Key | null; unsubscribe?: Unsubscribe } = { key: null };

  return key => {
    if (key === current.key) {
      return;
    }
    current.unsubscribe?.();
    const subscription: typeof current = { key };
    current = subscription;
    if (key !== null) {
      subscription.unsubscribe = subscribe(key);
    }
    // A cached position arrives during `subscribe`, and its listener can change the key.
    if (current !== subscription) {
      subscription.unsubscribe?.();
    }
  };
}
