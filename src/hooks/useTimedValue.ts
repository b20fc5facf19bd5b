import isEqual from 'fast-deep-equal';
import { useMemo, useRef, useSyncExternalStore } from 'react';
import { useServices } from '../context/AppContext';
import { useIsScreenVisible } from '../context/ScreenVisibilityContext';
import { SECOND_MS } from '../domain';

function subscribeToNothing() {
  return () => {};
}

/**
 * Returns `computeValue(now)`, recomputed each second while the screen is visible. The caller
 * re-renders only when the result differs in content. Memoize an expensive `computeValue`.
 */
export function useTimedValue<Value>(computeValue: (now: number) => Value): Value {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const lastResult = useRef<{ value: Value }>(null);

  const getSnapshot = useMemo(() => {
    let computedAt: number | undefined;
    return () => {
      const now = Math.floor(clock.now() / SECOND_MS) * SECOND_MS;
      if (!lastResult.current || now !== computedAt) {
        const value = computeValue(now);
        computedAt = now;
        if (!lastResult.current || !isEqual(value, lastResult.current.value)) {
          lastResult.current = { value };
        }
      }
      return lastResult.current.value;
    };
  }, [clock, computeValue]);

  return useSyncExternalStore(isVisible ? clock.subscribe : subscribeToNothing, getSnapshot);
}
