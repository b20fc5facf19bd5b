import { AppState } from 'react-native';
import { createEmitter } from '../createEmitter';
import { subscribeToAppState } from '../device/subscribeToAppState';
import type { Unsubscribe } from '../types';
import type { Clock } from './Clock';

const TICK_INTERVAL_MS = 1000;

/** Creates a clock whose one timer runs only while it has listeners and the app is visible. */
export function createSystemClock(): Clock {
  return { now: () => Date.now(), subscribe: createEmitter(startTicks).subscribe };
}

function startTicks(emitTick: () => void): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;

  function setTimerRunning(isRunning: boolean) {
    clearInterval(timer);
    timer = isRunning ? setInterval(emitTick, TICK_INTERVAL_MS) : undefined;
  }

  setTimerRunning(AppState.currentState !== 'background');
  const unsubscribe = subscribeToAppState(isForeground => {
    setTimerRunning(isForeground);
    if (isForeground) {
      emitTick();
    }
  });

  return () => {
    unsubscribe();
    setTimerRunning(false);
  };
}
