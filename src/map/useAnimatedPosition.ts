import { useEffect, useRef, useState } from 'react';
import type { Coordinates } from '../domain';

/** About a metre. Rounding to it skips the frames in which a marker would not visibly move. */
const STEP_DEGREES = 1e-5;

function interpolateInSteps(from: number, to: number, progress: number): number {
  return to - Math.round(((to - from) * (1 - progress)) / STEP_DEGREES) * STEP_DEGREES;
}

/** Follows `target` linearly over `durationMs`, or at once when that is 0. */
export function useAnimatedPosition(target: Coordinates, durationMs = 0): Coordinates {
  const { lat, lon } = target;
  const [position, setPosition] = useState(target);
  const positionRef = useRef(position);

  useEffect(() => {
    const from = positionRef.current;
    if (durationMs === 0 || (from.lat === lat && from.lon === lon)) {
      return;
    }
    const startedAt = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(1, (Date.now() - startedAt) / durationMs);
      const next = {
        lat: interpolateInSteps(from.lat, lat, progress),
        lon: interpolateInSteps(from.lon, lon, progress),
      };
      if (next.lat !== positionRef.current.lat || next.lon !== positionRef.current.lon) {
        positionRef.current = next;
        setPosition(next);
      }
      if (progress < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, durationMs]);

  return durationMs === 0 ? target : position;
}
