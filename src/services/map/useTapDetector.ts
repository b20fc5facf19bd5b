import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';
import type { ScreenPoint } from '../../map/types';

const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 500;
/** A second touch within this time belongs to a double tap, with which the map zooms. */
export const DOUBLE_TAP_TIMEOUT_MS = 250;

/**
 * Returns props for a view around the map, which report single taps in that view's coordinates.
 *
 * MapLibre's own `onPress` misses taps: a marker consumes them on Android, and on iOS a tap near a
 * marker's coordinate, which is a station's dot, selects the annotation instead. A responder or a
 * gesture handler would cancel the map's touches, so this only observes them.
 */
export function useTapDetector(onTap: (point: ScreenPoint) => void) {
  const ref = useRef<View>(null);
  const startRef = useRef<NativeTouchEvent | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout> | null>(null);
  const onTapRef = useRef(onTap);

  useEffect(() => {
    onTapRef.current = onTap;
  }, [onTap]);

  useEffect(() => clearTimer, []);

  function clearTimer() {
    if (timerRef.current !== null) {
      clearTimeout(timerRef.current);
      timerRef.current = null;
    }
  }

  function onTouchStart({ nativeEvent }: GestureResponderEvent) {
    const canBeTap = nativeEvent.touches.length === 1 && timerRef.current === null;
    startRef.current = canBeTap ? nativeEvent : null;
    clearTimer();
  }

  function onTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = startRef.current;
    if (start && Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_TAP_DISTANCE) {
      startRef.current = null;
    }
  }

  function onTouchEnd({ nativeEvent }: GestureResponderEvent) {
    const start = startRef.current;
    startRef.current = null;
    if (!start || nativeEvent.timestamp - start.timestamp > MAX_TAP_DURATION_MS) {
      return;
    }
    timerRef.current = setTimeout(() => {
      timerRef.current = null;
      // locationX and locationY are relative to the touched view, which can be a marker.
      ref.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
        onTapRef.current({ x: start.pageX - pageX, y: start.pageY - pageY }),
      );
    }, DOUBLE_TAP_TIMEOUT_MS);
  }

  return { ref, onTouchStart, onTouchMove, onTouchEnd };
}
