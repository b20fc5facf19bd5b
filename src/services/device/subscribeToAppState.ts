import { AppState } from 'react-native';
import type { Unsubscribe } from '../types';

/** Ignores the `inactive` state of iOS, in which the app is still visible behind a system dialog. */
export function subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'background') {
      listener(state === 'active');
    }
  });
  return () => subscription.remove();
}
