import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../context/AppContext';
import { useIsScreenVisible } from '../../context/ScreenVisibilityContext';
import type { Journey } from '../../domain';
import {
  createTrackingSession,
  type TrackingSession,
  type TrackingState,
} from '../../stores/tracking/createTrackingSession';
import { useAlertStatus } from './useAlertStatus';

export interface SessionProps {
  session: TrackingSession;
}

/** Tracks the `journey` of the first render for as long as the screen is visible. */
export function useTrackingSession(journey: Journey): TrackingSession {
  const services = useServices();
  const { alert, liveTracking, network } = useStores();
  const isVisible = useIsScreenVisible();
  const hasAlertFired = useAlertStatus(journey) === 'fired';
  const [session] = useState(() =>
    createTrackingSession({ services, networkStore: network, alertController: alert }, journey),
  );

  useEffect(() => {
    liveTracking.setState({ session });
    return () => liveTracking.setState({ session: null });
  }, [liveTracking, session]);

  useEffect(() => {
    if (isVisible) {
      session.start();
      return session.stop;
    }
  }, [isVisible, session]);

  // An alert stops location when it fires, which is when the rider opens this screen from it.
  useEffect(() => {
    const { requirements } = alert.state.getState();
    const hasLocation =
      requirements?.locationPermission === 'background' && requirements.isLocationEnabled;
    if (hasAlertFired && hasLocation) {
      void session.followPhone();
    }
  }, [alert, hasAlertFired, session]);

  return session;
}

/** The state is replaced every second. The caller re-renders only when its selection differs. */
export function useTrackingValue<Value>(
  session: TrackingSession,
  selectValue: (state: TrackingState) => Value,
): Value {
  const lastResult = useRef<{ value: Value }>(null);
  return useStore(session, state => {
    const value = selectValue(state);
    if (!lastResult.current || !isEqual(value, lastResult.current.value)) {
      lastResult.current = { value };
    }
    return lastResult.current.value;
  });
}
